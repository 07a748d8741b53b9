import { vec3 } from 'gl-matrix';

import {
  FIELD_OF_VIEW_DEG,
  MASK_DIAGONAL_LIMIT,
  projectPoint,
  unprojectPoint,
} from '../../simulation/lens';
import { toDegrees } from '../../utils/math';

const camera = { position: [0, 0, 0], orientation: [0, 0, 0, 1] };

test('a point to the upper right appears at positive x and negative y', () => {
  const { x, y } = projectPoint(camera, [1, 1, -5]);
  expect([Math.sign(x), Math.sign(y)]).toEqual([1, -1]);
});

test('a point behind the tip is out of view', () => {
  expect(projectPoint(camera, [0, 0, 5]).isInView).toBe(false);
});

test('the field of view spans opposite corners of the mask', () => {
  const first = unprojectPoint(camera, 1, MASK_DIAGONAL_LIMIT - 1);
  const second = unprojectPoint(camera, -1, 1 - MASK_DIAGONAL_LIMIT);
  expect(toDegrees(vec3.angle(first, second))).toBeCloseTo(FIELD_OF_VIEW_DEG);
});

test('barrel distortion compresses the edge of the image', () => {
  expect(projectPoint(camera, [4, 0, -4]).x).toBeLessThan(1.8 * projectPoint(camera, [2, 0, -4]).x);
});

test('unprojectPoint inverts projectPoint', () => {
  const { x, y } = projectPoint(camera, unprojectPoint(camera, 0.7, -0.4));
  expect([x, y]).toEqual([expect.closeTo(0.7), expect.closeTo(-0.4)]);
});
