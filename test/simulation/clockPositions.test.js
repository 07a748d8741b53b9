import { vec3 } from 'gl-matrix';

import { LARYNX_LANDMARKS } from '../../airway/larynx';
import { toAirwayPoint } from '../../airway/larynxFrame';
import { getNode } from '../../airway/tree';
import { projectPoint } from '../../simulation/lens';
import { createScope, getCamera, stepScope } from '../../simulation/scope';
import { createBranchPointScope, createViewpointScope } from '../../simulation/viewpoint';
import { toDegrees, wrapDegrees } from '../../utils/math';

const DEGREES_PER_HOUR = 30;
const TOLERANCE_HOURS = 1;
const AXIS_TOLERANCE_HOURS = 0.5;
/**
 * The expected hours are those of the segments' axes. The openings of B9 and B10 lie in a deeper
 * trunk of their own, which draws them together in the image.
 */
const NESTED_TOLERANCES_HOURS = { R_B9: 1.5, R_B10: 1.5, L_B9: 2 };

// [branch point, working roll, { opening: [hour at no roll, hour at the working roll] }]
const BRANCH_POINTS = [
  ['CARINA', 0, { R_MAIN: [3, 3], L_MAIN: [9, 9] }],
  ['R_MAIN', 90, { R_UPPER: [3, 12], R_INTERMEDIUS: [9, 6] }],
  ['R_UPPER', 90, { R_B1: [2.5, 11.5], R_B2: [6, 3], R_B3: [10.5, 7.5] }],
  ['R_INTERMEDIUS', 45, { R_MIDDLE: [12.5, 11], R_LOWER: [6.5, 5] }],
  ['R_MIDDLE', 45, { R_B4: [4.5, 3], R_B5: [10.5, 9] }],
  ['R_LOWER', 45, { R_B6: [5.5, 4], R_BASAL: [11.5, 10] }],
  ['R_BASAL', 45, { R_B7: [10.5, 9], R_B8: [2, 12.5], R_B9: [4, 2.5], R_B10: [7.5, 6] }],
  ['L_MAIN', -90, { L_UPPER: [10, 1], L_LOWER: [4, 7] }],
  ['L_UPPER', -90, { L_UPPER_DIVISION: [8.5, 11.5], L_LINGULA: [2.5, 5.5] }],
  ['L_UPPER_DIVISION', -90, { L_B1_2: [7.5, 10.5], L_B3: [1.5, 4.5] }],
  ['L_LINGULA', -90, { L_B4: [7.5, 10.5], L_B5: [1.5, 4.5] }],
  ['L_LOWER', -45, { L_B6: [6.5, 8], L_BASAL: [12.5, 2] }],
  ['L_BASAL', -45, { L_B8: [11.5, 1], L_B9: [8.5, 10], L_B10: [4.5, 6] }],
];

const computeMean = (values) => values.reduce((sum, value) => sum + value) / values.length;

/** Expects each `[name, point, hour]` at its hour in the image, about the centre of all points. */
function expectClockPositions(scope, entries, toleranceHours) {
  const projections = entries.map(([, point]) => projectPoint(getCamera(scope), point));
  const centerX = computeMean(projections.map(({ x }) => x));
  const centerY = computeMean(projections.map(({ y }) => y));
  const mismatches = entries
    .map(([name, , expectedHour], index) => {
      const { x, y } = projections[index];
      const bearingDeg = toDegrees(Math.atan2(x - centerX, centerY - y));
      const errorDeg = wrapDegrees(bearingDeg - expectedHour * DEGREES_PER_HOUR);
      return { name, errorHours: errorDeg / DEGREES_PER_HOUR };
    })
    .filter(
      ({ name, errorHours }) =>
        Math.abs(errorHours) > (toleranceHours ?? NESTED_TOLERANCES_HOURS[name] ?? TOLERANCE_HOURS),
    );
  expect(mismatches).toEqual([]);
}

function expectOpeningPositions(scope, hoursByNodeId, selectHour) {
  expectClockPositions(
    scope,
    Object.entries(hoursByNodeId).map(([nodeId, hours]) => [
      nodeId,
      getNode(nodeId).opening.center,
      selectHour(hours),
    ]),
  );
}

describe.each(BRANCH_POINTS)('the openings in %s', (nodeId, workingRollDeg, hoursByNodeId) => {
  const [firstChild] = getNode(nodeId).children;

  test('are at their clock positions with no roll', () => {
    expectOpeningPositions(createBranchPointScope(nodeId), hoursByNodeId, ([hour]) => hour);
  });

  test(`move to their working positions after a rotation input of ${workingRollDeg}`, () => {
    const scope = createBranchPointScope(nodeId);
    stepScope(scope, { rotationDeltaDeg: workingRollDeg }, 16);
    expectOpeningPositions(scope, hoursByNodeId, ([, hour]) => hour);
  });

  test('are at their working positions from the viewpoint', () => {
    expectOpeningPositions(createViewpointScope(firstChild.id), hoursByNodeId, ([, hour]) => hour);
  });

  test('are six hours round when the operator faces the patient', () => {
    const scope = createViewpointScope(firstChild.id, { operatorPosition: 'facing' });
    expectOpeningPositions(scope, hoursByNodeId, ([, hour]) => hour + 6);
  });
});

test.each(BRANCH_POINTS.filter(([nodeId]) => nodeId.endsWith('BASAL')))(
  'the axes of the segments of %s point to their clock positions',
  (trunkId, workingRollDeg, hoursByNodeId) => {
    const scope = createBranchPointScope(trunkId);
    const entries = Object.entries(hoursByNodeId).map(([nodeId, [hour]]) => [
      nodeId,
      vec3.add([], scope.position, getNode(nodeId).opening.axis),
      hour,
    ]);
    expectClockPositions(scope, entries, AXIS_TOLERANCE_HOURS);
  },
);

/** A landmark is where a label points: to one side of a structure that is symmetric. */
const toMidlinePoint = ([, anterior, caudal]) => toAirwayPoint([0, anterior, caudal]);

test.each([
  ['head', 12, 6],
  ['facing', 6, 12],
])('from the %s position the epiglottis is at %i', (operatorPosition, hour, arytenoidHour) => {
  expectClockPositions(createScope({ operatorPosition }), [
    ['epiglottis', toMidlinePoint(LARYNX_LANDMARKS.epiglottis), hour],
    ['arytenoid', toMidlinePoint(LARYNX_LANDMARKS.arytenoid), arytenoidHour],
  ]);
});
