import { lerp, smoothstep } from '../../utils/math';

/** Gradient noise in about [-1, 1] that tiles over the unit square with the given cell counts. */
export function createNoise(random, columnCount, rowCount = columnCount) {
  const angles = Array.from({ length: columnCount * rowCount }, () => random() * 2 * Math.PI);
  const wrap = (index, count) => ((index % count) + count) % count;

  function sampleCorner(column, row, x, y) {
    const angle = angles[wrap(row, rowCount) * columnCount + wrap(column, columnCount)];
    return Math.cos(angle) * (x - column) + Math.sin(angle) * (y - row);
  }

  return function sampleNoise(u, v) {
    const x = u * columnCount;
    const y = v * rowCount;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const sampleRow = (index) =>
      lerp(
        sampleCorner(column, index, x, y),
        sampleCorner(column + 1, index, x, y),
        smoothstep(0, 1, x - column),
      );
    return 1.6 * lerp(sampleRow(row), sampleRow(row + 1), smoothstep(0, 1, y - row));
  };
}

/** A sum of noise octaves, given as [cellCount, amplitude] pairs. */
export function createFractalNoise(random, octaves) {
  const layers = octaves.map(([cellCount, amplitude]) => [
    createNoise(random, cellCount),
    amplitude,
  ]);
  return (u, v) =>
    layers.reduce((sum, [sampleNoise, amplitude]) => sum + amplitude * sampleNoise(u, v), 0);
}
