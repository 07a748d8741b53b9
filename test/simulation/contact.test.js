import { computeWallDistance } from '../../airway/distanceField';
import { createScopeAt, retractScope, stepScope } from '../../simulation/scope';
import { holdMotion } from '../support/operator';

function createScopeFacingWall() {
  const scope = createScopeAt('TRACHEA', 90);
  stepScope(scope, { angulationDeltaDeg: 70 }, 16);
  return scope;
}

function createTouchingScope() {
  const scope = createScopeFacingWall();
  holdMotion(scope, 'advance', 3000);
  return scope;
}

test('a hold against the wall is one contact', () => {
  expect(holdMotion(createScopeFacingWall(), 'advance', 10000).contactCount).toBe(1);
});

test.each([8, 50, 3000])('the tip stops at the wall with frames of %i ms', (frameMs) => {
  const scope = createScopeFacingWall();
  holdMotion(scope, 'advance', 3000, { frameMs });
  const clearanceMm = computeWallDistance(scope.position, scope.nodeId);
  expect(scope.isTouching).toBe(true);
  expect(clearanceMm).toBeGreaterThan(0.5);
  expect(clearanceMm).toBeLessThan(0.8);
});

test('pressing Advance again is a new contact', () => {
  const scope = createTouchingScope();
  stepScope(scope, { motion: null }, 16);
  expect(holdMotion(scope, 'advance', 1000).contactCount).toBe(1);
});

test('regaining clearance during a hold allows a new contact', () => {
  const scope = createTouchingScope();
  retractScope(scope, 3);
  expect(holdMotion(scope, 'advance', 2000).contactCount).toBe(1);
});

test('advancing away from the wall ends the contact without a new one', () => {
  const scope = createTouchingScope();
  stepScope(scope, { motion: null, angulationDeltaDeg: -100 }, 16);
  const { contactCount } = holdMotion(scope, 'advance', 500);
  expect({ contactCount, isTouching: scope.isTouching }).toEqual({
    contactCount: 0,
    isTouching: false,
  });
});

test('a short withdrawal ends the contact', () => {
  const scope = createTouchingScope();
  holdMotion(scope, 'withdraw', 200);
  expect(scope.isTouching).toBe(false);
});

test('a lesion stops the tip like a wall', () => {
  const scope = createScopeAt('TRACHEA', 90);
  const spheres = [{ center: createScopeAt('TRACHEA', 100).position, radiusMm: 2 }];
  const { contactCount } = holdMotion(scope, 'advance', 3000, { lesion: { spheres } });
  expect(contactCount).toBe(1);
  expect(scope.depthMm).toBeLessThan(98);
});
