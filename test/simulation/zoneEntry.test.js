import { filterEvents } from '../../simulation/events';
import { getReadouts } from '../../simulation/readouts';
import { sprayLidocaine } from '../../simulation/tools';
import {
  createSessionIn,
  createTestSession,
  driveToNode,
  getLastEvent,
  holdMotion,
  waitFor,
} from '../support/learner';

const SETTLE_MS = 20000;

function createSessionAtCarina() {
  const session = createSessionIn('CARINA');
  holdMotion(session, 'advance', 1000);
  waitFor(session, SETTLE_MS);
  return session;
}

function crossEntrance(session, nodeId) {
  driveToNode(session, nodeId, () => session.scope.nodeId === nodeId);
}

function countEntries(session, zone) {
  return filterEvents(session.events, 'zoneEntry').filter((entry) => entry.zone === zone).length;
}

test('the upper airway is not entered before the first Advance', () => {
  const session = createTestSession();
  holdMotion(session, 'withdraw', 500);
  expect(session.events).toEqual([]);
});

test('the first Advance enters the upper airway', () => {
  const session = createTestSession();
  sprayLidocaine(session);
  holdMotion(session, 'advance', 50);
  expect(getLastEvent(session, 'zoneEntry')).toMatchObject({
    zone: 'upper_airway',
    isAnaesthetised: true,
    isFirst: true,
  });
});

test('entering the right main bronchus unsprayed raises the cough by 25', () => {
  const session = createSessionAtCarina();
  crossEntrance(session, 'R_MAIN');
  expect(getReadouts(session).cough).toBe(25);
});

test('entering the left main bronchus after a spray raises the cough by 5', () => {
  const session = createSessionAtCarina();
  sprayLidocaine(session);
  crossEntrance(session, 'L_MAIN');
  expect(getReadouts(session).cough).toBe(5);
});

test('a spray no longer protects after 10 minutes', () => {
  const session = createSessionAtCarina();
  sprayLidocaine(session);
  waitFor(session, 600000);
  crossEntrance(session, 'L_MAIN');
  expect(getLastEvent(session, 'zoneEntry').coughRise).toBe(25);
});

test('withdrawing into a zone is not an entry', () => {
  const session = createSessionAtCarina();
  driveToNode(session, 'R_UPPER');
  holdMotion(session, 'withdraw', 6000);
  expect([countEntries(session, 'R_main'), countEntries(session, 'trachea')]).toEqual([1, 1]);
});

test.each([
  ['less', 1000, 1],
  ['more', 1600, 2],
])('returning from %s than 1 cm outside a zone', (_, withdrawMs, expectedEntryCount) => {
  const session = createSessionAtCarina();
  crossEntrance(session, 'R_MAIN');
  holdMotion(session, 'withdraw', withdrawMs);
  crossEntrance(session, 'R_MAIN');
  expect(countEntries(session, 'R_main')).toBe(expectedEntryCount);
});
