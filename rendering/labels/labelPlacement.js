import { isInsideMask } from '../../simulation/lens';
import { clamp, toRadians } from '../../utils/math';
import { computeBoxExtent, doBoxesOverlap, doesBoxOverlapOutline, isBoxInsideMask } from './boxes';
import { computeExtent } from './outline';

/** From the rim to the label, along the leader. */
const RIM_GAP_PT = 7;
/** The least distance between a label and the tangent of its own opening. */
const MIN_RIM_CLEARANCE_PT = 3;
/** By kind of target: where the leader starts, from the centre (0) to the rim (1). */
const ANCHOR_FRACTIONS = { opening: 0.72, glottis: 0.2, landmark: 0, lesion: 1 };
/** How quickly the leader's attachment moves from the middle of a label's edge to its corner. */
const CORNER_GAIN = 2;
const MASK_MARGIN_PT = 2;
const LABEL_MARGIN_PT = 3;

const toAlternatingRadians = (anglesDeg) => [
  0,
  ...anglesDeg.flatMap((angleDeg) => [toRadians(angleDeg), toRadians(-angleDeg)]),
];
/** Turns tried for a label on screen: it slides along its rim, and never jumps across. */
export const SLIDE_TURNS_RAD = toAlternatingRadians([0.5, 1, 2, 3, 5, 7, 10, 14]);
/** Turns tried for a label that is about to appear. */
export const SEARCH_TURNS_RAD = toAlternatingRadians(
  Array.from({ length: 18 }, (_, index) => (index + 1) * 10),
);

/** Returns the box of the label just outside `outline` at `angleRad`, with the leader's anchor. */
function createPlacement({ item, outline }, angleRad) {
  const { width, height } = item.size;
  const dx = Math.cos(angleRad);
  const dy = Math.sin(angleRad);
  const extent = computeExtent(outline, dx, dy);
  const rimX = (outline.xx * dx + outline.xy * dy) / extent;
  const rimY = (outline.xy * dx + outline.yy * dy) / extent;
  const offsetX = (clamp(dx * CORNER_GAIN, -1, 1) * width) / 2;
  const offsetY = (clamp(dy * CORNER_GAIN, -1, 1) * height) / 2;
  const overhang = computeBoxExtent(item.size, dx, dy) - (offsetX * dx + offsetY * dy);
  const gap = Math.max(RIM_GAP_PT, overhang + MIN_RIM_CLEARANCE_PT);
  const anchorScale = ANCHOR_FRACTIONS[item.target.kind];
  const x = outline.x + rimX + dx * gap + offsetX;
  const y = outline.y + rimY + dy * gap + offsetY;
  const anchorX = outline.x + rimX * anchorScale;
  const anchorY = outline.y + rimY * anchorScale;
  // The leader aims at the nearest point of the label's midline, so that it ends beneath the label.
  const midlineReach = Math.max(width - height, 0) / 2;
  const leaderX = clamp(anchorX, x - midlineReach, x + midlineReach) - anchorX;
  const leaderRad = Math.atan2(y - anchorY, leaderX);
  const leaderLength = Math.hypot(leaderX, y - anchorY);
  return { x, y, width, height, angleRad, anchorX, anchorY, leaderRad, leaderLength };
}

/** Returns the bounding box of the part of a leader that its label does not cover. */
export function getLeaderBox({ x, y, width, height, anchorX, anchorY }) {
  const endX = clamp(anchorX, x - width / 2, x + width / 2);
  const endY = clamp(anchorY, y - height / 2, y + height / 2);
  return {
    x: (anchorX + endX) / 2,
    y: (anchorY + endY) / 2,
    width: Math.abs(anchorX - endX),
    height: Math.abs(anchorY - endY),
  };
}

const growBox = (box, minSize) => ({
  ...box,
  width: Math.max(box.width, minSize),
  height: Math.max(box.height, minSize),
});

/** Whether a touch target of `size` around `placement` is in the view and off those of `labels`. */
function isTouchTargetFree(placement, { size, labels }, halfSize) {
  const target = growBox(placement, size);
  return (
    Math.abs(target.x) + target.width / 2 <= halfSize &&
    Math.abs(target.y) + target.height / 2 <= halfSize &&
    !Object.values(labels).some((label) => doBoxesOverlap(target, growBox(label, size), 0))
  );
}

function isFree(placement, { halfSize, boxes, outlines, slack, touchTargets }) {
  if (touchTargets && !isTouchTargetFree(placement, touchTargets, halfSize)) return false;
  const box = {
    ...placement,
    width: placement.width + 2 * slack,
    height: placement.height + 2 * slack,
  };
  if (!isBoxInsideMask(box, halfSize, MASK_MARGIN_PT)) return false;
  const leader = getLeaderBox(placement);
  const overlapsBox = (other) =>
    doBoxesOverlap(box, other, LABEL_MARGIN_PT) || doBoxesOverlap(leader, other, LABEL_MARGIN_PT);
  return (
    isInsideMask(placement.anchorX / halfSize, placement.anchorY / halfSize) &&
    !boxes.some(overlapsBox) &&
    !outlines.some((outline) => doesBoxOverlapOutline(box, outline))
  );
}

/**
 * Returns the first free placement of the label of `sighting` (`{ item, outline }`), trying each of
 * `turnsRad` from `startAngleRad`, or null. `space` holds `halfSize`, the `boxes` and `outlines` to
 * avoid, and the `slack` in points that must stay free around the label.
 */
export function findPlacement(sighting, startAngleRad, turnsRad, space) {
  for (let index = 0; index < turnsRad.length; index += 1) {
    const placement = createPlacement(sighting, startAngleRad + turnsRad[index]);
    if (isFree(placement, space)) return placement;
  }
  return null;
}
