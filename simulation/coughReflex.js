import { getNode } from '../airway/tree';
import { hasCoughReached, MAX_COUGH, SEVERE_COUGH } from './cough';
import { recordEvent } from './events';
import { getLesion } from './lesion';
import { recordKeyframe } from './poseTrack';
import { retractScope } from './scope';
import { isPastLarynx } from './sessionState';

const PUSH_BACK_DISTANCE_MM = 5;
/** A push-back stops this far below the glottis. */
const GLOTTIS_MARGIN_MM = 2;
const EXPULSION_HEIGHT_ABOVE_CARINA_MM = 20;

function displaceScope(session, distanceMm) {
  if (distanceMm <= 0) return;
  // Keyframes on both sides of the displacement make the replay cut instead of interpolating.
  recordKeyframe(session.track, session.scope, session.elapsedMs);
  retractScope(session.scope, distanceMm, getLesion(session.case).spheres);
  recordKeyframe(session.track, session.scope, session.elapsedMs);
  session.hasScopeMoved = true;
}

function applyPushBack(session) {
  const { cough, scope } = session;
  if (!cough.isPushBackArmed || !hasCoughReached(cough, SEVERE_COUGH)) return;
  const minDepthMm = isPastLarynx(scope)
    ? getNode('TRACHEA').entranceDepthMm + GLOTTIS_MARGIN_MM
    : 0;
  cough.isPushBackArmed = false;
  displaceScope(session, Math.min(PUSH_BACK_DISTANCE_MM, scope.depthMm - minDepthMm));
  recordEvent(session, 'pushBack');
}

function applyExpulsion(session) {
  const { cough, scope } = session;
  if (!cough.isExpulsionArmed || !hasCoughReached(cough, MAX_COUGH)) return;
  const targetDepthMm = getNode('R_MAIN').originDepthMm - EXPULSION_HEIGHT_ABOVE_CARINA_MM;
  if (scope.depthMm <= targetDepthMm) return;
  cough.isExpulsionArmed = false;
  displaceScope(session, scope.depthMm - targetDepthMm);
  recordEvent(session, 'expulsion');
}

/** Moves the tip back when the cough has just crossed one of its two thresholds. */
export function applyCoughReflex(session) {
  applyPushBack(session);
  applyExpulsion(session);
}
