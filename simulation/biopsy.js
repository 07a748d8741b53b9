import { vec3 } from 'gl-matrix';

import { castRay } from '../airway/distanceField';
import { toDegrees } from '../utils/math';
import { projectPoint } from './lens';
import { intersectSphere } from './lesion';
import { getCamera } from './scope';
import { getViewDirection } from './scopeOrientation';

export const FORCEPS_REACH_CM = 2;
export const HIT_DISTANCE_CM = 1;
export const HIT_ANGLE_DEG = 15;

/** Beyond this distance the tip's light is too dim to show a lesion. */
const LIGHT_RANGE_MM = 35;
/** The bound on sight rays in one assessment. The rays are spread over the lesion's surface. */
const MAX_RAY_COUNT = 3;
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
function findSeenPoint(camera, direction, lesion) {
  const distanceMm = intersectSpheres(camera.position, direction, lesion.spheres);
  if (distanceMm === Infinity) return null;
  const point = vec3.scaleAndAdd([], camera.position, direction, distanceMm);
  if (!projectPoint(camera, point).isInView) return null;
  const freeMm = castRay(camera.position, direction, distanceMm, camera.nodeId);
  return freeMm >= distanceMm - SIGHT_TOLERANCE_MM ? point : null;
}

/** Returns unit directions toward the lesion's surface, the nearest to `viewDirection` first. */
function selectSightDirections(origin, viewDirection, lesion) {
  const candidates = lesion.surfacePoints.map((point) => {
    const direction = vec3.subtract([0, 0, 0], point, origin);
    vec3.normalize(direction, direction);
    return { direction, alignment: vec3.dot(direction, viewDirection) };
  });
  candidates.sort((first, second) => second.alignment - first.alignment);
  const stride = Math.ceil(candidates.length / MAX_RAY_COUNT);
  return candidates.filter((_, index) => index % stride === 0).map(({ direction }) => direction);
}

/** Returns the visible point of `lesion` nearest the view axis, or null. */
function findVisiblePoint(camera, viewDirection, lesion) {
  const axialPoint = findSeenPoint(camera, viewDirection, lesion);
  if (axialPoint) return axialPoint;
  for (const direction of selectSightDirections(camera.position, viewDirection, lesion)) {
    const point = findSeenPoint(camera, direction, lesion);
    if (point) return point;
  }
  return null;
}

function selectCue(distanceCm, angleDeg) {
  if (distanceCm > FORCEPS_REACH_CM) return null;
  if (distanceCm > HIT_DISTANCE_CM) return 'closer';
  return angleDeg > HIT_ANGLE_DEG ? 'aim' : 'ready';
}

/** Tells whether `lesion` is visible from `scope`, and whether the forceps would hit it. */
export function assessBiopsy(scope, lesion) {
  if (vec3.distance(scope.position, lesion.center) > LIGHT_RANGE_MM) return NOT_VISIBLE;
  const viewDirection = getViewDirection(scope);
  const point = findVisiblePoint(getCamera(scope), viewDirection, lesion);
  if (!point) return NOT_VISIBLE;

  const toPoint = vec3.subtract([], point, scope.position);
  const distanceCm = vec3.length(toPoint) / 10;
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
