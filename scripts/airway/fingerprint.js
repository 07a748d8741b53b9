import { createHash } from 'node:crypto';

import { sampleRoute } from '../../airway/centerline';
import { computeWallDistance } from '../../airway/distanceField';
import { getNodes } from '../../airway/tree';

const SAMPLE_OFFSET = [1.1, 0.7, -0.9];

/** A hash of the loaded model's geometry. It changes with airway.json and with the field's shape. */
export function computeAirwayFingerprint() {
  const hash = createHash('sha256');
  for (const { id, startDepthMm, endDepthMm } of getNodes()) {
    for (let depthMm = startDepthMm; depthMm < endDepthMm; depthMm += 1) {
      const point = sampleRoute(id, depthMm).position.map(
        (value, axis) => value + SAMPLE_OFFSET[axis],
      );
      const values = [...point, computeWallDistance(point, id)];
      hash.update(values.map((value) => value.toFixed(3)).join());
    }
  }
  return hash.digest('hex');
}
