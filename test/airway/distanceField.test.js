import { vec3 } from 'gl-matrix';

import { sampleRoute } from '../../airway/centerline';
import {
  castRay,
  computeWallDistance,
  computeWallNormal,
  hasLineOfSight,
} from '../../airway/distanceField';
import { GLOTTIS, LARYNX_LANDMARKS } from '../../airway/larynx';
import { toAirwayPoint } from '../../airway/larynxFrame';
import { locatePoint } from '../../airway/location';
import { getNode, getNodes } from '../../airway/tree';

const sampleNode = (nodeId, offsetMm) =>
  sampleRoute(nodeId, getNode(nodeId).entranceDepthMm + offsetMm);
const getBranches = () => getNodes().filter(({ side }) => side !== 'C');

test('every centerline stays at least 1.8 mm from the wall', () => {
  const clearancesMm = getNodes().flatMap(({ id, startDepthMm, forkDepthMm }) =>
    Array.from({ length: Math.ceil(forkDepthMm - startDepthMm) }, (_, offsetMm) =>
      computeWallDistance(sampleRoute(id, startDepthMm + offsetMm).position, id),
    ),
  );
  expect(Math.min(...clearancesMm)).toBeGreaterThan(1.8);
});

test('the posterior wall of the trachea is flattened', () => {
  const { position, up } = sampleNode('TRACHEA', 60);
  const anteriorMm = castRay(position, up, 20, 'TRACHEA');
  const posteriorMm = castRay(position, vec3.negate([], up), 20, 'TRACHEA');
  expect(Math.abs(posteriorMm / anteriorMm - 0.7)).toBeLessThan(0.08);
});

test('the glottis is narrower in front than behind', () => {
  const [frontMm, backMm] = [GLOTTIS.apexMm - 4, GLOTTIS.baseMm + 4].map((anteriorMm) =>
    castRay(toAirwayPoint([0, anteriorMm, 0]), [1, 0, 0], 20, 'LARYNX'),
  );
  expect(frontMm).toBeLessThan(backMm / 2);
});

test.each(Object.entries(LARYNX_LANDMARKS))('the %s landmark is at the wall', (_, point) => {
  expect(Math.abs(computeWallDistance(toAirwayPoint(point), 'LARYNX'))).toBeLessThan(1);
});

test('the wall normal points into the lumen', () => {
  const { position, up } = sampleNode('TRACHEA', 60);
  const normal = computeWallNormal(vec3.scaleAndAdd([], position, up, 8), 'TRACHEA');
  expect(vec3.dot(normal, up)).toBeLessThan(-0.9);
});

test('a sphere is solid', () => {
  const { position } = sampleNode('TRACHEA', 60);
  expect(computeWallDistance(position, 'TRACHEA', [{ center: position, radiusMm: 2 }])).toBe(-2);
});

test('the trachea has a line of sight to the right main bronchus', () => {
  expect(
    hasLineOfSight(sampleNode('TRACHEA', 40).position, getNode('R_MAIN').opening.center, 'TRACHEA'),
  ).toBe(true);
});

test('the carina blocks the line of sight between the main bronchi', () => {
  expect(
    hasLineOfSight(sampleNode('R_MAIN', 8).position, sampleNode('L_MAIN', 8).position, 'R_MAIN'),
  ).toBe(false);
});

test('a point just past an entrance is in that branch', () => {
  const nodeIds = getBranches().map(
    ({ id, parentId }) => locatePoint(sampleNode(id, 0.5).position, parentId).nodeId,
  );
  expect(nodeIds).toEqual(getBranches().map(({ id }) => id));
});

test('a point just before an entrance is still in the parent', () => {
  const nodeIds = getBranches().map(
    ({ id }) => locatePoint(sampleNode(id, -0.5).position, id).nodeId,
  );
  expect(nodeIds).toEqual(getBranches().map(({ parentId }) => parentId));
});
