// A route is the centerline from the pharynx to the end of a node; depth is arc length along it.
import { quat, vec3 } from 'gl-matrix';

import { clamp } from '../utils/math';
import { getNode } from './tree';
import { sampleTube } from './tube';

const PROJECTED_NODE_COUNT = 3;

/** The position, tangent, twist-free `up` and radius at `depthMm` on the route to `nodeId`. */
export function sampleRoute(nodeId, depthMm) {
  let node = getNode(nodeId);
  while (node.parent && depthMm < node.startDepthMm) node = node.parent;
  return sampleTube(node.tube, depthMm);
}

/** The reference frame at `depthMm` as a quaternion that looks along -z with +y up. */
export function getRouteOrientation(nodeId, depthMm) {
  const { tangent, up } = sampleRoute(nodeId, depthMm);
  const right = vec3.cross([0, 0, 0], tangent, up);
  const axes = [
    right[0],
    right[1],
    right[2],
    up[0],
    up[1],
    up[2],
    -tangent[0],
    -tangent[1],
    -tangent[2],
  ];
  const orientation = quat.fromMat3([0, 0, 0, 1], axes);
  return quat.normalize(orientation, orientation);
}

/** Signed distance of `point` ahead of the cross-section through a centerline point. */
function measureAhead({ position, tangent }, point) {
  return (
    (point[0] - position[0]) * tangent[0] +
    (point[1] - position[1]) * tangent[1] +
    (point[2] - position[2]) * tangent[2]
  );
}

/**
 * The depth of the cross-section that contains `point`, which lies in `nodeId` or in one of its
 * two nearest ancestors. Cross-sections are interpolated, so the depth has no step at a bend.
 */
export function projectOnRoute(nodeId, point) {
  let node = getNode(nodeId);
  let end = node.tube.points[node.tube.points.length - 1];
  for (let nodeCount = 1; ; nodeCount += 1) {
    const { points } = node.tube;
    for (let index = points.length - 2; index >= 0; index -= 1) {
      const start = points[index];
      const aheadOfStartMm = measureAhead(start, point);
      if (aheadOfStartMm >= 0) {
        const behindEndMm = Math.max(0, -measureAhead(end, point));
        const fraction = clamp(aheadOfStartMm / (aheadOfStartMm + behindEndMm || 1), 0, 1);
        return start.depthMm + (end.depthMm - start.depthMm) * fraction;
      }
      end = start;
    }
    if (!node.parent || nodeCount === PROJECTED_NODE_COUNT) return end.depthMm;
    node = node.parent;
  }
}
