import { FORCEPS_BITE_MS, FORCEPS_DURATION_MS, getEffects } from '../../simulation/effects';
import { applySuction, sprayLidocaine, takeBiopsy } from '../../simulation/tools';
import {
  createSessionIn,
  createTestSession,
  driveIntoWall,
  driveToLesion,
  getLastEvent,
  holdMotion,
  waitFor,
} from '../support/learner';

function createSessionAtBiopsy() {
  const session = createTestSession();
  driveToLesion(session);
  takeBiopsy(session);
  return session;
}

test('a new session has no effect', () => {
  expect(Object.values(getEffects(createTestSession())).filter(Boolean)).toEqual([]);
});

test('fresh spray fades and leaves a blur', () => {
  const session = createTestSession();
  sprayLidocaine(session);
  expect(getEffects(session).spray).toBe(1);
  waitFor(session, 60000);
  expect(getEffects(session)).toMatchObject({ spray: 0, blur: 0.3 });
});

test('suction clears the blur', () => {
  const session = createTestSession();
  sprayLidocaine(session);
  applySuction(session);
  waitFor(session, 500);
  expect(getEffects(session).blur).toBe(0);
});

test('the view is tinted until the tip leaves the wall', () => {
  const session = createSessionIn('CARINA');
  driveIntoWall(session);
  waitFor(session, 5000);
  expect(getEffects(session).contact).toBeGreaterThan(0);
  holdMotion(session, 'withdraw', 1000);
  expect(getEffects(session).contact).toBe(0);
});

test('a severe cough shakes the view, and then stops', () => {
  const session = createSessionIn('CARINA');
  driveIntoWall(session);
  while (!getLastEvent(session, 'pushBack')) {
    waitFor(session, 1000);
    holdMotion(session, 'advance', 50);
  }
  expect(getEffects(session).cough).toBe(1);
  waitFor(session, 3000);
  expect(getEffects(session).cough).toBe(0);
});

test('the lesion does not bleed before the forceps bite', () => {
  const session = createSessionAtBiopsy();
  waitFor(session, FORCEPS_BITE_MS);
  expect(getEffects(session)).toMatchObject({ bleeding: 0, blood: 0 });
  expect(getEffects(session).forceps.progress).toBeCloseTo(0.55);
});

test('the forceps retract', () => {
  const session = createSessionAtBiopsy();
  waitFor(session, FORCEPS_DURATION_MS);
  expect(getEffects(session).forceps).toBeNull();
});

test('suction clears the blood from the lens but not from the lesion', () => {
  const session = createSessionAtBiopsy();
  waitFor(session, 5000);
  expect(getEffects(session).blood).toBe(1);
  applySuction(session);
  waitFor(session, 500);
  expect(getEffects(session)).toMatchObject({ blood: 0, bleeding: 1 });
});
