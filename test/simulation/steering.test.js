import { getNode, getSegments } from '../../airway/tree';
import { unprojectPoint } from '../../simulation/lens';
import { createScope, createScopeAt, getCamera, stepScope } from '../../simulation/scope';
import { planMove } from '../../simulation/steering';
import { computeSteering } from '../../simulation/steeringAim';
import { createViewpointScope } from '../../simulation/viewpoint';
import { toRadians } from '../../utils/math';
import { createInputFromPlan, driveToNode, holdMotion } from '../support/operator';

const HOURS = Array.from({ length: 24 }, (_, index) => (index + 1) / 2);

const createTrachealScope = () => createScopeAt('TRACHEA', 90);

/** Returns a point that appears at `hour`, `imageRadius` from the centre of the view. */
function createTarget(scope, hour, imageRadius = 0.6) {
  const bearingRad = toRadians(hour * 30);
  const x = imageRadius * Math.sin(bearingRad);
  const y = -imageRadius * Math.cos(bearingRad);
  return unprojectPoint(getCamera(scope), x, y).map(
    (value, axis) => scope.position[axis] + 10 * value,
  );
}

describe('computeSteering', () => {
  test.each([
    [12, 0, 1],
    [3, 1, 1],
    [9, -1, 1],
    [6, 0, -1],
    [5, -1, -1],
  ])(
    "a target at %i o'clock gets the rotation sign %i and angulation sign %i",
    (hour, ...signs) => {
      const scope = createTrachealScope();
      const steering = computeSteering(scope, createTarget(scope, hour));
      expect([steering.rotationDeltaDeg, steering.angulationDeltaDeg].map(Math.sign)).toEqual(
        signs,
      );
    },
  );

  test('never asks for much more than a quarter turn from the working roll', () => {
    const scope = createTrachealScope();
    const rotationsDeg = HOURS.map((hour) =>
      Math.abs(computeSteering(scope, createTarget(scope, hour)).rotationDeltaDeg),
    );
    expect(Math.max(...rotationsDeg)).toBeLessThan(100);
  });

  test('asks for no rotation when the target is nearly centred', () => {
    const scope = createTrachealScope();
    const rotationsDeg = HOURS.map(
      (hour) => computeSteering(scope, createTarget(scope, hour, 0.1)).rotationDeltaDeg,
    );
    expect(new Set(rotationsDeg)).toEqual(new Set([0]));
  });

  test.each(['rotationDeltaDeg', 'angulationDeltaDeg'])(
    'keeps to the same final pose while only its %s is followed',
    (name) => {
      for (const hour of HOURS) {
        const scope = createTrachealScope();
        const target = createTarget(scope, hour);
        const predictRotation = () =>
          scope.rotationDeg + computeSteering(scope, target).rotationDeltaDeg;
        const expectedRotationDeg = predictRotation();
        for (let index = 0; index < 10; index += 1) {
          stepScope(scope, { [name]: computeSteering(scope, target)[name] / 4 }, 16);
          expect(predictRotation()).toBeCloseTo(expectedRotationDeg);
        }
      }
    },
  );
});

describe('planMove', () => {
  test('advances when the lumen is ahead', () => {
    expect(planMove(createScope(), 'R_B1')).toMatchObject({
      motion: 'advance',
      isAligned: true,
      nextNodeId: 'LARYNX',
    });
  });

  test('steers before advancing when the tip points at the wall', () => {
    const scope = createTrachealScope();
    stepScope(scope, { angulationDeltaDeg: 60 }, 16);
    const plan = planMove(scope, 'R_B1');
    expect(plan).toMatchObject({ motion: null, isAligned: false });
    expect(plan.angulationDeltaDeg).toBeCloseTo(-60);
  });

  test('withdraws and relaxes the tip in a wrong bronchus', () => {
    const scope = createViewpointScope('R_B2');
    driveToNode(scope, 'R_B2');
    expect(planMove(scope, 'L_B3')).toMatchObject({
      motion: 'withdraw',
      nextNodeId: 'L_MAIN',
      angulationDeltaDeg: -scope.angulationDeg,
    });
  });

  test('withdraws from a contact', () => {
    const scope = createScope();
    holdMotion(scope, 'advance', 20000);
    expect(planMove(scope, 'L_MAIN').motion).toBe('withdraw');
  });

  test('returns to where the branch point of an ancestor is in front', () => {
    const scope = createViewpointScope('R_B1');
    driveToNode(scope, 'CARINA');
    expect(scope.depthMm).toBeLessThan(getNode('CARINA').endDepthMm - 5);
  });

  test('changes its advised motion only a few times from one segment to the next', () => {
    const scope = createScope();
    for (const { id } of getSegments()) {
      let changeCount = 0;
      for (let plan = planMove(scope, id); !plan.hasArrived; plan = planMove(scope, id)) {
        if (plan.motion !== scope.heldMotion) changeCount += 1;
        stepScope(scope, createInputFromPlan(plan, 16), 16);
        expect(changeCount).toBeLessThanOrEqual(7);
      }
    }
  });
});
