export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function lerp(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** GLSL `smoothstep`: 0 at `edge0`, 1 at `edge1`, with zero slope at both. */
export function smoothstep(edge0, edge1, value) {
  const fraction = clamp((value - edge0) / (edge1 - edge0), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians) {
  return (radians * 180) / Math.PI;
}

/** Wraps an angle into (-180, 180]. */
export function wrapDegrees(degrees) {
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}
