// Screen geometry is in points from the centre of the view, x to the right and y down.
// An outline is an ellipse: its centre (x, y) and its shape matrix [[xx, xy], [xy, yy]], whose
// eigenvalues are the squared semi-axes.
import { quat, vec3 } from 'gl-matrix';

import { LENS_SCALE, projectPoint } from '../../simulation/lens';

const MIN_AREA_PT2 = 4;
const POINT_RADIUS_PT = 1;
const MAX_SPHERE_SINE = 0.8;

const inverseOrientation = [0, 0, 0, 1];
const localDirection = [0, 0, 0];

/** Returns how the airway `direction` lies in the image. Its length shrinks along the view axis. */
export function projectDirection(camera, direction) {
  quat.conjugate(inverseOrientation, camera.orientation);
  vec3.transformQuat(localDirection, direction, inverseOrientation);
  return { x: localDirection[0], y: -localDirection[1] };
}

/** Returns the ellipse with the area moments of the projected `rim`, or null if it faces away. */
function fitRim(camera, rim, halfSize) {
  let area = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  let { x: x0, y: y0 } = projectPoint(camera, rim[rim.length - 1]);
  for (let index = 0; index < rim.length; index += 1) {
    const { x: x1, y: y1 } = projectPoint(camera, rim[index]);
    const triangleArea = (x0 * y1 - x1 * y0) / 2;
    area += triangleArea;
    sumX += triangleArea * (x0 + x1);
    sumY += triangleArea * (y0 + y1);
    sumXX += triangleArea * (x0 * x0 + x0 * x1 + x1 * x1);
    sumXY += triangleArea * (x0 * y0 + (x0 * y1 + x1 * y0) / 2 + x1 * y1);
    sumYY += triangleArea * (y0 * y0 + y0 * y1 + y1 * y1);
    x0 = x1;
    y0 = y1;
  }
  if (area * halfSize * halfSize < MIN_AREA_PT2) return null;

  const x = sumX / (3 * area);
  const y = sumY / (3 * area);
  // A regular polygon inscribed in the unit circle has this variance along any axis.
  const polygonVariance = (2 + Math.cos((2 * Math.PI) / rim.length)) / 12;
  const scale = (halfSize * halfSize) / polygonVariance;
  return {
    x: x * halfSize,
    y: y * halfSize,
    xx: (sumXX / (6 * area) - x * x) * scale,
    xy: (sumXY / (6 * area) - x * y) * scale,
    yy: (sumYY / (6 * area) - y * y) * scale,
  };
}

/** The lens is conformal, so a sphere projects to a circle that grows toward the image's edge. */
function fitSphere({ x, y, distanceMm }, radiusMm, halfSize) {
  const angularRadius = Math.asin(Math.min(radiusMm / distanceMm, MAX_SPHERE_SINE));
  const magnification = (1 + LENS_SCALE * LENS_SCALE * (x * x + y * y)) / (2 * LENS_SCALE);
  const radius = Math.max(angularRadius * magnification * halfSize, POINT_RADIUS_PT);
  return { x: x * halfSize, y: y * halfSize, xx: radius * radius, xy: 0, yy: radius * radius };
}

/** Returns the outline of `target`, given `centerProjection` from `projectPoint`, or null. */
export function projectOutline(camera, target, centerProjection, halfSize) {
  return target.rim
    ? fitRim(camera, target.rim, halfSize)
    : fitSphere(centerProjection, target.radiusMm, halfSize);
}

/** Returns how far `outline` extends from its centre along the unit direction (`dx`, `dy`). */
export function computeExtent({ xx, xy, yy }, dx, dy) {
  return Math.sqrt(xx * dx * dx + 2 * xy * dx * dy + yy * dy * dy);
}

/** Returns the centre, semi-axes and rotation of `outline`. */
export function computeEllipseAxes({ x, y, xx, xy, yy }) {
  const mean = (xx + yy) / 2;
  const spread = Math.hypot((xx - yy) / 2, xy);
  return {
    x,
    y,
    majorRadius: Math.sqrt(mean + spread),
    minorRadius: Math.sqrt(Math.max(mean - spread, 0)),
    angleRad: Math.atan2(2 * xy, xx - yy) / 2,
  };
}
