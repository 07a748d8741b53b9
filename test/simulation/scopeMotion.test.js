import { vec3 } from 'gl-matrix';

import { hasLineOfSight } from '../../airway/distanceField';
import { getNode, getSegments } from '../../airway/tree';
import { projectPoint } from '../../simulation/lens';
import {
  createScope,
  createScopeAt,
  getCamera,
  retractScope,
  stepScope,
} from '../../simulation/scope';
import { MIN_DEPTH_MM } from '../../simulation/scopeMotion';
import { getViewDirection } from '../../simulation/scopeOrientation';
import { createViewpointScope } from '../../simulation/viewpoint';
import { driveToNode, holdMotion } from '../support/operator';

const SEGMENT_IDS = getSegments().map(({ id }) => id);

function enterMainBronchus(rotationDeltaDeg, frameMs) {
  const scope = createViewpointScope('CARINA');
  stepScope(scope, { rotationDeltaDeg, angulationDeltaDeg: 22 }, 0);
  holdMotion(scope, 'advance', 2400, { frameMs });
  return scope;
}

describe('advancing', () => {
  test.each([
    [90, 'R_MAIN'],
    [-90, 'L_MAIN'],
  ])('from the carina, rotated %i degrees and bent up, enters %s', (rotationDeg, nodeId) => {
    expect(enterMainBronchus(rotationDeg).nodeId).toBe(nodeId);
  });

  test('round a bend gives the same pose at 20 and 125 frames a second', () => {
    const [slow, fast] = [50, 8].map((frameMs) => enterMainBronchus(90, frameMs));
    expect(vec3.distance(slow.position, fast.position)).toBeLessThan(0.3);
    expect(Math.abs(slow.angulationDeg - fast.angulationDeg)).toBeLessThan(1);
  });

  test('into a bend relaxes the angulation and keeps the view direction', () => {
    const scope = enterMainBronchus(90);
    const { angulationDeg } = scope;
    const direction = getViewDirection(scope);
    holdMotion(scope, 'advance', 200);
    expect(scope.angulationDeg).toBeLessThan(angulationDeg - 2);
    expect(vec3.dot(getViewDirection(scope), direction)).toBeGreaterThan(0.995);
  });

  test.each(SEGMENT_IDS)('stops at the end of %s with one notice and no contact', (nodeId) => {
    const scope = createScopeAt(nodeId, getNode(nodeId).endDepthMm - 3);
    const outcomes = Array.from({ length: 40 }, () => stepScope(scope, { motion: 'advance' }, 50));
    expect(outcomes.filter(({ hasReachedEnd }) => hasReachedEnd)).toHaveLength(1);
    expect(outcomes.filter(({ hasContactOnset }) => hasContactOnset)).toHaveLength(0);
    expect(scope).toMatchObject({ nodeId, isAtEnd: true });
  });

  test('retroflexed stops at the top of the pharynx', () => {
    const scope = createScope();
    stepScope(scope, { angulationDeltaDeg: 180 }, 16);
    holdMotion(scope, 'advance', 10000);
    expect(scope.depthMm).toBeGreaterThanOrEqual(MIN_DEPTH_MM);
    expect(scope.depthMm).toBeLessThan(MIN_DEPTH_MM + 1);
  });
});

describe('withdrawing', () => {
  test('stops at the top of the pharynx', () => {
    const scope = createViewpointScope('L_B10');
    holdMotion(scope, 'withdraw', 30000);
    expect(scope).toMatchObject({ nodeId: 'PHARYNX', depthMm: MIN_DEPTH_MM });
  });

  test.each(SEGMENT_IDS)('from %s with a relaxed tip shows its branch point again', (nodeId) => {
    const scope = createViewpointScope(nodeId);
    const viewpointDepthMm = scope.depthMm;
    driveToNode(scope, nodeId);
    stepScope(scope, { angulationDeltaDeg: -scope.angulationDeg }, 16);
    retractScope(scope, scope.depthMm - viewpointDepthMm);

    const hiddenSiblings = getNode(nodeId).parent.children.filter(
      ({ opening: { center } }) =>
        !projectPoint(getCamera(scope), center).isInView ||
        !hasLineOfSight(scope.position, center, scope.nodeId),
    );
    expect(hiddenSiblings.map(({ id }) => id)).toEqual([]);
  });

  test('by a cough does not restart the speed of a hold', () => {
    const scope = createScopeAt('TRACHEA', 80);
    holdMotion(scope, 'advance', 1000);
    retractScope(scope, 5);
    holdMotion(scope, 'advance', 1000);
    expect(scope.depthMm).toBeCloseTo(95);
  });
});
