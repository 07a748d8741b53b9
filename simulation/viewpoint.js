import { vec3 } from 'gl-matrix';

import { sampleRoute } from '../airway/centerline';
import { hasLineOfSight } from '../airway/distanceField';
import { getNode } from '../airway/tree';
import { projectPoint, unprojectPoint } from './lens';
import { createScope, createScopeAt, getCamera } from './scope';
import { aimScopeAt } from './scopeOrientation';
import { computeSteering } from './steeringAim';
import { getRollInside } from './workingRoll';

/** How far from the image centre a rim may reach; the image edge is at 1. */
const MAX_RIM_RADIUS = 0.85;
/** From nearer the branch point than this, the spur spans the image and the lumen round it is lost. */
const MIN_DISTANCE_MM = 3.5;
const SEARCH_STEP_MM = 1;
const MAX_SEARCH_DISTANCE_MM = 30;
const CENTERING_ITERATION_COUNT = 2;
/** A hint is followed once, with no later correction, so it aims more exactly than live advice. */
const HINT_TOLERANCE_DEG = 5;

/** A lesion is shown from this many of its base radii before it, if no wall is in the way. */
const LESION_VIEW_RADII = 2.4;
const MIN_LESION_VIEW_MM = 3;

/** Returns the rotation at the branch point from which the opening of `nodeId` is seen. */
export function getWorkingRollDeg(nodeId) {
  return getRollInside(getBranchPointNodeId(nodeId));
}

function projectPoints(scope, points) {
  const camera = getCamera(scope);
  return points.map((point) => projectPoint(camera, point));
}

const computeMidrange = (values) => (Math.min(...values) + Math.max(...values)) / 2;

/** Aims `scope` so that the bounding box of `points` is centred in the image. */
function centerPoints(scope, points) {
  for (let index = 0; index < CENTERING_ITERATION_COUNT; index += 1) {
    const projections = projectPoints(scope, points);
    const direction = unprojectPoint(
      getCamera(scope),
      computeMidrange(projections.map(({ x }) => x)),
      computeMidrange(projections.map(({ y }) => y)),
    );
    aimScopeAt(scope, vec3.add([], scope.position, direction));
  }
}

/** Creates the pose nearest the end of `nodeId` that shows the openings of all its children whole. */
export function createBranchPointScope(nodeId, options) {
  const { children, endDepthMm } = getNode(nodeId);
  const rimPoints = children.flatMap(({ opening }) => opening.rim);
  for (
    let distanceMm = MIN_DISTANCE_MM;
    distanceMm <= MAX_SEARCH_DISTANCE_MM;
    distanceMm += SEARCH_STEP_MM
  ) {
    const scope = createScopeAt(nodeId, endDepthMm - distanceMm, options);
    centerPoints(scope, rimPoints);
    if (projectPoints(scope, rimPoints).every(({ x, y }) => Math.hypot(x, y) <= MAX_RIM_RADIUS)) {
      return scope;
    }
  }
  throw new Error(`No pose within ${MAX_SEARCH_DISTANCE_MM} mm shows the openings of ${nodeId}`);
}

/** Returns the node at whose end the opening of `nodeId` is seen. The carina shows its own end. */
export function getBranchPointNodeId(nodeId) {
  const { side, parentId } = getNode(nodeId);
  return side === 'C' ? 'CARINA' : parentId;
}

/**
 * Creates the teaching view of `nodeId`: its opening beside its siblings, at the working roll.
 * The carina shows the main bronchi, and the nodes above it show the larynx.
 */
export function createViewpointScope(nodeId, { operatorPosition } = {}) {
  const { level } = getNode(nodeId);
  if (level === 'upper' || level === 'trachea') return createScope({ operatorPosition });
  return createBranchPointScope(getBranchPointNodeId(nodeId), {
    operatorPosition,
    rotationDeg: getWorkingRollDeg(nodeId),
  });
}

/** Creates a pose that shows `lesion` with the lumen beside it. */
export function createLesionViewScope(lesion, { operatorPosition } = {}) {
  const options = { operatorPosition, rotationDeg: getRollInside(lesion.nodeId) };
  const { aimPoint } = lesion;
  const lumenCenter = sampleRoute(lesion.nodeId, lesion.depthMm).position;
  for (let distanceMm = LESION_VIEW_RADII * lesion.radiusMm; ; distanceMm -= SEARCH_STEP_MM) {
    const scope = createScopeAt(lesion.nodeId, lesion.depthMm - distanceMm, options);
    if (
      distanceMm <= MIN_LESION_VIEW_MM ||
      hasLineOfSight(scope.position, aimPoint, scope.nodeId)
    ) {
      aimScopeAt(scope, vec3.lerp([], aimPoint, lumenCenter, 0.5));
      return scope;
    }
  }
}

/** Returns the rotation and angulation that centre the opening of `nodeId` from its viewpoint. */
export function getSteeringHint(nodeId, options) {
  const { side, opening } = getNode(nodeId);
  if (side === 'C') return { rotationDeltaDeg: 0, angulationDeltaDeg: 0 };
  const scope = createViewpointScope(nodeId, options);
  const { rotationDeltaDeg, angulationDeltaDeg } = computeSteering(
    scope,
    opening.center,
    nodeId,
    HINT_TOLERANCE_DEG,
  );
  return { rotationDeltaDeg, angulationDeltaDeg };
}
