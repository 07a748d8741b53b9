import { vec3 } from 'gl-matrix';

import { assessBiopsy } from '../../simulation/biopsy';
import { getLesion } from '../../simulation/lesion';
import { createScopeAt, stepScope } from '../../simulation/scope';
import { aimScopeAt } from '../../simulation/scopeOrientation';
import { createViewpointScope } from '../../simulation/viewpoint';
import { toDegrees } from '../../utils/math';

/** On the floor of the middle lobe bronchus. */
const lesion = getLesion({
  seed: 1,
  difficulty: 'basic',
  lesionNodeId: 'R_MIDDLE',
  lesionDepthCm: 0.9,
  lesionOffsetDeg: 180,
});

function createAimedScope(standoffMm) {
  const scope = createScopeAt(lesion.nodeId, lesion.depthMm - standoffMm);
  aimScopeAt(scope, lesion.aimPoint);
  return scope;
}

function assessAfterBending(standoffMm, angulationDeltaDeg) {
  const scope = createAimedScope(standoffMm);
  stepScope(scope, { angulationDeltaDeg }, 16);
  return assessBiopsy(scope, lesion);
}

test('a lesion on the view axis 0.8 cm away is a hit', () => {
  const assessment = assessBiopsy(createAimedScope(9.5), lesion);
  expect(assessment).toMatchObject({ isVisible: true, isInReach: true, isHit: true, cue: 'ready' });
  expect(assessment.distanceCm).toBeCloseTo(0.8, 1);
  expect(assessment.angleDeg).toBeCloseTo(0);
});

test('between 1 and 2 cm the forceps reach but miss, and the cue is "closer"', () => {
  expect(assessBiopsy(createAimedScope(16), lesion)).toMatchObject({
    isInReach: true,
    isHit: false,
    cue: 'closer',
  });
});

test('beyond 2 cm a visible lesion is out of reach', () => {
  const lowerLobeLesion = getLesion({
    seed: 1,
    difficulty: 'basic',
    lesionNodeId: 'R_LOWER',
    lesionDepthCm: 0.6,
    lesionOffsetDeg: 0,
  });
  const scope = createScopeAt('R_LOWER', lowerLobeLesion.depthMm - 28);
  expect(assessBiopsy(scope, lowerLobeLesion)).toMatchObject({
    isVisible: true,
    isInReach: false,
    cue: null,
  });
});

test('the angle runs to the edge of the lesion, not to its centre', () => {
  const scope = createAimedScope(7);
  stepScope(scope, { angulationDeltaDeg: 20 }, 16);
  const { isHit, point } = assessBiopsy(scope, lesion);
  const [toEdge, toCenter] = [point, lesion.aimPoint].map((target) =>
    vec3.subtract([], target, scope.position),
  );
  expect(isHit).toBe(true);
  expect(toDegrees(vec3.angle(toEdge, toCenter))).toBeGreaterThan(5);
});

test('a lesion more than 15 degrees off the axis is a miss, and the cue is "aim"', () => {
  expect(assessAfterBending(7, 35)).toMatchObject({ isInReach: true, isHit: false, cue: 'aim' });
});

test('a lesion outside the field of view is not visible', () => {
  expect(assessAfterBending(7, 100)).toMatchObject({ isVisible: false, isHit: false, cue: null });
});

test('a lesion behind a wall is not visible', () => {
  const scope = createViewpointScope('R_BASAL');
  aimScopeAt(scope, lesion.aimPoint);
  expect(vec3.distance(scope.position, lesion.aimPoint)).toBeLessThan(20);
  expect(assessBiopsy(scope, lesion).isVisible).toBe(false);
});
