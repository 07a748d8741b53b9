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
const HOLD_MS = 1500;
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

const createEndExamState = (name, playSession) =>
  createResumedState(name, 'end-exam-dialog', playSession, {
    act: (user) => user.tapTool('end-exam-button'),
  });

async function finishTutorial(user) {
  await user.steerBy({ angulationDeg: 0 }, { rotationDeltaDeg: 0, angulationDeltaDeg: 40 });
  await user.steerBy({ angulationDeg: 40 }, { rotationDeltaDeg: 60, angulationDeltaDeg: 0 });
  await user.tapTool('angulation-pad');
  await user.holdMotion('advance', HOLD_MS);
  await user.holdMotion('withdraw', HOLD_MS);
}

async function takeBiopsy(user) {
  await user.tapTool('forceps-button');
  await user.runFrame(BIOPSY_MS);
}

const TUTORIAL_STATE = {
  name: 'tutorial',
  testID: 'tutorial-step',
  settings: { tutorialSeen: false },
  open: (user) => user.tap('start-case-button', 'begin-button'),
};

export const PROCEDURE_STATES = [
  TUTORIAL_STATE,
  { ...TUTORIAL_STATE, name: 'tutorial-finished', act: finishTutorial },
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
  createNoticeState('unsedated', createTestSession, (user) => user.holdMotion('advance', HOLD_MS)),
  createNoticeState(
    'contact',
    () => bendTip(playToNode('CARINA'), WALL_ANGULATION_DEG),
    (user) => user.holdMotion('advance', HOLD_MS),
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
  createEndExamState('end-early', () => playToNode('R_B1')),
  createEndExamState('end-complete', () => playUntil('removeScope')),
];
