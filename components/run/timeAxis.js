/** Half the width of an event mark. A time axis is inset by this much, so that no mark is clipped. */
export const MARK_RADIUS = 4;

/** Returns the x of `timeMs` on a time axis that is `width` wide. */
export function getTimeX(timeMs, durationMs, width) {
  return MARK_RADIUS + ((width - 2 * MARK_RADIUS) * timeMs) / Math.max(durationMs, 1);
}

/** The inverse of `getTimeX`. */
export function getTimeAtX(x, durationMs, width) {
  return (durationMs * (x - MARK_RADIUS)) / (width - 2 * MARK_RADIUS);
}
