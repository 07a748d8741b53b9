import { vec3 } from 'gl-matrix';

import { castRay } from '../airway/distanceField';
import { isNeighbor } from '../airway/tree';
import { toDegrees } from '../utils/math';
import { MM_PER_CM } from '../utils/units';
import { projectPoint } from './lens';
import { intersectSphere } from './lesion';
import { getCamera } from './scope';
import { getViewDirection } from './scopeOrientation';

const FORCEPS_REACH_CM = 2;
const HIT_DISTANCE_CM = 1;
export const HIT_ANGLE_DEG = 15;

/** Beyond this distance the tip's light is too dim to show a lesion. */
const LIGHT_RANGE_MM = 35;
/** Within this distance the lesion's surface is searched. Farther away only its aim point is tested. */
const SURFACE_SEARCH_RANGE_MM = 22;
/** The surface points that get a sight ray, as quantiles of their angle from the view axis. */
const SIGHT_RAY_QUANTILES = [0, 0.15, 0.5];
const SIGHT_TOLERANCE_MM = 0.15;

const NOT_VISIBLE = Object.freeze({
  isVisible: false,
  distanceCm: null,
  angleDeg: null,
  isInReach: false,
  isHit: false,
  cue: null,
  point: null,
});

/** Returns the distance along the unit `direction` to the first of `spheres`, or Infinity. */
function intersectSpheres(origin, direction, spheres) {
  let nearestMm = Infinity;
  for (const sphere of spheres) {
    const entryMm = intersectSphere(origin, direction, sphere)?.entryMm;
    if (entryMm > 0) nearestMm = Math.min(nearestMm, entryMm);
  }
  return nearestMm;
}

/** Returns the point of `lesion` that the camera sees along `direction`, or null. */
function castSightRay(camera, direction, lesion) {
  const distanceMm = intersectSpheres(camera.position, direction, lesion.spheres);
  if (distanceMm === Infinity) return null;
  const point = vec3.scaleAndAdd([], camera.position, direction, distanceMm);
  if (!projectPoint(camera, point).isInView) return null;
  const freeMm = castRay(camera.position, direction, distanceMm, camera.nodeId);
  return freeMm >= distanceMm - SIGHT_TOLERANCE_MM ? point : null;
}

function createSightLine(origin, point, viewDirection) {
  const direction = vec3.subtract([0, 0, 0], point, origin);
  vec3.normalize(direction, direction);
  return { direction, alignment: vec3.dot(direction, viewDirection) };
}

const compareAlignment = (first, second) => second.alignment - first.alignment;

/** Returns a few lines of sight toward the lesion, the nearest to `viewDirection` first. */
function selectSightLines(origin, viewDirection, lesion) {
  const createLineTo = (point) => createSightLine(origin, point, viewDirection);
  if (vec3.distance(origin, lesion.center) > SURFACE_SEARCH_RANGE_MM) {
    return [createLineTo(lesion.aimPoint)];
  }
  const surfaceLines = lesion.surfacePoints.map(createLineTo).sort(compareAlignment);
  return [
    ...SIGHT_RAY_QUANTILES.map(
      (quantile) => surfaceLines[Math.floor(quantile * surfaceLines.length)],
    ),
    createLineTo(lesion.aimPoint),
  ].sort(compareAlignment);
}

/** Returns the visible point of `lesion` nearest the view axis, or null. */
function findVisiblePoint(camera, viewDirection, lesion) {
  const axialPoint = castSightRay(camera, viewDirection, lesion);
  if (axialPoint) return axialPoint;
  for (const { direction } of selectSightLines(camera.position, viewDirection, lesion)) {
    const point = castSightRay(camera, direction, lesion);
    if (point) return point;
  }
  return null;
}

function isWithinSightRange(scope, lesion) {
  return (
    vec3.distance(scope.position, lesion.center) <= LIGHT_RANGE_MM &&
    isNeighbor(scope.nodeId, lesion.nodeId)
  );
}

function selectCue(distanceCm, angleDeg) {
  if (distanceCm > FORCEPS_REACH_CM) return null;
  if (distanceCm > HIT_DISTANCE_CM) return 'closer';
  return angleDeg > HIT_ANGLE_DEG ? 'aim' : 'ready';
}

/** Tells whether `lesion` is visible from `scope`, and whether the forceps would hit it. */
export function assessBiopsy(scope, lesion) {
  if (!isWithinSightRange(scope, lesion)) return NOT_VISIBLE;
  const viewDirection = getViewDirection(scope);
  const point = findVisiblePoint(getCamera(scope), viewDirection, lesion);
  if (!point) return NOT_VISIBLE;

  const toPoint = vec3.subtract([], point, scope.position);
  const distanceCm = vec3.length(toPoint) / MM_PER_CM;
  const angleDeg = toDegrees(vec3.angle(toPoint, viewDirection));
  const cue = selectCue(distanceCm, angleDeg);
  return {
    isVisible: true,
    distanceCm,
    angleDeg,
    isInReach: cue !== null,
    isHit: cue === 'ready',
    cue,
    point,
  };
}
