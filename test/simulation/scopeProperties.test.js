import * as fc from 'fast-check';
import { vec3 } from 'gl-matrix';

import { computeWallDistance } from '../../airway/distanceField';
import { getNodes } from '../../airway/tree';
import { assessBiopsy } from '../../simulation/biopsy';
import { createCaseSpec } from '../../simulation/caseSpec';
import { getLesion } from '../../simulation/lesion';
import { stepScope } from '../../simulation/scope';
import { createLesionViewScope, createViewpointScope } from '../../simulation/viewpoint';
import { copyAsJson } from '../support/copyAsJson';
import { applyInputs, driveToLesion, driveToNode, holdMotion } from '../support/operator';

const FRAME_MS = 20;
const SETTINGS = { seed: 20270110, numRuns: 150 };

const nodeIdArbitrary = fc.constantFrom(...getNodes().map(({ id }) => id));
const actionArbitrary = fc.record({
  motion: fc.constantFrom('advance', 'advance', 'advance', 'withdraw', null),
  rotationDeltaDeg: fc.integer({ min: -180, max: 180 }),
  angulationDeltaDeg: fc.oneof(fc.integer({ min: -40, max: 40 }), fc.constantFrom(-360, 360)),
  frameCount: fc.integer({ min: 0, max: 100 }),
});
const scenarioArbitrary = fc.record({
  seed: fc.nat(),
  difficulty: fc.constantFrom('basic', 'standard'),
  // null starts beside the lesion.
  startNodeId: fc.option(nodeIdArbitrary, { freq: 3 }),
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 12 }),
});

function createScenario({ seed, difficulty, startNodeId, actions }) {
  const lesion = getLesion(createCaseSpec(seed, difficulty));
  return {
    lesion,
    scope: startNodeId ? createViewpointScope(startNodeId) : createLesionViewScope(lesion),
    inputs: actions.flatMap(({ frameCount, ...input }) => [
      input,
      ...Array(frameCount).fill({ motion: input.motion }),
    ]),
  };
}

function reachRandomPose(description) {
  const { scope, lesion, inputs } = createScenario(description);
  applyInputs(scope, inputs, { lesion, frameMs: FRAME_MS });
  return { scope, lesion };
}

/** Applies `inputs`, and returns the least clearance and the longest move of any frame. */
function measureExtremes(scope, inputs, { spheres }) {
  const extremes = { minClearanceMm: Infinity, maxMoveMm: 0 };
  for (const input of inputs) {
    const previousPosition = [...scope.position];
    stepScope(scope, input, FRAME_MS, spheres);
    const clearanceMm = computeWallDistance(scope.position, scope.nodeId, spheres);
    const moveMm = vec3.distance(previousPosition, scope.position);
    extremes.minClearanceMm = Math.min(extremes.minClearanceMm, clearanceMm);
    extremes.maxMoveMm = Math.max(extremes.maxMoveMm, moveMm);
  }
  return extremes;
}

test('the tip stays in the lumen and never jumps under random input', () => {
  const property = fc.property(scenarioArbitrary, (description) => {
    const { scope, lesion, inputs } = createScenario(description);
    const { minClearanceMm, maxMoveMm } = measureExtremes(scope, inputs, lesion);
    expect(minClearanceMm).toBeGreaterThan(0.4);
    expect(maxMoveMm).toBeLessThan(1);
  });
  fc.assert(property, SETTINGS);
});

test('Withdraw returns to the pharynx from any pose', () => {
  const property = fc.property(scenarioArbitrary, (description) => {
    const { scope, lesion } = reachRandomPose(description);
    holdMotion(scope, 'withdraw', 22000, { lesion });
    expect(scope).toMatchObject({ nodeId: 'PHARYNX', isTouching: false });
  });
  fc.assert(property, SETTINGS);
});

test('the steering advice leads from any pose to any node without contact', () => {
  const property = fc.property(scenarioArbitrary, nodeIdArbitrary, (description, targetNodeId) => {
    const { scope, lesion } = reachRandomPose(description);
    expect(driveToNode(scope, targetNodeId, { lesion }).contactCount).toBe(0);
    expect(scope.nodeId).toBe(targetNodeId);
  });
  fc.assert(property, SETTINGS);
});

test('the steering advice leads from any pose to a biopsy hit without contact', () => {
  const property = fc.property(scenarioArbitrary, (description) => {
    const { scope, lesion } = reachRandomPose(description);
    expect(driveToLesion(scope, lesion).contactCount).toBe(0);
    expect(assessBiopsy(scope, lesion).isHit).toBe(true);
  });
  fc.assert(property, SETTINGS);
});

test('a scope restored from JSON continues identically', () => {
  const property = fc.property(scenarioArbitrary, (description) => {
    const { scope, lesion, inputs } = createScenario(description);
    applyInputs(scope, inputs, { lesion });
    const restoredScope = copyAsJson(scope);
    applyInputs(scope, inputs, { lesion });
    applyInputs(restoredScope, inputs, { lesion });
    expect(JSON.stringify(restoredScope)).toBe(JSON.stringify(scope));
  });
  fc.assert(property, { ...SETTINGS, numRuns: 30 });
});
