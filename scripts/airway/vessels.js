import { drawBetween } from '../../utils/random';

const STEP_PX = 0.6;
const MIN_WIDTH_PX = 0.3;
// Each layer is [tree count, starting width in px, opacity, blur in px]. Deep vessels are soft.
const LAYERS = [
  [16, 3, 0.26, 3],
  [26, 1.6, 0.9, 0.5],
  [300, 0.85, 0.6, 0.45],
  [1500, 0.45, 0.42, 0.45],
];

/** Draws tileable branching vessels as tapering random walks. Returns opacity per pixel. */
export function drawVessels(random, size) {
  const opacities = new Float32Array(size * size);
  const wrap = (index) => ((index % size) + size) % size;

  function stampPoint(x, y, widthPx, opacity, blurPx) {
    const sigma = Math.hypot(0.6 * widthPx, blurPx);
    const peak = opacity * Math.min(1, 0.25 + 0.6 * widthPx);
    for (let row = Math.floor(y - 3 * sigma); row <= y + 3 * sigma; row += 1) {
      for (let column = Math.floor(x - 3 * sigma); column <= x + 3 * sigma; column += 1) {
        const index = wrap(row) * size + wrap(column);
        const value = peak * Math.exp(-((column - x) ** 2 + (row - y) ** 2) / (2 * sigma * sigma));
        opacities[index] = Math.max(opacities[index], value);
      }
    }
  }

  function drawBranch(start, opacity, blurPx, fadeInPx) {
    let { x, y, widthPx } = start;
    let deviation = 0;
    let curvature = 0;
    for (let lengthPx = 0; widthPx > MIN_WIDTH_PX; lengthPx += STEP_PX) {
      // The deviation is pulled back to zero, so a vessel meanders but never closes a loop.
      curvature = 0.86 * curvature + drawBetween(random, -0.045, 0.045) - 0.004 * deviation;
      deviation += curvature;
      const heading = start.heading + deviation;
      x += STEP_PX * Math.cos(heading);
      y += STEP_PX * Math.sin(heading);
      widthPx -= 0.0042;
      stampPoint(x, y, widthPx, opacity * Math.min(1, (lengthPx + 1) / fadeInPx), blurPx);
      if (random() < 0.021) {
        const turn = drawBetween(random, 0.5, 1.15) * (random() < 0.5 ? -1 : 1);
        const branch = {
          x,
          y,
          heading: heading + turn,
          widthPx: widthPx * drawBetween(random, 0.45, 0.75),
        };
        drawBranch(branch, opacity * Math.min(1, (lengthPx + 1) / fadeInPx), blurPx, 1);
        widthPx *= 0.93;
      }
    }
  }

  for (const [treeCount, widthPx, opacity, blurPx] of LAYERS) {
    for (let index = 0; index < treeCount; index += 1) {
      const start = {
        x: random() * size,
        y: random() * size,
        heading: random() * 2 * Math.PI,
        widthPx,
      };
      drawBranch(start, opacity, blurPx, 12);
    }
  }
  return opacities;
}
