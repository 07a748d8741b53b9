import { quat, vec3 } from 'gl-matrix';

import { clamp, lerp, smoothstep } from '../utils/math';
import { createCapsule, createBoundingCapsule } from './tubeDistance';

// A child's curve leaves the parent's axis this many parent radii before the branch point,
// and reaches its own axis this many after it. That gives funnels divided by a spur.
const FORK_OFFSET_RADII = 1.5;
const CURVE_END_RADII = 1.6;
const MAX_CURVE_FRACTION = 0.6;
const CURVE_START_RADIUS_FRACTION = 0.95;
const CURVE_CAPSULE_COUNT = 5;
const ANTERIOR = [0, 1, 0];

const movePoint = (point, direction, distance) => vec3.scaleAndAdd([], point, direction, distance);

/** Appends a centerline point, carrying `up` from the previous point without twist. */
function appendPoint(points, point) {
  const previous = points[points.length - 1];
  const rotation = quat.rotationTo([], previous.tangent, point.tangent);
  points.push({
    ...point,
    up: vec3.transformQuat([], previous.up, rotation),
    depthMm: previous.depthMm + vec3.distance(previous.position, point.position),
  });
}

function createRootPoint({ direction, radiusMm, membraneWeight }) {
  const up = vec3.normalize([], movePoint(ANTERIOR, direction, -vec3.dot(ANTERIOR, direction)));
  return { position: [0, 0, 0], tangent: direction, up, depthMm: 0, radiusMm, membraneWeight };
}

/** The quadratic curve from the parent's fork, through the branch point, to the child's axis. */
function createCurvePoints(parent, shape, curveEndMm) {
  const start = { ...parent.fork, radiusMm: parent.radiusMm * CURVE_START_RADIUS_FRACTION };
  const end = movePoint(parent.endPosition, shape.direction, curveEndMm);
  const points = [start];
  for (let index = 1; index <= CURVE_CAPSULE_COUNT; index += 1) {
    const fraction = index / CURVE_CAPSULE_COUNT;
    const first = vec3.lerp([], start.position, parent.endPosition, fraction);
    const second = vec3.lerp([], parent.endPosition, end, fraction);
    const taper = smoothstep(-0.15, 0.95, fraction);
    appendPoint(points, {
      position: vec3.lerp([], first, second, fraction),
      tangent: vec3.normalize([], vec3.subtract([], second, first)),
      radiusMm: lerp(start.radiusMm, shape.radiusMm, taper),
      membraneWeight: lerp(start.membraneWeight, shape.membraneWeight, taper),
    });
  }
  return points;
}

/**
 * Builds the centerline and capsules of one airway below the `parent` tube (null for the root).
 * `shape.isBranch` is false where the airway only continues its parent, and `shape.forkOffsetMm`
 * sets how far before the end the children start, for a tube that does not divide.
 */
export function createTube(parent, shape) {
  const { direction, lengthMm, radiusMm, membraneWeight, isBranch } = shape;
  const origin = parent?.endPosition ?? [0, 0, 0];
  const curveEndMm = isBranch
    ? Math.min(CURVE_END_RADII * parent.radiusMm, MAX_CURVE_FRACTION * lengthMm)
    : 0;
  const forkOffsetMm =
    shape.forkOffsetMm ?? Math.min(FORK_OFFSET_RADII * radiusMm, 0.9 * (lengthMm - curveEndMm));

  const points = isBranch
    ? createCurvePoints(parent, shape, curveEndMm)
    : [parent ? { ...parent.fork, membraneWeight } : createRootPoint(shape)];
  const straightStart = points[points.length - 1];
  const createStraightPoint = (offsetFromEndMm) => {
    const position = movePoint(origin, direction, lengthMm - offsetFromEndMm);
    const depthMm = straightStart.depthMm + vec3.distance(straightStart.position, position);
    return {
      position,
      tangent: direction,
      up: straightStart.up,
      depthMm,
      radiusMm,
      membraneWeight,
    };
  };
  const end = createStraightPoint(0);
  const fork = createStraightPoint(forkOffsetMm);

  // The wall stops one radius short of the branch point, so that its cap stays inside the funnels.
  const wallPoints = [...points, createStraightPoint(Math.min(radiusMm, forkOffsetMm))];
  const capsules = wallPoints
    .slice(1)
    .map((point, index) => createCapsule(wallPoints[index], point));

  return {
    radiusMm,
    points: [...points, end],
    fork,
    endPosition: end.position,
    capsules,
    bound: createBoundingCapsule(wallPoints),
  };
}

/** Interpolates the centerline of `tube` at `depthMm`, clamped to the tube. */
export function sampleTube({ points }, depthMm) {
  let index = 1;
  while (index < points.length - 1 && points[index].depthMm < depthMm) index += 1;
  const start = points[index - 1];
  const end = points[index];
  const fraction = clamp((depthMm - start.depthMm) / (end.depthMm - start.depthMm), 0, 1);
  const tangent = vec3.lerp([0, 0, 0], start.tangent, end.tangent, fraction);
  const up = vec3.lerp([0, 0, 0], start.up, end.up, fraction);
  vec3.normalize(tangent, tangent);
  vec3.normalize(up, vec3.scaleAndAdd(up, up, tangent, -vec3.dot(up, tangent)));
  return {
    position: vec3.lerp([0, 0, 0], start.position, end.position, fraction),
    tangent,
    up,
    radiusMm: lerp(start.radiusMm, end.radiusMm, fraction),
  };
}
