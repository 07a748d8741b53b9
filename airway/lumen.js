// The lumen as one signed distance, positive inside. The run-time queries pass the tubes next to
// the tip, and the mesh generator passes all of them.
import { vec3 } from 'gl-matrix';

import { measureUpperAirway } from './larynx';
import { toLarynxPoint } from './larynxFrame';
import { smoothMax } from './smoothing';
import { lastCapsuleQuery, measureCapsule, measureTube } from './tubeDistance';

const BLEND_BASE_MM = 0.3;
const BLEND_PER_RADIUS = 0.11;
const MAX_BLEND_MM = 1.4;
const RELIEF_BASE_MM = 0.2;
const RELIEF_PER_RADIUS = 0.028;
const LARYNX_BLEND_MM = 2;
const LARYNX_RELIEF_MM = 0.2;
// The sculpted upper airway ends this far below the glottis.
const LARYNX_REACH_MM = 32;

/** The tube whose lumen is deepest at the point of the last `measureLumen` call. */
export const lastLumenQuery = { deepestTube: null };

/** Smooth noise in about [-1, 1] with wavelengths of 6 to 20 mm. */
function computeRelief(x, y, z) {
  return (
    0.6 * Math.sin(0.41 * x + 0.23 * y + 1.7 * Math.sin(0.19 * z + 0.27 * y)) +
    0.5 * Math.sin(0.83 * y - 0.37 * z + 1.3) * Math.sin(0.71 * x + 0.59 * z)
  );
}

function measureTubes(tubes, x, y, z, relief) {
  let firstMm = -Infinity;
  let secondMm = -Infinity;
  let firstRadiusMm = 0;
  let secondRadiusMm = 0;
  lastLumenQuery.deepestTube = null;
  for (let index = 0; index < tubes.length; index += 1) {
    const tube = tubes[index];
    if (measureCapsule(tube.bound, x, y, z) > firstMm - MAX_BLEND_MM) {
      const distanceMm = measureTube(tube, x, y, z);
      if (distanceMm > firstMm) {
        secondMm = firstMm;
        secondRadiusMm = firstRadiusMm;
        firstMm = distanceMm;
        firstRadiusMm = lastCapsuleQuery.radiusMm;
        lastLumenQuery.deepestTube = tube;
      } else if (distanceMm > secondMm) {
        secondMm = distanceMm;
        secondRadiusMm = lastCapsuleQuery.radiusMm;
      }
    }
  }
  const secondWeight = 0.5 * Math.max(0, 1 - (firstMm - secondMm) / MAX_BLEND_MM);
  const radiusMm = firstRadiusMm + (secondRadiusMm - firstRadiusMm) * secondWeight;
  const blendedMm = smoothMax(firstMm, secondMm, BLEND_BASE_MM + BLEND_PER_RADIUS * radiusMm);
  return blendedMm + relief * (RELIEF_BASE_MM + RELIEF_PER_RADIUS * radiusMm);
}

/** Distance from `point` to the wall formed by `tubes` and, if `hasLarynx`, the upper airway. */
export function measureLumen(point, tubes, hasLarynx) {
  const relief = computeRelief(point[0], point[1], point[2]);
  const tubesMm = measureTubes(tubes, point[0], point[1], point[2], relief);
  if (!hasLarynx) return tubesMm;
  const local = toLarynxPoint(point);
  if (local[2] > LARYNX_REACH_MM) return tubesMm;
  const upperMm = measureUpperAirway(local[0], local[1], local[2]) + relief * LARYNX_RELIEF_MM;
  return smoothMax(tubesMm, upperMm, LARYNX_BLEND_MM);
}

/** The unit gradient of the distance function `measure` at `point`, from four samples. */
export function computeGradient(measure, [x, y, z], stepMm) {
  const first = measure([x + stepMm, y - stepMm, z - stepMm]);
  const second = measure([x - stepMm, y - stepMm, z + stepMm]);
  const third = measure([x - stepMm, y + stepMm, z - stepMm]);
  const fourth = measure([x + stepMm, y + stepMm, z + stepMm]);
  const gradient = [
    first - second - third + fourth,
    third + fourth - first - second,
    second + fourth - first - third,
  ];
  return vec3.normalize(gradient, gradient);
}
