// A box is { x, y, width, height } with (x, y) at its centre, in points from the view's centre.
import { MASK_DIAGONAL_LIMIT } from '../../simulation/lens';
import { clamp } from '../../utils/math';
import { computeExtent } from './outline';

export function isBoxInsideMask({ x, y, width, height }, halfSize, margin) {
  const extentX = Math.abs(x) + width / 2 + margin;
  const extentY = Math.abs(y) + height / 2 + margin;
  return (
    extentX <= halfSize &&
    extentY <= halfSize &&
    extentX + extentY <= MASK_DIAGONAL_LIMIT * halfSize + margin
  );
}

export function doBoxesOverlap(first, second, margin) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + margin &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + margin
  );
}

/** Returns how far `box` extends from its centre along the unit direction (`dx`, `dy`). */
export function computeBoxExtent({ width, height }, dx, dy) {
  return (Math.abs(dx) * width + Math.abs(dy) * height) / 2;
}

/** A separating-axis test on three axes. It may report an overlap for a near miss, never the reverse. */
export function doesBoxOverlapOutline(box, outline) {
  const offsetX = box.x - outline.x;
  const offsetY = box.y - outline.y;
  const halfWidth = box.width / 2;
  const halfHeight = box.height / 2;
  if (Math.abs(offsetX) - halfWidth >= Math.sqrt(outline.xx)) return false;
  if (Math.abs(offsetY) - halfHeight >= Math.sqrt(outline.yy)) return false;

  // The third axis is the ellipse's normal toward the nearest point of the box.
  const nearestX = offsetX - clamp(offsetX, -halfWidth, halfWidth);
  const nearestY = offsetY - clamp(offsetY, -halfHeight, halfHeight);
  const axisX = outline.yy * nearestX - outline.xy * nearestY;
  const axisY = outline.xx * nearestY - outline.xy * nearestX;
  const separation = offsetX * axisX + offsetY * axisY - computeBoxExtent(box, axisX, axisY);
  return separation <= computeExtent(outline, axisX, axisY);
}
