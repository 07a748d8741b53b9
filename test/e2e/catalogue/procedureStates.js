import { IDLE_INPUT, stepSession } from '../../../simulation/session';
import {
  createTestSession,
  driveToNode,
  FRAME_MS,
  giveDoses,
  playGuidedExam,
  waitFor,
} from '../../support/learner';
import { createAutosaveEntries } from './records';

const MAX_DOSE_COUNT = 5;
const DESATURATION_MS = 125000;
const BIOPSY_MS = 1200;
const MISS_ANGULATION_DEG = 40;
const WALL_ANGULATION_DEG = 90;

const playUntil = (guideKey, options) =>
  playGuidedExam({ ...options, shouldStop: ({ key }) => key === `guide.${guideKey}` });

function bendTip(session, angulationDeltaDeg) {
  stepSession(session, { ...IDLE_INPUT, angulationDeltaDeg }, FRAME_MS);
  return session;
}

function playToNode(nodeId, options) {
  const session = createTestSession(options);
  driveToNode(session, nodeId);
  return session;
}

function playToOversedation() {
  const session = playToNode('CARINA', { isGuided: true });
  giveDoses(session, MAX_DOSE_COUNT);
  waitFor(session, DESATURATION_MS);
  return session;
}

/** A state reached by resuming the autosave of `playSession()` and then tapping `testIDs`. */
function createResumedState(name, testID, playSession, { testIDs = ['resume-button'], act } = {}) {
  return {
    name: `procedure-${name}`,
    testID,
    createEntries: () => createAutosaveEntries(playSession()),
    open: (user) => user.tap('accept-resume-button', ...testIDs),
    act,
  };
}

const createPauseState = (name, testID, ...testIDs) =>
  createResumedState(name, testID, () => playToNode('R_B1'), { testIDs });

const createNoticeState = (name, playSession, act) =>
  createResumedState(name, 'notice', playSession, { act });

async function takeBiopsy(user) {
  await user.tapTool('forceps-button');
  await user.runFrame(BIOPSY_MS);
}

export const PROCEDURE_STATES = [
  {
    name: 'tutorial',
    testID: 'tutorial-step',
    settings: { tutorialSeen: false },
    open: (user) => user.tap('start-case-button', 'begin-button'),
  },
  createResumedState('start', 'guide-instruction', () => createTestSession({ isGuided: true })),
  createResumedState('guided', 'guide-instruction', () => playUntil('withdrawToLandmark.R_UPPER')),
  createResumedState('unguided', 'case-brief', () => playToNode('L_B1_2', { labelsOn: false })),
  createResumedState('oversedated', 'oversedation-alert', playToOversedation),
  createNoticeState('dosed', createTestSession, (user) => user.tapTool('midazolam-button')),
  createNoticeState(
    'sprayed',
    () => playUntil('spray.carina'),
    (user) => user.tapTool('spray-button'),
  ),
  createNoticeState('unsedated', createTestSession, (user) => user.holdMotion('advance', 1500)),
  createNoticeState(
    'contact',
    () => bendTip(playToNode('CARINA'), WALL_ANGULATION_DEG),
    (user) => user.holdMotion('advance', 1500),
  ),
  createNoticeState('refusal', playToOversedation, (user) => user.tapTool('midazolam-button')),
  createResumedState('aiming', 'aim-cue', () => playUntil('takeBiopsy')),
  createNoticeState('biopsy-hit', () => playUntil('takeBiopsy'), takeBiopsy),
  createNoticeState(
    'biopsy-miss',
    () => bendTip(playUntil('takeBiopsy'), MISS_ANGULATION_DEG),
    takeBiopsy,
  ),
  createPauseState('paused', 'pause-menu'),
  createPauseState('help', 'help-sheet', 'help-button'),
  createPauseState('restart', 'confirm-restart-button', 'restart-button'),
  createPauseState('quit', 'confirm-quit-button', 'quit-button'),
  createPauseState('end-early', 'end-exam-dialog', 'resume-button', 'end-exam-button'),
  createResumedState('end-complete', 'end-exam-dialog', () => playUntil('removeScope'), {
    testIDs: ['resume-button', 'end-exam-button'],
  }),
];
