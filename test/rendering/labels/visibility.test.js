import { vec3 } from 'gl-matrix';

import { getNode } from '../../../airway/tree';
import { createCaseSpec } from '../../../simulation/caseSpec';
import { projectPoint } from '../../../simulation/lens';
import { getLesion } from '../../../simulation/lesion';
import { createScope, createScopeAt, getCamera, steerScope } from '../../../simulation/scope';
import { aimScopeAt } from '../../../simulation/scopeOrientation';
import { createLesionViewScope, createViewpointScope } from '../../../simulation/viewpoint';
import { layOutStill } from '../../support/labelScenes';

const getShownIds = (scope, options) => Object.keys(layOutStill(scope, options).labels);

test('the first frame names the glottis and the landmarks of the larynx', () => {
  expect(getShownIds(createScope())).toEqual(['TRACHEA', 'epiglottis', 'vocalCord', 'arytenoid']);
});

test('the main bronchi are not named from the top of the trachea', () => {
  const scope = createScopeAt('TRACHEA', getNode('TRACHEA').entranceDepthMm + 15);

  expect(getShownIds(scope)).toEqual([]);
});

test('the distal basal trunk has no label, and its branches are named beside B7', () => {
  const shownIds = getShownIds(createViewpointScope('R_B7'));

  expect(shownIds).toEqual(expect.arrayContaining(['R_B7', 'R_B8', 'R_B9_10']));
  expect(shownIds).not.toContain('R_BASAL_DISTAL');
});

test('the generation after next is named when it is wholly in view', () => {
  expect(getShownIds(createViewpointScope('R_B8'))).toEqual(
    expect.arrayContaining(['R_B9_10', 'R_B9', 'R_B10']),
  );
});

test('an opening behind the tip is not named', () => {
  const scope = createViewpointScope('R_B1');
  steerScope(scope, 0, 180);

  expect(getShownIds(scope)).toEqual([]);
});

test('an opening behind a wall has no ring, though it lies in the field of view', () => {
  const scope = createViewpointScope('R_MAIN');
  const { center } = getNode('R_B6').opening;
  aimScopeAt(scope, center);

  expect(projectPoint(getCamera(scope), center).isInView).toBe(true);
  expect(layOutStill(scope, { highlightedNodeId: 'R_B6' }).rings).toEqual({});
});

test('an opening behind the lesion is not named', () => {
  const scope = createViewpointScope('R_B2');
  const center = vec3.lerp([], scope.position, getNode('R_B2').opening.center, 0.75);
  const lesion = { spheres: [{ center, radiusMm: 2 }] };

  expect(getShownIds(scope, { lesion })).toEqual(['R_B1', 'R_B3']);
});

test("the 'known' mode names only the known openings", () => {
  const options = { labelMode: 'known', knownNodeIds: ['R_B3'] };

  expect(getShownIds(createViewpointScope('R_B1'), options)).toEqual(['R_B3']);
});

test("the 'none' mode rings the highlighted opening without naming it", () => {
  const options = { labelMode: 'none', highlightedNodeId: 'R_B1' };
  const { labels, rings } = layOutStill(createViewpointScope('R_B1'), options);

  expect(labels).toEqual({});
  expect(Object.keys(rings)).toEqual(['R_B1']);
});

test('the lesion has a ring only when it is marked', () => {
  const lesion = getLesion(createCaseSpec(3, 'basic'));
  const scope = createLesionViewScope(lesion);

  expect(layOutStill(scope, { lesion }).rings).toEqual({});
  expect(Object.keys(layOutStill(scope, { lesion, markedLesion: lesion }).rings)).toEqual([
    'lesion',
  ]);
});

describe('the anterior marker', () => {
  function getClockHour(options) {
    const scope = createScopeAt('CARINA', getNode('CARINA').entranceDepthMm, options);
    const { x, y } = layOutStill(scope).anterior;
    return (Math.round((Math.atan2(x, -y) * 6) / Math.PI) + 12) % 12 || 12;
  }

  test.each([
    [12, 'at the head with no rotation', {}],
    [9, 'after a clockwise quarter turn', { rotationDeg: 90 }],
    [6, 'when facing the patient', { operatorPosition: 'facing' }],
  ])("is at %i o'clock %s", (expectedHour, description, options) => {
    expect(getClockHour(options)).toBe(expectedHour);
  });

  test('is hidden while the scope looks anteriorly', () => {
    const scope = createViewpointScope('R_MAIN');
    aimScopeAt(scope, vec3.add([], scope.position, [0, 1, 0]));

    expect(layOutStill(scope).anterior).toBeNull();
  });
});
