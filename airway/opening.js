import { vec3 } from 'gl-matrix';

import { GLOTTIS } from './larynx';
import { sampleTube } from './tube';
import { measureTube } from './tubeDistance';

const RIM_POINT_COUNT = 12;
const BISECTION_STEP_COUNT = 7;

function createCrossSection(tube, depthMm, getRimOffset) {
  const { position, tangent, up, radiusMm } = sampleTube(tube, depthMm);
  const right = vec3.cross([], tangent, up);
  const rim = Array.from({ length: RIM_POINT_COUNT }, (_, index) => {
    const [rightMm, upMm] = getRimOffset((2 * Math.PI * index) / RIM_POINT_COUNT, radiusMm);
    return vec3.scaleAndAdd([], vec3.scaleAndAdd([], position, right, rightMm), up, upMm);
  });
  return { center: position, axis: tangent, radiusMm, rim };
}

const getCircleOffset = (angle, radiusMm) => [
  radiusMm * Math.sin(angle),
  radiusMm * Math.cos(angle),
];

function getGlottisOffset(angle) {
  const along = (1 - Math.cos(angle)) / 2;
  const halfWidthMm = 1.5 * GLOTTIS.halfWidthMm * along ** 0.7 * Math.sin(angle) * 0.8;
  return [halfWidthMm, GLOTTIS.apexMm + (GLOTTIS.baseMm - GLOTTIS.apexMm) * along];
}

/** The cross-section of `node` at its entrance. */
export function createOpening({ level, tube, entranceDepthMm }) {
  if (level !== 'trachea') return createCrossSection(tube, entranceDepthMm, getCircleOffset);
  const opening = createCrossSection(tube, entranceDepthMm, getGlottisOffset);
  return { ...opening, radiusMm: GLOTTIS.halfWidthMm };
}

/** The depth of the first cross-section of `tube` that is past the spur shared with `siblingTubes`. */
export function findEntranceDepth(tube, siblingTubes) {
  let openDepthMm = tube.points[0].depthMm;
  let dividedDepthMm = tube.points[tube.points.length - 1].depthMm;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const depthMm = (openDepthMm + dividedDepthMm) / 2;
    const isDivided = createCrossSection(tube, depthMm, getCircleOffset).rim.every(([x, y, z]) =>
      siblingTubes.every((sibling) => measureTube(sibling, x, y, z) < 0),
    );
    if (isDivided) dividedDepthMm = depthMm;
    else openDepthMm = depthMm;
  }
  return dividedDepthMm;
}
