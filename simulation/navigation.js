import { vec3 } from 'gl-matrix';

import { projectOnRoute, sampleRoute } from '../airway/centerline';
import { getNode, getRoute, isOnRoute } from '../airway/tree';
import { clamp, smoothstep } from '../utils/math';
import { computeSteering } from './steeringAim';

/** Past the 3 mm at which a bronchus counts as visited, with a margin. */
const ARRIVAL_DEPTH_MM = 4;
/** Even a short trunk offers this length of arrival depths, so that one frame cannot skip them. */
const MIN_ARRIVAL_RANGE_MM = 2;

const LOOKAHEAD_PER_RADIUS = 1.8;
const MIN_LOOKAHEAD_MM = 4;
const MAX_LOOKAHEAD_MM = 16;
/** Within this distance of the next entrance the aim is on it, so that a late release still enters. */
const ENTRANCE_AIM_RANGE_MM = 14;

// The tip's distance from the route's centerline, in radii of the route.
const WRONG_FUNNEL_OFFSET = 0.9;
const RECOVERED_OFFSET = 0.25;

/** The route is moved aside over this distance before a lesion. */
const DETOUR_LENGTH_MM = 7;

/** Returns the first node of the route to `targetNodeId` that is not on the route to `nodeId`. */
export function findNextNodeId(nodeId, targetNodeId) {
  const { route } = getNode(nodeId);
  const nextNode = getRoute(targetNodeId).find((node, index) => node !== route[index]);
  return nextNode?.id ?? targetNodeId;
}

/** Tells whether the tip is too near the end of `nodeId` to see its branch point. */
export function isPastBranchPointView(scope, nodeId) {
  const node = getNode(nodeId);
  const maxDepthMm = Math.max(
    node.endDepthMm - node.radiusMm,
    node.entranceDepthMm + ARRIVAL_DEPTH_MM + MIN_ARRIVAL_RANGE_MM,
  );
  return node.children.length > 1 && scope.nodeId === node.id && scope.depthMm > maxDepthMm;
}

export function hasArrivedAt(scope, targetNodeId) {
  return (
    scope.nodeId === targetNodeId &&
    scope.depthMm >= getNode(targetNodeId).entranceDepthMm + ARRIVAL_DEPTH_MM &&
    !isPastBranchPointView(scope, targetNodeId)
  );
}

/** Relates the tip to the route to `targetNodeId`: `{ depthMm, radiusMm, isOffRoute }`. */
export function locateOnRoute(scope, targetNodeId) {
  if (!isOnRoute(scope.nodeId, targetNodeId)) return { isOffRoute: true };
  const isNearestRoute =
    isOnRoute(scope.routeNodeId, targetNodeId) || isOnRoute(targetNodeId, scope.routeNodeId);
  const depthMm = isNearestRoute
    ? scope.depthMm
    : projectOnRoute(findNextNodeId(scope.routeNodeId, targetNodeId), scope.position);
  const { position, radiusMm } = sampleRoute(targetNodeId, depthMm);
  // A withdrawal from a wrong funnel, once begun, continues until the branch point is in front.
  const maxOffset = scope.heldMotion === 'withdraw' ? RECOVERED_OFFSET : WRONG_FUNNEL_OFFSET;
  const isInWrongFunnel =
    !isNearestRoute && vec3.distance(scope.position, position) > maxOffset * radiusMm;
  return { depthMm, radiusMm, isOffRoute: isInWrongFunnel };
}

/** Returns the centerline point at `depthMm`, continuing straight on past the end of `nodeId`. */
function getCenterlinePoint(nodeId, depthMm) {
  const { position, tangent } = sampleRoute(nodeId, depthMm);
  const overshootMm = Math.max(depthMm - getNode(nodeId).endDepthMm, 0);
  return vec3.scaleAndAdd(position, position, tangent, overshootMm);
}

function computeLookahead({ depthMm, radiusMm }, nextNodeId) {
  const lookaheadMm = clamp(radiusMm * LOOKAHEAD_PER_RADIUS, MIN_LOOKAHEAD_MM, MAX_LOOKAHEAD_MM);
  const toEntranceMm = getNode(nextNodeId).entranceDepthMm - depthMm;
  return toEntranceMm <= ENTRANCE_AIM_RANGE_MM ? Math.max(lookaheadMm, toEntranceMm) : lookaheadMm;
}

/** Returns the point of the route to steer at: ahead on the centerline, and clear of `lesion`. */
function computeAimPoint(depthMm, lookaheadMm, targetNodeId, lesion) {
  const isLesionAhead =
    lesion && isOnRoute(lesion.nodeId, targetNodeId) && depthMm < lesion.depthMm;
  if (!isLesionAhead) return getCenterlinePoint(targetNodeId, depthMm + lookaheadMm);

  // Aim at the gap beside the lesion first. Aiming beyond it would cut the corner across it.
  const aimDepthMm = clamp(lesion.depthMm, depthMm + MIN_LOOKAHEAD_MM, depthMm + lookaheadMm);
  const detourFraction = smoothstep(lesion.depthMm - DETOUR_LENGTH_MM, lesion.depthMm, aimDepthMm);
  const point = getCenterlinePoint(targetNodeId, aimDepthMm);
  return vec3.scaleAndAdd(point, point, lesion.normal, (detourFraction * lesion.heightMm) / 2);
}

/** Returns the steering that keeps the tip on the route to `targetNodeId`. */
export function computeRouteSteering(scope, routeLocation, targetNodeId, lesion) {
  const nextNodeId = findNextNodeId(scope.nodeId, targetNodeId);
  const lookaheadMm = computeLookahead(routeLocation, nextNodeId);
  const aimPoint = computeAimPoint(routeLocation.depthMm, lookaheadMm, targetNodeId, lesion);
  return computeSteering(scope, aimPoint, nextNodeId);
}
