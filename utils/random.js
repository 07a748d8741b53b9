/** Returns a deterministic generator (mulberry32) of numbers in [0, 1) for an integer `seed`. */
export function createRandom(seed) {
  let state = seed >>> 0;
  return function generateNumber() {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function drawBetween(random, minimum, maximum) {
  return minimum + random() * (maximum - minimum);
}

export function drawItem(random, items) {
  return items[Math.floor(random() * items.length)];
}

/** Returns a shuffled copy of `items` (Fisher-Yates). */
export function shuffleItems(random, items) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
