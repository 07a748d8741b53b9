import { projectPoint } from '../../simulation/lens';
import { computeEllipseAxes, projectOutline } from './outline';

/** By generation: an opening is labelled within this many of its radii, where it is lit. */
const MAX_DISTANCE_RADII = { 1: 11, 2: 8.5 };
/** A second-generation opening is labelled only if it is this round, and this wide for its label. */
const SECOND_GENERATION_LIMITS = { minRoundness: 0.6, minWidthPerLabelWidth: 1 };
/** These limits are relaxed by this factor for a label on screen, so that it does not flicker. */
const HYSTERESIS = 1.12;
/** A ring is drawn while its centre is within this image radius; the image edge is at 1. */
const MAX_RING_OFFSET = 1.5;

function isWithinRange({ target, hasRing }, { x, y, distanceMm, isInView }, tolerance) {
  if (hasRing) return Math.hypot(x, y) <= MAX_RING_OFFSET;
  if (target.kind !== 'opening') return isInView;
  const maxDistanceMm = MAX_DISTANCE_RADII[target.generation] * target.radiusMm * tolerance;
  return isInView && distanceMm <= maxDistanceMm;
}

function isLargeAndRound(outline, labelSize, tolerance) {
  const { majorRadius, minorRadius } = computeEllipseAxes(outline);
  return (
    minorRadius * tolerance >= SECOND_GENERATION_LIMITS.minRoundness * majorRadius &&
    2 * minorRadius * tolerance >= SECOND_GENERATION_LIMITS.minWidthPerLabelWidth * labelSize.width
  );
}

/**
 * Returns `{ item, outline, isInView }` if `item` can be seen from `camera`, else null. `isShown`
 * tells whether its label is on screen. The line of sight costs most, so it is checked last.
 */
export function findSighting(item, isShown, { camera, halfSize, sightCache }) {
  const { target, size } = item;
  const tolerance = isShown ? HYSTERESIS : 1;
  const projection = projectPoint(camera, target.center);
  if (!isWithinRange(item, projection, tolerance)) return null;
  const outline = projectOutline(camera, target, projection, halfSize);
  if (!outline) return null;
  if (target.generation === 2 && !isLargeAndRound(outline, size, tolerance)) return null;
  if (!sightCache.isInSight(target, projection.distanceMm)) return null;
  return { item, outline, isInView: projection.isInView };
}

/** Scales the outline of `sighting` about its dark lumen, which leaves out part of its funnel. */
export function shrinkSighting(sighting, scale, { camera, halfSize }) {
  if (scale === 1) return sighting;
  const { x, y, xx, xy, yy } = sighting.outline;
  const lumen = projectPoint(camera, sighting.item.target.lumenPoint);
  const outline = {
    x: x * scale + lumen.x * halfSize * (1 - scale),
    y: y * scale + lumen.y * halfSize * (1 - scale),
    xx: xx * scale * scale,
    xy: xy * scale * scale,
    yy: yy * scale * scale,
  };
  return { ...sighting, outline };
}
