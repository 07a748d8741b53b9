import { computeWallDistance, hasLineOfSight } from '../../airway/distanceField';
import { getNode, getNodes, isOnRoute } from '../../airway/tree';
import { projectPoint } from '../../simulation/lens';
import { getCamera, stepScope } from '../../simulation/scope';
import { computeSteering } from '../../simulation/steeringAim';
import {
  createViewpointScope,
  getSteeringHint,
  getWorkingRollDeg,
} from '../../simulation/viewpoint';

const BRONCHUS_IDS = getNodes()
  .filter(({ side }) => side !== 'C')
  .map(({ id }) => id);

test.each(getNodes().map(({ id }) => id))('the viewpoint of %s is inside the lumen', (nodeId) => {
  const scope = createViewpointScope(nodeId);
  expect(computeWallDistance(scope.position, scope.nodeId)).toBeGreaterThan(1.5);
});

describe.each(BRONCHUS_IDS)('the viewpoint of %s', (nodeId) => {
  const { opening, parent } = getNode(nodeId);

  test('has a clear line of sight to the opening', () => {
    const scope = createViewpointScope(nodeId);
    expect(hasLineOfSight(scope.position, opening.center, scope.nodeId)).toBe(true);
  });

  test('is filled by the whole rims of the opening and its siblings', () => {
    const camera = getCamera(createViewpointScope(nodeId));
    const projections = parent.children
      .flatMap((child) => child.opening.rim)
      .map((point) => projectPoint(camera, point));
    expect(projections.every(({ isInView }) => isInView)).toBe(true);
    expect(Math.max(...projections.map(({ x, y }) => Math.hypot(x, y)))).toBeGreaterThan(0.5);
  });

  test.each(['head', 'facing'])('has a hint that aims at it from the %s', (operatorPosition) => {
    const scope = createViewpointScope(nodeId, { operatorPosition });
    stepScope(scope, getSteeringHint(nodeId, { operatorPosition }), 16);
    expect(computeSteering(scope, opening.center).errorDeg).toBeLessThan(8.1);
  });

  test('has a hint that leads in without contact or further steering', () => {
    const scope = createViewpointScope(nodeId);
    stepScope(scope, getSteeringHint(nodeId), 16);
    while (isOnRoute(scope.nodeId, parent.id) && !scope.isTouching) {
      stepScope(scope, { motion: 'advance' }, 16);
    }
    expect(scope).toMatchObject({ nodeId, isTouching: false });
  });
});

test.each([
  ['LARYNX', 0],
  ['R_MAIN', 0],
  ['R_UPPER', 90],
  ['R_B6', 45],
  ['L_B4', -90],
  ['L_B9', -45],
])('the opening of %s is viewed at a roll of %i degrees', (nodeId, expectedDeg) => {
  expect(getWorkingRollDeg(nodeId)).toBe(expectedDeg);
  expect(createViewpointScope(nodeId).rotationDeg).toBe(expectedDeg);
});

test.each([
  ['R_MAIN', 1, 1],
  ['L_MAIN', -1, 1],
  ['R_UPPER', 0, 1],
  ['R_B2', 1, 1],
  ['R_B3', -1, 1],
  ['R_B4', 1, 1],
  ['R_B6', -1, -1],
  ['R_B7', -1, 1],
  ['R_B9', 1, 1],
  ['L_B1_2', -1, 1],
  ['L_B3', 1, 1],
  ['L_B6', 1, -1],
])('the hint for %s has the rotation sign %i and angulation sign %i', (nodeId, ...signs) => {
  const { rotationDeltaDeg, angulationDeltaDeg } = getSteeringHint(nodeId);
  expect([Math.sign(rotationDeltaDeg), Math.sign(angulationDeltaDeg)]).toEqual(signs);
});
