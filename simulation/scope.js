import { getRouteOrientation, sampleRoute } from '../airway/centerline';
import { computeWallDistance } from '../airway/distanceField';
import { LARYNX_VIEW_DISTANCE_MM } from '../airway/larynx';
import { locatePoint } from '../airway/location';
import { getNode, getRoute } from '../airway/tree';
import { clamp, wrapDegrees } from '../utils/math';
import { MS_PER_SECOND } from '../utils/units';
import { advanceTip, withdrawTip } from './scopeMotion';
import { getViewOrientation } from './scopeOrientation';

export const MAX_ANGULATION_DEG = 180;

const BASE_ROLLS_DEG = { head: 0, facing: 180 };
/** The carina's ridge lies left of the tracheal axis. The start pose is in line with it. */
const START_OFFSET_X_MM = -1.8;
const SLOW_HOLD_DURATION_MS = 1000;
const SLOW_SPEED_MM_PER_S = 5;
const FAST_SPEED_MM_PER_S = 15;

/** Creates a straight scope on the centerline of the route to `nodeId`, at `depthMm`. */
export function createScopeAt(
  nodeId,
  depthMm,
  { operatorPosition = 'head', rotationDeg = 0 } = {},
) {
  const { position } = sampleRoute(nodeId, depthMm);
  const nearNode = getRoute(nodeId).findLast((node) => node.startDepthMm <= depthMm);
  const location = locatePoint(position, nearNode.id);
  return {
    position,
    shaft: getRouteOrientation(nodeId, depthMm),
    rotationDeg,
    angulationDeg: 0,
    baseRollDeg: BASE_ROLLS_DEG[operatorPosition],
    nodeId: location.nodeId,
    routeNodeId: location.routeNodeId,
    depthMm: location.depthMm,
    clearanceMm: computeWallDistance(position, location.nodeId),
    isTouching: false,
    isContactArmed: true,
    isAtEnd: false,
    heldMotion: null,
    heldMs: 0,
  };
}

/** Creates the start pose: in the pharynx, looking at the larynx. */
export function createScope({ operatorPosition } = {}) {
  const depthMm = getNode('TRACHEA').entranceDepthMm - LARYNX_VIEW_DISTANCE_MM;
  const scope = createScopeAt('LARYNX', depthMm, { operatorPosition });
  scope.position[0] += START_OFFSET_X_MM;
  return scope;
}

export function getCamera(scope) {
  return { position: scope.position, orientation: getViewOrientation(scope), nodeId: scope.nodeId };
}

export function steerScope(scope, rotationDeltaDeg, angulationDeltaDeg) {
  scope.rotationDeg = wrapDegrees(scope.rotationDeg + rotationDeltaDeg);
  scope.angulationDeg = clamp(
    scope.angulationDeg + angulationDeltaDeg,
    -MAX_ANGULATION_DEG,
    MAX_ANGULATION_DEG,
  );
}

/** Returns the distance covered in the first `heldMs` of a hold. */
function computeHoldDistance(heldMs) {
  const slowMs = Math.min(heldMs, SLOW_HOLD_DURATION_MS);
  return (slowMs * SLOW_SPEED_MM_PER_S + (heldMs - slowMs) * FAST_SPEED_MM_PER_S) / MS_PER_SECOND;
}

/** Extends the current hold by `deltaMs`, or starts a new one. Returns the distance to move. */
function updateHold(scope, motion, deltaMs) {
  if (motion !== scope.heldMotion) {
    scope.heldMotion = motion;
    scope.heldMs = 0;
    scope.isContactArmed = true;
  }
  if (motion === null) return 0;
  const previousDistanceMm = computeHoldDistance(scope.heldMs);
  scope.heldMs += deltaMs;
  return computeHoldDistance(scope.heldMs) - previousDistanceMm;
}

/**
 * Applies one frame of `input` to `scope`. `spheres` are the lesion's, if there is one.
 * Returns `{ hasContactOnset, hasReachedEnd }`, each true only in the frame where it begins.
 */
export function stepScope(scope, input, deltaMs, spheres) {
  const { motion = null, rotationDeltaDeg = 0, angulationDeltaDeg = 0 } = input;
  steerScope(scope, rotationDeltaDeg, angulationDeltaDeg);
  const distanceMm = updateHold(scope, motion, deltaMs);
  if (motion === 'advance') return advanceTip(scope, distanceMm, spheres);
  if (motion === 'withdraw') withdrawTip(scope, distanceMm, spheres);
  return { hasContactOnset: false, hasReachedEnd: false };
}

/** Withdraws the tip by `distanceMm` at once, without affecting the learner's hold. */
export function retractScope(scope, distanceMm, spheres) {
  withdrawTip(scope, distanceMm, spheres);
}
