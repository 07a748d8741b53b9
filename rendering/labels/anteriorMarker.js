import { MASK_DIAGONAL_LIMIT } from '../../simulation/lens';
import { projectDirection } from './outline';

const ANTERIOR = [0, 1, 0];
/** With the view axis nearer to anterior or posterior than this sine, no bearing is meaningful. */
const MIN_BEARING_SINE = 0.25;
const EDGE_MARGIN_PT = 2;

/**
 * Returns the box of a marker of `size` against the edge of the mask on the anterior side, with
 * `angleRad` (clockwise from the +x axis), or null while the scope looks along that axis.
 */
export function placeAnteriorMarker(camera, { width, height }, halfSize) {
  const { x, y } = projectDirection(camera, ANTERIOR);
  if (Math.hypot(x, y) < MIN_BEARING_SINE) return null;
  const extentX = width / 2 + EDGE_MARGIN_PT;
  const extentY = height / 2 + EDGE_MARGIN_PT;
  const scale = Math.min(
    (halfSize - extentX) / Math.abs(x),
    (halfSize - extentY) / Math.abs(y),
    (MASK_DIAGONAL_LIMIT * halfSize - extentX - extentY) / (Math.abs(x) + Math.abs(y)),
  );
  return { x: x * scale, y: y * scale, width, height, angleRad: Math.atan2(y, x) };
}
