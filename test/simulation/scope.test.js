import { vec3 } from 'gl-matrix';

import { LARYNX_LANDMARKS } from '../../airway/larynx';
import { toAirwayPoint } from '../../airway/larynxFrame';
import { getNode } from '../../airway/tree';
import { projectPoint } from '../../simulation/lens';
import { createScope, createScopeAt, getCamera, stepScope } from '../../simulation/scope';
import { getViewDirection } from '../../simulation/scopeOrientation';
import { holdMotion } from '../support/operator';

const TRACHEA_DEPTH_MM = 80;

const createTrachealScope = () => createScopeAt('TRACHEA', TRACHEA_DEPTH_MM);

describe('the start pose', () => {
  test('is in the pharynx', () => {
    expect(createScope().nodeId).toBe('PHARYNX');
  });

  test.each(Object.keys(LARYNX_LANDMARKS))('shows the %s', (name) => {
    const point = toAirwayPoint(LARYNX_LANDMARKS[name]);
    expect(projectPoint(getCamera(createScope()), point).isInView).toBe(true);
  });

  test('leads through the larynx to one contact at the carina when Advance is held', () => {
    const scope = createScope();
    const { contactCount } = holdMotion(scope, 'advance', 20000);
    expect({ contactCount, nodeId: scope.nodeId }).toEqual({ contactCount: 1, nodeId: 'CARINA' });
    expect(scope.depthMm).toBeGreaterThan(getNode('CARINA').endDepthMm);
  });
});

describe('steering input', () => {
  test('angulation stops at 180 degrees each way', () => {
    const scope = createScope();
    stepScope(scope, { angulationDeltaDeg: 250 }, 16);
    expect(scope.angulationDeg).toBe(180);
    stepScope(scope, { angulationDeltaDeg: -500 }, 16);
    expect(scope.angulationDeg).toBe(-180);
  });

  test('rotation wraps at 180 degrees', () => {
    const scope = createScope();
    stepScope(scope, { rotationDeltaDeg: 200 }, 16);
    expect(scope.rotationDeg).toBe(-160);
  });

  test('angulating up moves the image down', () => {
    const scope = createTrachealScope();
    stepScope(scope, { angulationDeltaDeg: 20 }, 16);
    expect(projectPoint(getCamera(scope), getNode('CARINA').opening.center).y).toBeGreaterThan(0.3);
  });

  test('rotating a straight tip keeps the view direction', () => {
    const scope = createTrachealScope();
    const direction = getViewDirection(scope);
    stepScope(scope, { rotationDeltaDeg: 90 }, 16);
    expect(vec3.distance(getViewDirection(scope), direction)).toBeCloseTo(0);
  });

  test("rotating clockwise sweeps a tip that is bent up toward the patient's right", () => {
    const scope = createTrachealScope();
    stepScope(scope, { angulationDeltaDeg: 90, rotationDeltaDeg: 90 }, 16);
    expect(getViewDirection(scope)[0]).toBeGreaterThan(0.99);
  });
});

describe.each([
  ['advance', 1],
  ['withdraw', -1],
])('holding %s', (motion, sign) => {
  const measureTravel = (scope) => sign * (scope.depthMm - TRACHEA_DEPTH_MM);

  test('covers 5 mm in the first second', () => {
    const scope = createTrachealScope();
    holdMotion(scope, motion, 1000);
    expect(measureTravel(scope)).toBeCloseTo(5);
  });

  test.each([8, 20, 50, 2000])('covers 20 mm in two seconds with frames of %i ms', (frameMs) => {
    const scope = createTrachealScope();
    holdMotion(scope, motion, 2000, { frameMs });
    expect(measureTravel(scope)).toBeCloseTo(20);
  });

  test('starts slowly again after a release', () => {
    const scope = createTrachealScope();
    holdMotion(scope, motion, 1000);
    stepScope(scope, { motion: null }, 16);
    holdMotion(scope, motion, 1000);
    expect(measureTravel(scope)).toBeCloseTo(10);
  });
});
