// The objective is a stereographic wide-angle lens: a ray at angle θ from the axis lands at image
// radius tan(θ / 2) / LENS_SCALE. Image coordinates span [-1, 1], x to the right and y down.
import { quat, vec3 } from 'gl-matrix';

import { toRadians } from '../utils/math';

/** Between opposite corners of the octagon, as bronchoscope makers state it. */
export const FIELD_OF_VIEW_DEG = 120;

/** The fraction of the side that the mask cuts from each corner. */
export const MASK_CORNER_CUT = 0.17;

/** The largest |x| + |y| inside the mask. */
export const MASK_DIAGONAL_LIMIT = 2 - 2 * MASK_CORNER_CUT;

export const MASK_CORNER_RADIUS = Math.hypot(1, MASK_DIAGONAL_LIMIT - 1);

export const LENS_SCALE = Math.tan(toRadians(FIELD_OF_VIEW_DEG / 4)) / MASK_CORNER_RADIUS;

const MIN_DIVISOR_MM = 1e-6;
const inverseOrientation = [0, 0, 0, 1];
const local = [0, 0, 0];

export function isInsideMask(x, y) {
  return Math.abs(x) <= 1 && Math.abs(y) <= 1 && Math.abs(x) + Math.abs(y) <= MASK_DIAGONAL_LIMIT;
}

/** Where `point` appears. Points out of view, even behind the tip, keep their true bearing. */
export function projectPoint(camera, point) {
  vec3.subtract(local, point, camera.position);
  vec3.transformQuat(local, local, quat.conjugate(inverseOrientation, camera.orientation));
  const distanceMm = vec3.length(local);
  const scale = 1 / (LENS_SCALE * Math.max(distanceMm - local[2], MIN_DIVISOR_MM));
  const x = local[0] * scale;
  const y = -local[1] * scale;
  return { x, y, distanceMm, isInView: local[2] < 0 && isInsideMask(x, y) };
}

/** The unit direction, in airway coordinates, of the ray through image point (`x`, `y`). */
export function unprojectPoint(camera, x, y) {
  const planeX = x * LENS_SCALE;
  const planeY = -y * LENS_SCALE;
  const direction = [2 * planeX, 2 * planeY, planeX * planeX + planeY * planeY - 1];
  return vec3.transformQuat(direction, vec3.normalize(direction, direction), camera.orientation);
}
