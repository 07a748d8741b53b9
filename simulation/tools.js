import { applySpray, selectTargetZones, SPRAY_ML } from './anaesthesia';
import { recordEvent } from './events';
import { updateLesionSighting } from './lesionSighting';
import { isDesaturated } from './oxygenSaturation';
import { recordKeyframe } from './poseTrack';
import { canGiveDose, DOSE_MG, isDoseRising } from './sedation';
import { IDLE_INPUT, stepSession } from './session';
import { isSessionOver, promoteState } from './sessionState';
import { getCoveredZones } from './sprayCoverage';

const WAIT_DURATION_MS = 30000;

// Each tool returns the event that it recorded, or null when the rules refuse it.

export function sprayLidocaine(session) {
  if (isSessionOver(session)) return null;
  const zones = getCoveredZones(session);
  const targetZones = selectTargetZones(session.anaesthesia, zones, session.elapsedMs);
  const unenteredZone = targetZones.find((zone) => !session.enteredZones.includes(zone));
  const spray = recordEvent(session, 'spray', {
    zone: unenteredZone ?? targetZones[0],
    zones,
    ml: SPRAY_ML,
    beforeEntry: unenteredZone !== undefined,
  });
  applySpray(session.anaesthesia, spray);
  return spray;
}

export function giveMidazolam(session) {
  if (isSessionOver(session) || !canGiveDose(session.sedation)) return null;
  session.sedation.doseTimesMs.push(session.elapsedMs);
  session.midazolamMgTotal += DOSE_MG;
  return recordEvent(session, 'dose', { mg: DOSE_MG });
}

function getMissReason({ isHit, cue }) {
  if (isHit) return null;
  return cue === 'closer' ? 'distance' : 'aim';
}

export function takeBiopsy(session) {
  if (isSessionOver(session)) return null;
  const assessment = updateLesionSighting(session);
  if (!assessment.isInReach) return null;
  if (assessment.isHit) {
    session.biopsySuccess = true;
    promoteState(session, 'biopsied');
  }
  recordKeyframe(session.track, session.scope, session.elapsedMs);
  return recordEvent(session, 'biopsy', {
    nodeId: session.scope.nodeId,
    distanceCm: assessment.distanceCm,
    angleDeg: assessment.angleDeg,
    hit: assessment.isHit,
    missReason: getMissReason(assessment),
  });
}

export function applySuction(session) {
  return isSessionOver(session) ? null : recordEvent(session, 'suction');
}

export function canSkipTime(session) {
  if (isSessionOver(session)) return false;
  const isAwaitingOnset =
    !session.isInsertionStarted && isDoseRising(session.sedation, session.elapsedMs);
  return isAwaitingOnset || isDesaturated(session.oxygen);
}

/** Advances the whole simulation, timer included. Returns false when there is nothing to wait for. */
export function skipTime(session) {
  if (!canSkipTime(session)) return false;
  stepSession(session, IDLE_INPUT, WAIT_DURATION_MS);
  return true;
}
