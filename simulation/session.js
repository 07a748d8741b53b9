import { countContact } from './contactCounter';
import { applyCoughReflex } from './coughReflex';
import { createEffectState } from './effects';
import { recordEvent } from './events';
import { getLesion } from './lesion';
import { updateLesionSighting } from './lesionSighting';
import { BASELINE_SPO2, isDesaturated } from './oxygenSaturation';
import { createPatient, getNextBoundaryMs, stepPatient } from './patient';
import { createTrack, recordKeyframe, updateTrack } from './poseTrack';
import { createScope, stepScope } from './scope';
import { SEDATED_LEVEL } from './sedation';
import { isPastLarynx, isSessionOver, promoteState } from './sessionState';
import { updateConfirmation, updateVisits } from './visits';
import { createVitals, recordVitals } from './vitals';
import { updateZoneEntries } from './zoneEntry';

export { hasWithdrawnAfterBiopsy, isSessionOver } from './sessionState';

export const IDLE_INPUT = { motion: null, rotationDeltaDeg: 0, angulationDeltaDeg: 0 };

/** Returns a session in `pre_sedation`. It is plain JSON, and a parsed copy continues identically. */
export function createSession({
  id,
  createdAt,
  caseSpec,
  labelsOn,
  isGuided = false,
  operatorPosition = 'head',
}) {
  const scope = createScope({ operatorPosition });
  return {
    id,
    createdAt,
    endedAt: null,
    case: caseSpec,
    labelsOn,
    isGuided,
    operatorPosition,
    state: 'pre_sedation',
    ...createPatient(),
    clockRemainderMs: 0,
    contactCount: 0,
    lastContactMs: null,
    midazolamMgTotal: 0,
    minSpO2: BASELINE_SPO2,
    biopsySuccess: false,
    isInsertionStarted: false,
    visitedNodeIds: [],
    confirmedNodeIds: [],
    dwellMsByNodeId: {},
    enteredZones: [],
    disarmedZones: [],
    scope,
    hasScopeMoved: true,
    aim: { isInReach: false, cue: null },
    anaesthesia: {},
    effectState: createEffectState(),
    events: [],
    vitals: createVitals(),
    track: createTrack(scope),
  };
}

function startInsertion(session) {
  session.isInsertionStarted = true;
  recordEvent(session, 'insertion', { isSedated: session.sedation.hasReachedTarget });
}

function moveScope(session, input, durationMs) {
  const { rotationDeltaDeg, angulationDeltaDeg } = input;
  const isBlocked = input.motion === 'advance' && isDesaturated(session.oxygen);
  const motion = isBlocked ? null : input.motion;
  if (motion === 'advance' && !session.isInsertionStarted) startInsertion(session);

  const { scope } = session;
  const { hasContactOnset, hasReachedEnd } = stepScope(
    scope,
    { motion, rotationDeltaDeg, angulationDeltaDeg },
    durationMs,
    getLesion(session.case).spheres,
  );
  if (!motion && !rotationDeltaDeg && !angulationDeltaDeg) return;
  session.hasScopeMoved = true;
  if (!session.isInsertionStarted) return;

  if (isPastLarynx(scope)) promoteState(session, 'inserted');
  updateZoneEntries(session);
  updateVisits(session);
  if (hasReachedEnd) recordEvent(session, 'segmentEnd', { nodeId: scope.nodeId });
  if (hasContactOnset) countContact(session);
  applyCoughReflex(session);
}

function recordPatientChanges(session, wasDesaturated) {
  const { sedation, oxygen } = session;
  if (session.sedationLevel >= SEDATED_LEVEL && !sedation.hasReachedTarget) {
    sedation.hasReachedTarget = true;
    promoteState(session, 'sedated');
    recordEvent(session, 'sedated');
  }
  session.minSpO2 = Math.min(session.minSpO2, oxygen.spo2);
  if (isDesaturated(oxygen) !== wasDesaturated) {
    recordEvent(session, wasDesaturated ? 'spo2Recovered' : 'oversedation');
  }
}

function samplePose(session) {
  if (session.hasScopeMoved) updateLesionSighting(session);
  updateTrack(session.track, session.scope, session.elapsedMs, session.hasScopeMoved);
  session.hasScopeMoved = false;
}

function runSubStep(session, input, durationMs) {
  const wasDesaturated = isDesaturated(session.oxygen);
  const isTick = stepPatient(session, durationMs);
  recordPatientChanges(session, wasDesaturated);
  moveScope(session, input, durationMs);
  if (session.isInsertionStarted) updateConfirmation(session, durationMs);
  if (isTick) samplePose(session);
  recordVitals(session);
}

/**
 * Advances the session by `deltaMs`. The clock counts whole milliseconds and carries the fraction.
 * The angle deltas of `input` apply once, and its motion lasts for the whole step.
 */
export function stepSession(session, input, deltaMs) {
  if (isSessionOver(session)) return;
  const exactDurationMs = session.clockRemainderMs + Math.max(0, deltaMs);
  const durationMs = Math.floor(exactDurationMs + 0.5);
  session.clockRemainderMs = exactDurationMs - durationMs;

  const endMs = session.elapsedMs + durationMs;
  const heldInput = { ...IDLE_INPUT, motion: input.motion };
  let subStepInput = input;
  do {
    const subStepEndMs = Math.min(endMs, getNextBoundaryMs(session));
    runSubStep(session, subStepInput, subStepEndMs - session.elapsedMs);
    subStepInput = heldInput;
  } while (session.elapsedMs < endMs);
}

function endSession(session, state, endedAt) {
  if (isSessionOver(session)) return;
  session.state = state;
  session.endedAt = endedAt;
  recordKeyframe(session.track, session.scope, session.elapsedMs);
}

export function completeSession(session, endedAt) {
  endSession(session, 'completed', endedAt);
}

export function abandonSession(session, endedAt) {
  endSession(session, 'abandoned', endedAt);
}
