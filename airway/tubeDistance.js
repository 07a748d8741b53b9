// These functions run several hundred times a frame on an interpreter, so they use scalar
// arithmetic and allocate nothing. Distances are positive inside the lumen.
import { smoothMin } from './smoothing';

// Distance of the posterior wall from the axis, in radii, with and without the membrane.
const FLAT_WALL_RADII = 0.68;
const ROUND_WALL_RADII = 1.4;
const MEMBRANE_CORNER_RADII = 0.3;

/** A tapered capsule between two centerline points. */
export function createCapsule(start, end) {
  const [x, y, z] = start.position;
  const [dx, dy, dz] = end.position.map((value, axis) => value - start.position[axis]);
  return {
    x,
    y,
    z,
    dx,
    dy,
    dz,
    inverseSquaredLength: 1 / (dx * dx + dy * dy + dz * dz),
    radiusMm: start.radiusMm,
    radiusChangeMm: end.radiusMm - start.radiusMm,
    hasMembrane: start.membraneWeight > 0 || end.membraneWeight > 0,
    start,
    end,
  };
}

/** The result of the last `measureCapsule` or `measureTube` call, valid until the next. */
export const lastCapsuleQuery = { fraction: 0, radiusMm: 0 };

function flattenMembrane(distanceMm, { start, end }, offsetX, offsetY, offsetZ) {
  const { fraction, radiusMm } = lastCapsuleQuery;
  const rest = 1 - fraction;
  const anteriorMm =
    offsetX * (start.up[0] * rest + end.up[0] * fraction) +
    offsetY * (start.up[1] * rest + end.up[1] * fraction) +
    offsetZ * (start.up[2] * rest + end.up[2] * fraction);
  const weight = start.membraneWeight * rest + end.membraneWeight * fraction;
  const wallRadii = ROUND_WALL_RADII + (FLAT_WALL_RADII - ROUND_WALL_RADII) * weight;
  return smoothMin(distanceMm, wallRadii * radiusMm + anteriorMm, MEMBRANE_CORNER_RADII * radiusMm);
}

export function measureCapsule(capsule, x, y, z) {
  const { dx, dy, dz } = capsule;
  let offsetX = x - capsule.x;
  let offsetY = y - capsule.y;
  let offsetZ = z - capsule.z;
  let fraction = (offsetX * dx + offsetY * dy + offsetZ * dz) * capsule.inverseSquaredLength;
  if (fraction < 0) fraction = 0;
  else if (fraction > 1) fraction = 1;
  offsetX -= dx * fraction;
  offsetY -= dy * fraction;
  offsetZ -= dz * fraction;
  const radiusMm = capsule.radiusMm + capsule.radiusChangeMm * fraction;
  lastCapsuleQuery.fraction = fraction;
  lastCapsuleQuery.radiusMm = radiusMm;
  const distanceMm =
    radiusMm - Math.sqrt(offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ);
  return capsule.hasMembrane
    ? flattenMembrane(distanceMm, capsule, offsetX, offsetY, offsetZ)
    : distanceMm;
}

export function measureTube({ capsules }, x, y, z) {
  let bestMm = -Infinity;
  let bestFraction = 0;
  let bestRadiusMm = 0;
  for (let index = 0; index < capsules.length; index += 1) {
    const distanceMm = measureCapsule(capsules[index], x, y, z);
    if (distanceMm > bestMm) {
      bestMm = distanceMm;
      bestFraction = lastCapsuleQuery.fraction;
      bestRadiusMm = lastCapsuleQuery.radiusMm;
    }
  }
  lastCapsuleQuery.fraction = bestFraction;
  lastCapsuleQuery.radiusMm = bestRadiusMm;
  return bestMm;
}

/** One capsule whose distance is an upper bound of the distance of the tube through `points`. */
export function createBoundingCapsule(points) {
  const createChord = (radiusMm) =>
    createCapsule(
      { position: points[0].position, radiusMm },
      { position: points[points.length - 1].position, radiusMm },
    );
  const chord = createChord(0);
  return createChord(
    Math.max(...points.map((point) => point.radiusMm - measureCapsule(chord, ...point.position))),
  );
}
