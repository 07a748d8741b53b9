// Two generations below each segmental bronchus. The scope cannot enter them; they exist so that
// no bronchus ends in a visible cap.
import { quat, vec3 } from 'gl-matrix';

import { getSegments } from '../../airway/tree';
import { createTube } from '../../airway/tube';
import { measureTube } from '../../airway/tubeDistance';
import { toRadians } from '../../utils/math';
import { createRandom, drawBetween } from '../../utils/random';

const THREE_WAY_SEGMENT_IDS = ['R_B6', 'L_B6', 'R_B10', 'L_B10', 'L_B1_2', 'L_B3'];
const GENERATION_LENGTHS_MM = [10, 7.5];
const CANDIDATE_COUNT = 24;
const SUFFICIENT_GAP_MM = 1.5;
const SEED = 11;

function createDivision(parent, childCount, lengthMm, random) {
  const { tangent, up } = parent.fork;
  const azimuth = random() * 2 * Math.PI;
  return Array.from({ length: childCount }, (_, index) => {
    const turn = quat.setAxisAngle([], tangent, azimuth + (2 * Math.PI * index) / childCount);
    const side = vec3.transformQuat([], up, turn);
    const angle = toRadians(drawBetween(random, 20, 36) + (childCount - 2) * 8);
    const direction = vec3.scaleAndAdd([], tangent, side, Math.tan(angle));
    return createTube(parent, {
      direction: vec3.normalize(direction, direction),
      lengthMm: lengthMm * drawBetween(random, 0.9, 1.15),
      radiusMm: parent.radiusMm * drawBetween(random, 0.64, 0.78),
      membraneWeight: 0,
      isBranch: true,
    });
  });
}

function measureGap(children, otherTubes) {
  const gaps = children.flatMap(({ points }) =>
    points
      .slice(3)
      .flatMap(({ position, radiusMm }) =>
        otherTubes.map((other) => -measureTube(other, ...position) - radiusMm),
      ),
  );
  return Math.min(SUFFICIENT_GAP_MM, ...gaps);
}

/** Divides `parent` in the orientation that keeps its children clearest of `tubes`. */
function divideTube(parent, childCount, generation, tubes, random) {
  const otherTubes = tubes.filter((tube) => tube !== parent);
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () => {
    const children = createDivision(parent, childCount, GENERATION_LENGTHS_MM[generation], random);
    return { children, gapMm: measureGap(children, otherTubes) };
  });
  const best = candidates.reduce((first, second) => (second.gapMm > first.gapMm ? second : first));
  if (best.gapMm < 0.4) {
    throw new Error(
      `Subsegments of ${parent.node.id} clear other airways by ${best.gapMm} mm only`,
    );
  }
  return best.children.map((tube) =>
    Object.assign(tube, { node: parent.node, subsegment: parent.subsegment ?? tube }),
  );
}

/** Returns `airwayTubes` with the subsegmental tubes, each linked to its `node` and `subsegment`. */
export function addSubsegments(airwayTubes) {
  const random = createRandom(SEED);
  const tubes = [...airwayTubes];
  for (const { id, tube } of getSegments()) {
    tubes.push(...divideTube(tube, THREE_WAY_SEGMENT_IDS.includes(id) ? 3 : 2, 0, tubes, random));
  }
  for (const tube of tubes.slice(airwayTubes.length)) {
    tubes.push(...divideTube(tube, 2, 1, tubes, random));
  }
  return tubes;
}
