import { filterEvents } from '../../simulation/events';
import { createOxygen, stepOxygen } from '../../simulation/oxygenSaturation';
import { getReadouts } from '../../simulation/readouts';
import { createTestSession, giveDoses, holdMotion, waitFor } from '../support/learner';

// Five doses at time 0 keep the level above 4 from 72 s to 140 s.
function createOversedatedSession(elapsedMs) {
  const session = createTestSession();
  giveDoses(session, 5);
  holdMotion(session, 'advance', 3000);
  waitFor(session, elapsedMs - session.elapsedMs);
  return session;
}

test.each([
  [76900, 98],
  [77000, 97],
  [117000, 89],
  [140000, 85],
  [145000, 86],
  [165000, 90],
  [300000, 98],
])('%d ms after five doses SpO2 is %d', (elapsedMs, expectedSpo2) => {
  expect(createOversedatedSession(elapsedMs).oxygen.spo2).toBe(expectedSpo2);
});

test('a level of exactly 4 leaves SpO2 alone', () => {
  const session = createTestSession();
  giveDoses(session, 4);
  waitFor(session, 200000);
  expect(session.minSpO2).toBe(98);
});

test('SpO2 has a floor of 80', () => {
  const oxygen = createOxygen();
  for (let second = 0; second < 200; second += 1) stepOxygen(oxygen, 5, 1000);
  expect(oxygen.spo2).toBe(80);
});

test('Advance does nothing below 90', () => {
  const session = createOversedatedSession(120000);
  const { depthMm } = session.scope;
  holdMotion(session, 'advance', 1000);
  expect(session.scope.depthMm).toBe(depthMm);
  expect(getReadouts(session)).toMatchObject({ isAdvanceBlocked: true, canWait: true });
});

test('Withdraw works below 90', () => {
  const session = createOversedatedSession(120000);
  const { depthMm } = session.scope;
  holdMotion(session, 'withdraw', 1000);
  expect(session.scope.depthMm).toBeCloseTo(depthMm - 5);
});

test('Advance works again at 90', () => {
  const session = createOversedatedSession(165000);
  const { depthMm } = session.scope;
  holdMotion(session, 'advance', 1000);
  expect(session.scope.depthMm).toBeGreaterThan(depthMm);
});

test('the fall below 90 and the recovery are each recorded once', () => {
  const { events } = createOversedatedSession(300000);
  expect(filterEvents(events, 'oversedation')).toEqual([{ type: 'oversedation', tMs: 117000 }]);
  expect(filterEvents(events, 'spo2Recovered')).toHaveLength(1);
});
