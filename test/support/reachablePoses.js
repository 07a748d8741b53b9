import { getNodes } from '../../airway/tree';
import { createScopeAt, getCamera, stepScope } from '../../simulation/scope';
import { createRandom, drawBetween, drawItem } from '../../utils/random';

const MIN_DEPTH_MM = 8;
const STEER_STEP_MS = 0;

function steerTo(scope, random, angulationDeg) {
  const input = {
    rotationDeltaDeg: drawBetween(random, -180, 180),
    angulationDeltaDeg: angulationDeg - scope.angulationDeg,
  };
  stepScope(scope, input, STEER_STEP_MS);
}

/** Seeded poses in every node, reached by steering and advancing, many into the wall. */
export function createReachablePoses(seed, poseCount) {
  const random = createRandom(seed);
  const nodes = getNodes();
  return Array.from({ length: poseCount }, (_, index) => {
    const { id, entranceDepthMm, forkDepthMm } = nodes[index % nodes.length];
    const scope = createScopeAt(
      id,
      Math.max(MIN_DEPTH_MM, drawBetween(random, entranceDepthMm, forkDepthMm)),
    );
    steerTo(scope, random, drawBetween(random, -100, 100));
    stepScope(scope, { motion: 'advance' }, drawBetween(random, 0, 1800));
    const angulationsDeg = [
      -180,
      180,
      scope.angulationDeg,
      drawBetween(random, -60, 60),
      drawBetween(random, -180, 180),
    ];
    steerTo(scope, random, drawItem(random, angulationsDeg));
    return { scope, camera: getCamera(scope), timeMs: drawBetween(random, 0, 60000) };
  });
}
