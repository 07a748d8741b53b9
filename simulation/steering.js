import { vec3 } from 'gl-matrix';

import { computeWallDistance, hasLineOfSight } from '../airway/distanceField';
import { isOnRoute } from '../airway/tree';
import { assessBiopsy } from './biopsy';
import {
  computeRouteSteering,
  findNextNodeId,
  hasArrivedAt,
  isPastBranchPointView,
  locateOnRoute,
} from './navigation';
import { getViewDirection } from './scopeOrientation';
import { computeSteering } from './steeringAim';

// Advancing starts below the first error and continues up to the second. The gap keeps the advice
// from flickering, and is small enough to leave a learner half a second to stop.
const START_ERROR_DEG = 12;
const STOP_ERROR_DEG = 17;

/** Advancing stops when the wall is within `SAFE_CLEARANCE_MM` of a point this far ahead. */
const PROBE_DISTANCES_MM = [0.5, 1, 1.5];
const SAFE_CLEARANCE_MM = 0.7;
/** With the wall ahead and less than this left to correct, only withdrawing helps. */
const MIN_CORRECTION_DEG = 2;

/** An approach stops this far from the lesion's aim point. A tip at rest may be a little farther. */
const BIOPSY_RANGE_MM = 7;
const RANGE_SLACK_MM = 1.5;
/** From nearer than this along the bronchus, the lesion is beside the tip rather than ahead. */
const MIN_BIOPSY_STANDOFF_MM = 1.5;

const NO_STEERING = { rotationDeltaDeg: 0, angulationDeltaDeg: 0 };

function createPlan(nextNodeId, { rotationDeltaDeg, angulationDeltaDeg }, fields) {
  return {
    motion: null,
    isAligned: true,
    hasArrived: false,
    nextNodeId,
    rotationDeltaDeg,
    angulationDeltaDeg,
    ...fields,
  };
}

/** The tip is relaxed while it is withdrawn, so that the branch point comes back into view. */
function planWithdrawal(scope, nextNodeId) {
  const steering = { rotationDeltaDeg: 0, angulationDeltaDeg: -scope.angulationDeg };
  return createPlan(nextNodeId, steering, { motion: 'withdraw' });
}

function isWallAhead(scope, lesion) {
  const minClearanceMm = Math.min(SAFE_CLEARANCE_MM, scope.clearanceMm);
  return PROBE_DISTANCES_MM.some((distanceMm) => {
    if (scope.clearanceMm - distanceMm > minClearanceMm) return false;
    const probe = vec3.scaleAndAdd([], scope.position, getViewDirection(scope), distanceMm);
    return computeWallDistance(probe, scope.nodeId, lesion?.spheres) < minClearanceMm;
  });
}

function planRouteStep(scope, targetNodeId, lesion) {
  const nextNodeId = findNextNodeId(scope.nodeId, targetNodeId);
  const routeLocation = locateOnRoute(scope, targetNodeId);
  if (scope.isTouching || routeLocation.isOffRoute) return planWithdrawal(scope, nextNodeId);

  const steering = computeRouteSteering(scope, routeLocation, targetNodeId, lesion);
  const maxErrorDeg = scope.heldMotion === 'advance' ? STOP_ERROR_DEG : START_ERROR_DEG;
  if (steering.errorDeg <= maxErrorDeg && !isWallAhead(scope, lesion)) {
    return createPlan(nextNodeId, steering, { motion: 'advance' });
  }
  const correctionDeg = Math.hypot(steering.rotationDeltaDeg, steering.angulationDeltaDeg);
  return correctionDeg >= MIN_CORRECTION_DEG
    ? createPlan(nextNodeId, steering, { isAligned: false })
    : planWithdrawal(scope, nextNodeId);
}

/**
 * Advises the next input on the way into `targetNodeId`, from any pose:
 * `{ motion, isAligned, hasArrived, nextNodeId, rotationDeltaDeg, angulationDeltaDeg }`.
 * `motion` is null while the tip has to be steered first, and on arrival.
 */
export function planMove(scope, targetNodeId, lesion) {
  if (hasArrivedAt(scope, targetNodeId)) {
    return createPlan(targetNodeId, NO_STEERING, { hasArrived: true });
  }
  if (isPastBranchPointView(scope, targetNodeId)) return planWithdrawal(scope, targetNodeId);
  return planRouteStep(scope, targetNodeId, lesion);
}

/** Tells whether the forceps could hit `lesion` from the tip's position, given the right aim. */
function isInBiopsyPosition(scope, { aimPoint }) {
  const maxDistanceMm = BIOPSY_RANGE_MM + (scope.heldMotion === 'advance' ? 0 : RANGE_SLACK_MM);
  return (
    vec3.distance(scope.position, aimPoint) <= maxDistanceMm &&
    hasLineOfSight(scope.position, aimPoint, scope.nodeId)
  );
}

/** Like `planMove`, toward a pose from which the forceps hit `lesion`; `hasArrived` means a hit. */
export function planBiopsyApproach(scope, lesion) {
  const nextNodeId = findNextNodeId(scope.nodeId, lesion.nodeId);
  const isPastLesion =
    isOnRoute(lesion.nodeId, scope.nodeId) &&
    scope.depthMm > lesion.depthMm - MIN_BIOPSY_STANDOFF_MM;
  if (scope.isTouching || isPastLesion) return planWithdrawal(scope, nextNodeId);

  if (!isInBiopsyPosition(scope, lesion)) return planRouteStep(scope, lesion.nodeId, lesion);
  const { isHit } = assessBiopsy(scope, lesion);
  return createPlan(nextNodeId, computeSteering(scope, lesion.aimPoint), {
    isAligned: isHit,
    hasArrived: isHit,
  });
}
