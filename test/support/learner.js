// Scripted learners. They act on a session only through the inputs and tools that a user has.
import { createCaseSpec } from '../../simulation/caseSpec';
import { getGuideInstruction } from '../../simulation/guide';
import { getLesion } from '../../simulation/lesion';
import {
  completeSession,
  createSession,
  hasWithdrawnAfterBiopsy,
  IDLE_INPUT,
  isSessionOver,
  stepSession,
} from '../../simulation/session';
import {
  applySuction,
  giveMidazolam,
  skipTime,
  sprayLidocaine,
  takeBiopsy,
} from '../../simulation/tools';
import { createInputFromPlan, generateInputsToLesion, generateInputsToNode } from './operator';

export const FRAME_MS = 50;
const CREATED_AT = '2026-04-01T09:00:00.000Z';
export const ENDED_AT = '2026-04-01T09:10:00.000Z';
const EXAM_TIMEOUT_MS = 3600000;
const WALL_ANGULATION_DEG = 80;
const MAX_WALL_FRAME_COUNT = 100;

export const TOOLS_BY_CONTROL = {
  spray: sprayLidocaine,
  midazolam: giveMidazolam,
  wait: skipTime,
  forceps: takeBiopsy,
  suction: applySuction,
};

export function createTestSession({ seed = 1, difficulty = 'basic', ...options } = {}) {
  return createSession({
    id: `session-${difficulty}-${seed}`,
    createdAt: CREATED_AT,
    caseSpec: createCaseSpec(seed, difficulty),
    labelsOn: true,
    isGuided: false,
    operatorPosition: 'head',
    ...options,
  });
}

export function waitFor(session, durationMs) {
  stepSession(session, IDLE_INPUT, durationMs);
}

export function holdMotion(session, motion, durationMs) {
  stepSession(session, { ...IDLE_INPUT, motion }, durationMs);
}

export function bendTip(session, angulationDeltaDeg) {
  stepSession(session, { ...IDLE_INPUT, angulationDeltaDeg }, FRAME_MS);
}

export function giveDoses(session, doseCount) {
  for (let index = 0; index < doseCount; index += 1) giveMidazolam(session);
}

function applyInputs(session, inputs, shouldStop = () => false) {
  for (const input of inputs) {
    stepSession(session, input, FRAME_MS);
    if (shouldStop()) return;
  }
}

/** Steers into `nodeId` without using a tool, and stops early once `shouldStop()` holds. */
export function driveToNode(session, nodeId, shouldStop) {
  const options = { lesion: getLesion(session.case), frameMs: FRAME_MS };
  applyInputs(session, generateInputsToNode(session.scope, nodeId, options), shouldStop);
}

/** Returns a new session, steered into `nodeId`. Takes the options of `createTestSession`. */
export function createSessionIn(nodeId, options) {
  const session = createTestSession(options);
  driveToNode(session, nodeId);
  return session;
}

export function driveToLesion(session) {
  const lesion = getLesion(session.case);
  applyInputs(session, generateInputsToLesion(session.scope, lesion, { frameMs: FRAME_MS }));
}

/** Bends the tip and advances until it rests on the wall, then releases Advance. */
export function driveIntoWall(session) {
  bendTip(session, WALL_ANGULATION_DEG - session.scope.angulationDeg);
  const { contactCount } = session;
  const inputs = Array(MAX_WALL_FRAME_COUNT).fill({ ...IDLE_INPUT, motion: 'advance' });
  applyInputs(
    session,
    inputs,
    () => session.scope.isTouching || session.contactCount > contactCount,
  );
  waitFor(session, FRAME_MS);
}

export function getLastEvent(session, type) {
  return session.events.findLast((event) => event.type === type);
}

export function getMotion({ control }) {
  return control === 'advance' || control === 'withdraw' ? control : null;
}

/** Carries out `instruction` for one frame, at once and at a thumb's speed. */
export function obeyInstruction(session, instruction, frameMs) {
  TOOLS_BY_CONTROL[instruction.control]?.(session);
  const plan = { ...IDLE_INPUT, ...instruction.steering, motion: getMotion(instruction) };
  stepSession(session, createInputFromPlan(plan, frameMs), frameMs);
}

/**
 * Follows the guide until the exam completes or `shouldStop(instruction)` holds, and returns the
 * session. `playFrame(session, instruction, frameMs)` is the learner.
 */
export function followGuide(
  session,
  { playFrame = obeyInstruction, frameMs = FRAME_MS, shouldStop = () => false } = {},
) {
  const deadlineMs = session.elapsedMs + EXAM_TIMEOUT_MS;
  while (!isSessionOver(session)) {
    const instruction = getGuideInstruction(session);
    if (shouldStop(instruction)) break;
    if (session.elapsedMs > deadlineMs) {
      throw new Error(
        `Session ${session.id} timed out at ${instruction.key} in ${session.scope.nodeId}`,
      );
    }
    playFrame(session, instruction, frameMs);
    if (hasWithdrawnAfterBiopsy(session)) completeSession(session, ENDED_AT);
  }
  return session;
}

/** Plays a new guided session. Takes the options of `createTestSession` and `followGuide`. */
export function playGuidedExam({ playFrame, frameMs, shouldStop, ...sessionOptions } = {}) {
  const session = createTestSession({ isGuided: true, ...sessionOptions });
  return followGuide(session, { playFrame, frameMs, shouldStop });
}
