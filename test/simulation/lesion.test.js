import { vec3 } from 'gl-matrix';

import { computeWallDistance } from '../../airway/distanceField';
import { getLobarNodes, getNode, getSegments } from '../../airway/tree';
import { assessBiopsy } from '../../simulation/biopsy';
import { createCaseSpec } from '../../simulation/caseSpec';
import { getLesion } from '../../simulation/lesion';
import { createLesionViewScope } from '../../simulation/viewpoint';
import { copyAsJson } from '../support/copyAsJson';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

/** Signed distance of `point` past the plane of `opening`. */
const measurePast = (opening, point) =>
  vec3.dot(vec3.subtract([], point, opening.center), opening.axis);

test('the same seed gives the same lesion', () => {
  const createLesion = () => getLesion(createCaseSpec(42, 'standard'));
  expect(createLesion()).toEqual(createLesion());
});

test('a stored case gives the same lesion as the original', () => {
  const caseSpec = createCaseSpec(2 ** 32 - 1, 'basic');
  expect(getLesion(copyAsJson(caseSpec))).toEqual(getLesion(caseSpec));
});

test('a case keeps one lesion object, so that the renderer uploads it once', () => {
  const caseSpec = createCaseSpec(7, 'basic');
  expect(getLesion(caseSpec)).toBe(getLesion(caseSpec));
});

describe.each([
  ['basic', getLobarNodes()],
  ['standard', getSegments()],
])('the lesions of 200 %s cases', (difficulty, eligibleNodes) => {
  const lesions = SEEDS.map((seed) => getLesion(createCaseSpec(seed, difficulty)));

  function expectEveryLesion(isValid) {
    const failures = lesions.filter((lesion) => !isValid(lesion, getNode(lesion.nodeId)));
    expect(failures.map(({ seed, nodeId, form }) => `${seed} ${nodeId} ${form}`)).toEqual([]);
  }

  test('occur in every eligible bronchus and in no other', () => {
    expect(new Set(lesions.map(({ nodeId }) => nodeId))).toEqual(
      new Set(eligibleNodes.map(({ id }) => id)),
    );
  });

  test('take all three forms', () => {
    expect(new Set(lesions.map(({ form }) => form))).toEqual(
      new Set(['polypoid', 'nodular', 'pale']),
    );
  });

  test('grow from the wall', () => {
    expectEveryLesion(({ spheres: [body], nodeId }) => {
      return computeWallDistance(body.center, nodeId) < body.radiusMm / 2;
    });
  });

  test('protrude by 30 to 40 percent of the diameter', () => {
    expectEveryLesion((lesion, { diameterMm }) => {
      const heightsMm = lesion.spheres.map(
        ({ center, radiusMm }) =>
          vec3.dot(vec3.subtract([], center, lesion.center), lesion.normal) + radiusMm,
      );
      const protrusion = Math.max(...heightsMm) / diameterMm;
      return protrusion >= 0.3 && protrusion <= 0.4;
    });
  });

  test('lie wholly past the entrance of their bronchus', () => {
    expectEveryLesion(({ surfacePoints }, { opening }) =>
      surfacePoints.every((point) => measurePast(opening, point) > 0),
    );
  });

  test('reach into no further opening', () => {
    expectEveryLesion(({ surfacePoints }, { children }) =>
      children.every(({ opening }) =>
        surfacePoints.every((point) => measurePast(opening, point) < 0),
      ),
    );
  });

  test('have at most eight spheres, all centred inside the first', () => {
    expectEveryLesion(({ spheres }) => {
      const [body] = spheres;
      const isInBody = ({ center }) => vec3.distance(center, body.center) <= body.radiusMm;
      return spheres.length <= 8 && spheres.every(isInBody);
    });
  });

  test('are visible from their view pose', () => {
    expectEveryLesion((lesion) => assessBiopsy(createLesionViewScope(lesion), lesion).isVisible);
  });
});
