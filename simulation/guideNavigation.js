import { getNode, isContinuation, isOnRoute, isSegment } from '../airway/tree';
import { isBeforeBronchi } from './guideProgress';
import { getLesion } from './lesion';
import { findNextNodeId } from './navigation';
import { isPastLarynx } from './sessionState';
import { planBiopsyApproach, planMove } from './steering';

/** A smaller correction is left out of the wording, unless it is the only one. */
const MIN_NAMED_CORRECTION_DEG = 8;

// Backing away from a wall continues for this long, or up to this clearance. Ending it as soon as
// the tip is free would change the instruction before it could be read.
const BACK_OFF_DURATION_MS = 600;
const BACK_OFF_CLEARANCE_MM = 1.8;

/** The four landmarks of a systematic inspection. */
const LANDMARK_NODE_IDS = ['CARINA', 'R_UPPER', 'R_INTERMEDIUS', 'L_MAIN'];

function describeSteering(subject, { rotationDeltaDeg, angulationDeltaDeg }) {
  const rotationDeg = Math.abs(rotationDeltaDeg);
  const angulationDeg = Math.abs(angulationDeltaDeg);
  const turn = rotationDeltaDeg > 0 ? 'clockwise' : 'anticlockwise';
  const bend = angulationDeltaDeg > 0 ? 'Up' : 'Down';
  if (rotationDeg < MIN_NAMED_CORRECTION_DEG && rotationDeg <= angulationDeg) {
    return { key: `${subject}.bend${bend}`, control: 'pad' };
  }
  const suffix = angulationDeg < MIN_NAMED_CORRECTION_DEG ? '' : bend;
  return { key: `${subject}.${turn}${suffix}`, control: 'ring' };
}

function selectAdvanceKey(session, subject, nextNode) {
  if (subject !== 'opening') return `${subject}.advance`;
  if (nextNode.level === 'main' && isBeforeBronchi(session)) return `firstLung.${nextNode.side}`;
  return LANDMARK_NODE_IDS.includes(nextNode.id)
    ? `advanceToLandmark.${nextNode.id}`
    : 'opening.advance';
}

function selectWithdrawKey({ scope, visitedNodeIds }, subject, nextNode, targetNodeId) {
  if (subject === 'lesion') return scope.isTouching ? 'backOff' : 'lesion.withdraw';
  if (isOnRoute(scope.routeNodeId, targetNodeId)) return 'backOff';
  const lastSegmentId = visitedNodeIds.findLast(isSegment);
  const isReturning = lastSegmentId !== undefined && isOnRoute(scope.nodeId, lastSegmentId);
  if (!isReturning && !isOnRoute(scope.nodeId, targetNodeId)) return 'wrongBronchus';
  return LANDMARK_NODE_IDS.includes(nextNode.parentId)
    ? `withdrawToLandmark.${nextNode.parentId}`
    : 'opening.withdraw';
}

function isBackingOff({ heldMotion, heldMs, clearanceMm }) {
  return (
    heldMotion === 'withdraw' &&
    heldMs < BACK_OFF_DURATION_MS &&
    clearanceMm < BACK_OFF_CLEARANCE_MM
  );
}

/** A node that continues its parent under the same name is named by the branch beyond it. */
function getNamedNodeId(nextNode, targetNodeId) {
  return isContinuation(nextNode) ? findNextNodeId(nextNode.id, targetNodeId) : nextNode.id;
}

/** `subject` is what the learner steers at: 'cords', 'opening' or 'lesion'. */
function describePlan(session, plan, subject, targetNodeId) {
  const { scope } = session;
  const nextNode = getNode(plan.nextNodeId);
  const steering = {
    rotationDeltaDeg: plan.rotationDeltaDeg,
    angulationDeltaDeg: plan.angulationDeltaDeg,
  };
  if (plan.motion !== 'withdraw' && isBackingOff(scope)) {
    return { key: 'backOff', control: 'withdraw' };
  }

  const openingIds = {
    cords: 'TRACHEA',
    opening: nextNode.level === 'carina' ? null : nextNode.id,
  };
  const target = {
    params: { nodeId: getNamedNodeId(nextNode, targetNodeId) },
    openingNodeId: openingIds[subject] ?? null,
    steering,
  };
  if (plan.motion === 'withdraw') {
    const key = selectWithdrawKey(session, subject, nextNode, targetNodeId);
    return { ...target, key, control: 'withdraw' };
  }
  if (plan.motion === 'advance') {
    return { ...target, key: selectAdvanceKey(session, subject, nextNode), control: 'advance' };
  }
  return { ...target, ...describeSteering(subject, steering) };
}

function selectRouteSubject(scope) {
  return isPastLarynx(scope) ? 'opening' : 'cords';
}

/** Returns the instruction that brings the tip nearer to the segment `nodeId`. */
export function describeMoveToSegment(session, nodeId) {
  const plan = planMove(session.scope, nodeId, getLesion(session.case));
  return describePlan(session, plan, selectRouteSubject(session.scope), nodeId);
}

/** Returns the instruction that brings the tip nearer to a hit, and then the one for the forceps. */
export function describeBiopsyApproach(session) {
  const { scope } = session;
  const lesion = getLesion(session.case);
  const plan = planBiopsyApproach(scope, lesion);
  if (plan.hasArrived) return { key: 'takeBiopsy', control: 'forceps' };
  const isAtOpening =
    scope.nodeId === getNode(lesion.nodeId).parentId && plan.motion !== 'withdraw';
  const isFinalApproach = isAtOpening || isOnRoute(lesion.nodeId, scope.nodeId);
  return describePlan(
    session,
    plan,
    isFinalApproach ? 'lesion' : selectRouteSubject(scope),
    lesion.nodeId,
  );
}
