import { measureLumen } from '../../airway/lumen';
import { getNodes } from '../../airway/tree';
import { measureTube } from '../../airway/tubeDistance';
import { addSubsegments } from './subsegments';

const BLOCK_SIZE_MM = 3;
// Tubes farther than this from the deepest one cannot affect any point of a block.
const BLOCK_MARGIN_MM = 9;

/** Packs integer grid coordinates in [-2048, 2047] into one map key. */
export const getGridKey = (x, y, z) => ((x + 2048) * 4096 + (y + 2048)) * 4096 + (z + 2048);

/** The distance field of the whole airway, subsegments included, valid at any point. */
export function createWholeField() {
  const tubes = addSubsegments(
    getNodes()
      .filter(({ level }) => level !== 'upper')
      .map(({ tube }) => tube),
  );
  const tubesByBlock = new Map();

  function findTubes(point) {
    const block = point.map((coordinate) => Math.round(coordinate / BLOCK_SIZE_MM));
    const key = getGridKey(block[0], block[1], block[2]);
    if (!tubesByBlock.has(key)) {
      const [x, y, z] = block.map((index) => index * BLOCK_SIZE_MM);
      const measured = tubes
        .map((tube) => ({ tube, distanceMm: measureTube(tube, x, y, z) }))
        .sort((first, second) => second.distanceMm - first.distanceMm);
      const nearby = measured.filter(
        ({ distanceMm }) => distanceMm > measured[0].distanceMm - BLOCK_MARGIN_MM,
      );
      tubesByBlock.set(
        key,
        nearby.map(({ tube }) => tube),
      );
    }
    return tubesByBlock.get(key);
  }

  return { findTubes, measure: (point) => measureLumen(point, findTubes(point), true) };
}
