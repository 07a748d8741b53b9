import { getNode } from '../../airway/tree';
import { createScopeAt } from '../../simulation/scope';
import { getCoveredZones } from '../../simulation/sprayCoverage';
import { sprayLidocaine } from '../../simulation/tools';
import { createSessionIn, createTestSession } from '../support/learner';

function getZonesBefore(nodeId, depthField, distanceMm) {
  const scope = createScopeAt(nodeId, getNode(nodeId)[depthField] - distanceMm);
  return getCoveredZones({ scope, isInsertionStarted: true });
}

test('before insertion a spray covers only the upper airway', () => {
  expect(sprayLidocaine(createTestSession())).toEqual({
    type: 'spray',
    tMs: 0,
    zone: 'upper_airway',
    zones: ['upper_airway'],
    ml: 1,
    beforeEntry: true,
  });
});

test.each([
  [21, ['upper_airway']],
  [19, ['upper_airway', 'trachea']],
])('%d mm above the glottis a spray covers %j', (distanceMm, expectedZones) => {
  expect(getZonesBefore('TRACHEA', 'entranceDepthMm', distanceMm)).toEqual(expectedZones);
});

test.each([
  ['R_MAIN', 21, ['trachea']],
  ['R_MAIN', 19, ['trachea', 'R_main', 'L_main']],
  ['R_UPPER', 10, ['R_main', 'R_upper']],
  ['R_MIDDLE', 10, ['R_main', 'R_middle', 'R_lower']],
  ['L_UPPER', 10, ['L_main', 'L_upper', 'L_lower']],
  ['R_B6', 2, ['R_lower']],
])('before the branch point of %s by %d mm a spray covers %j', (nodeId, distanceMm, expected) => {
  expect(getZonesBefore(nodeId, 'originDepthMm', distanceMm)).toEqual(expected);
});

test('a spray inside a zone that was entered unsprayed is not before entry', () => {
  const session = createSessionIn('TRACHEA');
  expect(sprayLidocaine(session)).toMatchObject({ zone: 'trachea', beforeEntry: false });
});
