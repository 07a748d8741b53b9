import { getLobarNodes, getSegments } from '../airway/tree';
import { createRandom, drawBetween, drawItem } from '../utils/random';

/** Where the lesion's centre lies past the entrance, relative to the diameter of its bronchus. */
const DEPTH_RANGES = { basic: [0.55, 0.8], standard: [0.75, 1.15] };

export const DIFFICULTIES = Object.keys(DEPTH_RANGES);

/** Draws the lesion's site from `seed`. The same seed and difficulty give the same case. */
export function createCaseSpec(seed, difficulty) {
  const random = createRandom(seed);
  const node = drawItem(random, difficulty === 'basic' ? getLobarNodes() : getSegments());
  const depthMm = node.diameterMm * drawBetween(random, ...DEPTH_RANGES[difficulty]);
  return {
    seed,
    difficulty,
    lesionNodeId: node.id,
    lesionDepthCm: Math.round(depthMm * 10) / 100,
    lesionOffsetDeg: Math.floor(drawBetween(random, 0, 360)),
  };
}
