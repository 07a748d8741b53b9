import { quat, vec3 } from 'gl-matrix';

import { computeWallDistance } from '../../airway/distanceField';
import { getNodes } from '../../airway/tree';
import { getCamera } from '../../simulation/scope';
import { createTour, stepTour } from '../../simulation/tour';
import { createViewpointScope } from '../../simulation/viewpoint';
import { toDegrees } from '../../utils/math';

const FRAME_MS = 20;
const TIMEOUT_MS = 25000;
const NODE_IDS = getNodes().map(({ id }) => id);
const BRONCHUS_IDS = getNodes()
  .filter(({ side }) => side !== 'C')
  .map(({ id }) => id);

/** Plays `tour` to its end, and returns the camera of every frame. */
function playTour(tour) {
  const cameras = [getCamera(tour.scope)];
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS && !tour.isDone; elapsedMs += FRAME_MS) {
    stepTour(tour, FRAME_MS);
    cameras.push(getCamera(tour.scope));
  }
  expect(tour.isDone).toBe(true);
  return cameras;
}

function measureLargestChange(cameras, measureChange) {
  return Math.max(
    ...cameras.slice(1).map((camera, index) => measureChange(cameras[index], camera)),
  );
}

test('a tour of a bronchus starts at the carina', () => {
  expect(createTour('L_B6').scope.nodeId).toBe('CARINA');
});

test.each(NODE_IDS)('the tour of %s ends at its viewpoint', (nodeId) => {
  const tour = createTour(nodeId, { operatorPosition: 'facing' });
  playTour(tour);
  expect(tour.scope).toEqual(createViewpointScope(nodeId, { operatorPosition: 'facing' }));
});

test.each(BRONCHUS_IDS)('a tour enters %s without nearing the wall', (targetNodeId) => {
  const tour = createTour(targetNodeId, { shouldEnter: true });
  const clearancesMm = playTour(tour).map(({ position, nodeId }) =>
    computeWallDistance(position, nodeId),
  );
  expect(tour.scope.nodeId).toBe(targetNodeId);
  expect(Math.min(...clearancesMm)).toBeGreaterThan(1);
});

test.each(['R_B3', 'R_B10', 'L_B5'])('the tour of %s has no jump', (nodeId) => {
  const cameras = playTour(createTour(nodeId, { shouldEnter: true }));
  const measureMove = (first, second) => vec3.distance(first.position, second.position);
  const measureTurn = (first, second) =>
    toDegrees(
      2 * Math.acos(Math.min(Math.abs(quat.dot(first.orientation, second.orientation)), 1)),
    );
  expect(measureLargestChange(cameras, measureMove)).toBeLessThan(0.3);
  expect(measureLargestChange(cameras, measureTurn)).toBeLessThan(4);
});
