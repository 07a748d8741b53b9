// Collision and line-of-sight queries. `nodeId` is the node at or next to the queried point, and
// `spheres` are the optional solid spheres of a lesion.
import { vec3 } from 'gl-matrix';

import { computeGradient, lastLumenQuery, measureLumen } from './lumen';
import { getNode } from './tree';

const NORMAL_STEP_MM = 0.05;
const RAY_HIT_DISTANCE_MM = 0.04;
const MIN_RAY_STEP_MM = 0.25;
const SIGHT_TOLERANCE_MM = 0.3;

function measureNear(point, node, spheres) {
  const hasLarynx = node.level === 'upper' || node.level === 'trachea';
  let distanceMm = measureLumen(point, node.neighborTubes, hasLarynx);
  for (let index = 0; spheres && index < spheres.length; index += 1) {
    const { center, radiusMm } = spheres[index];
    distanceMm = Math.min(distanceMm, vec3.distance(point, center) - radiusMm);
  }
  return distanceMm;
}

/** Distance in millimetres from `point` to the nearest wall, positive in the lumen. */
export function computeWallDistance(point, nodeId, spheres) {
  return measureNear(point, getNode(nodeId), spheres);
}

/** The unit direction away from the nearest wall. */
export function computeWallNormal(point, nodeId, spheres) {
  const node = getNode(nodeId);
  return computeGradient((sample) => measureNear(sample, node, spheres), point, NORMAL_STEP_MM);
}

/** Distance from `origin` along the unit `direction` to the wall, at most `maxDistanceMm`. */
export function castRay(origin, direction, maxDistanceMm, nodeId, spheres) {
  const point = [0, 0, 0];
  let node = getNode(nodeId);
  let previousMm = 0;
  let previousClearanceMm = 0;
  let travelledMm = 0;
  for (;;) {
    const clearanceMm = measureNear(
      vec3.scaleAndAdd(point, origin, direction, travelledMm),
      node,
      spheres,
    );
    if (clearanceMm < 0 && travelledMm > 0) {
      const fraction = previousClearanceMm / (previousClearanceMm - clearanceMm);
      return previousMm + (travelledMm - previousMm) * fraction;
    }
    if (clearanceMm < RAY_HIT_DISTANCE_MM) return travelledMm;
    if (travelledMm + clearanceMm >= maxDistanceMm) return maxDistanceMm;
    node = lastLumenQuery.deepestTube.node;
    previousMm = travelledMm;
    previousClearanceMm = clearanceMm;
    travelledMm = Math.min(travelledMm + Math.max(clearanceMm, MIN_RAY_STEP_MM), maxDistanceMm);
  }
}

/** Whether nothing lies between `from` and `to`. `to` may itself be on a surface. */
export function hasLineOfSight(from, to, nodeId, spheres) {
  const direction = vec3.subtract([0, 0, 0], to, from);
  const requiredMm = vec3.length(direction) - SIGHT_TOLERANCE_MM;
  if (requiredMm <= 0) return true;
  return (
    castRay(from, vec3.normalize(direction, direction), requiredMm, nodeId, spheres) >= requiredMm
  );
}
