import { DETAIL_SIZE_PX } from '../../rendering/shaders/tissue';
import { smoothstep } from '../../utils/math';
import { createRandom } from '../../utils/random';
import { encodeArray } from './encodeArray';
import { createFractalNoise, createNoise } from './noise';
import { drawVessels } from './vessels';

const RELIEF_SIZE_PX = 256;
const RINGS_PER_TILE = 8;
const FOLDS_PER_TURN = 34;
const SEED = 3;

/** Fills a square RGBA texture from `getChannels(u, v, pixelIndex)`, whose values are in [0, 1]. */
function createTexture(size, getChannels) {
  const pixels = new Uint8ClampedArray(4 * size * size);
  for (let index = 0; index < size * size; index += 1) {
    const channels = getChannels((index % size) / size, Math.floor(index / size) / size, index);
    pixels.set(
      channels.map((value) => 255 * value),
      4 * index,
    );
  }
  return { size, pixels: encodeArray(pixels) };
}

/** r: vessels, g: blotches, b and a: the two slopes of the wet film. */
function createDetailTexture(random) {
  const vessels = drawVessels(random, DETAIL_SIZE_PX);
  const sampleBlotches = createFractalNoise(random, [
    [3, 0.15],
    [7, 0.16],
    [16, 0.12],
    [40, 0.1],
    [110, 0.09],
  ]);
  const slopeSamplers = [0, 1].map(() =>
    createFractalNoise(random, [
      [9, 0.17],
      [22, 0.2],
      [52, 0.15],
      [120, 0.08],
    ]),
  );
  return createTexture(DETAIL_SIZE_PX, (u, v, index) => [
    vessels[index],
    0.5 + sampleBlotches(u, v),
    ...slopeSamplers.map((sampleSlope) => 0.5 + sampleSlope(u, v)),
  ]);
}

/** u runs round the lumen and v along it. r, g: cartilage height and slope; b, a: the same of folds. */
function createReliefTexture(random) {
  const sampleRingShift = createNoise(random, 3, 6);
  const sampleRingWidth = createNoise(random, 4, RINGS_PER_TILE);
  const sampleRingDepth = createNoise(random, 5, RINGS_PER_TILE);
  const sampleFoldShift = createNoise(random, 13, 4);
  const sampleFoldDepth = createNoise(random, 30, 3);

  function getRingHeight(u, v) {
    const wave = Math.cos(2 * Math.PI * (v * RINGS_PER_TILE + 0.15 * sampleRingShift(u, v)));
    const groove = smoothstep(0.85 + 0.5 * sampleRingWidth(u, v), -1.35, wave);
    return 1 - groove * (0.76 + 0.42 * sampleRingDepth(u, v));
  }

  function getFoldHeight(u, v) {
    const wave = Math.cos(2 * Math.PI * (u * FOLDS_PER_TURN + 0.62 * sampleFoldShift(u, v)));
    return 0.5 + wave * (0.3 + 0.24 * sampleFoldDepth(u, v));
  }

  const step = 0.5 / RELIEF_SIZE_PX;
  return createTexture(RELIEF_SIZE_PX, (u, v) => [
    getRingHeight(u, v),
    0.5 + 3.2 * (getRingHeight(u, v + step) - getRingHeight(u, v - step)),
    getFoldHeight(u, v),
    0.5 + 1.0 * (getFoldHeight(u + step, v) - getFoldHeight(u - step, v)),
  ]);
}

/** Builds the contents of assets/generated/mucosaTextures.json. */
export function generateTextures() {
  const random = createRandom(SEED);
  return { detail: createDetailTexture(random), relief: createReliefTexture(random) };
}
