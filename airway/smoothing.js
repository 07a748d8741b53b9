/** The larger of `first` and `second`, rounded off where they differ by less than `blend`. */
export function smoothMax(first, second, blend) {
  const overlap = blend - Math.abs(first - second);
  const larger = first > second ? first : second;
  return overlap > 0 ? larger + (overlap * overlap) / (4 * blend) : larger;
}

export function smoothMin(first, second, blend) {
  return -smoothMax(-first, -second, blend);
}
