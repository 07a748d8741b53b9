import { getNode } from '../../airway/tree';
import { getCoughLevel, raiseCough } from '../../simulation/cough';
import { applyCoughReflex } from '../../simulation/coughReflex';
import { filterEvents } from '../../simulation/events';
import {
  createSessionIn,
  createTestSession,
  giveDoses,
  holdMotion,
  waitFor,
} from '../support/learner';

const SETTLE_MS = 20000;

function createSettledSession(nodeId) {
  const session = createSessionIn(nodeId);
  waitFor(session, SETTLE_MS);
  return session;
}

/** Returns how far the reflex moved the tip back. */
function provokeCough(session, rise) {
  const { depthMm } = session.scope;
  raiseCough(session, rise);
  applyCoughReflex(session);
  return depthMm - session.scope.depthMm;
}

describe('the meter', () => {
  test.each([
    [0, 40],
    [2, 30],
  ])('after %d doses decays from 50 to %d in 2 s', (doseCount, expectedLevel) => {
    const session = createTestSession();
    giveDoses(session, doseCount);
    waitFor(session, 100000);
    raiseCough(session, 50);
    waitFor(session, 2000);
    expect(getCoughLevel(session.cough)).toBe(expectedLevel);
  });

  test('stops at 100', () => {
    const session = createTestSession();
    raiseCough(session, 90);
    raiseCough(session, 25);
    expect(session.peakCough).toBe(100);
  });

  test('shakes the view for as long as it stays at 70 or more', () => {
    const session = createTestSession();
    expect(raiseCough(session, 69).shakeMs).toBe(0);
    expect(raiseCough(session, 11).shakeMs).toBe(2000);
  });
});

describe('push-back', () => {
  test.each([
    [69, 0],
    [70, 5],
  ])('at %d moves the tip back %d mm', (level, expectedMm) => {
    expect(provokeCough(createSettledSession('R_INTERMEDIUS'), level)).toBeCloseTo(expectedMm);
  });

  test('does not fire again while the cough stays at 60 or more', () => {
    const session = createSettledSession('R_INTERMEDIUS');
    provokeCough(session, 70);
    waitFor(session, 2000);
    expect(provokeCough(session, 10)).toBe(0);
  });

  test('fires again after the cough has fallen below 60', () => {
    const session = createSettledSession('R_INTERMEDIUS');
    provokeCough(session, 70);
    waitFor(session, 2100);
    expect(provokeCough(session, 25)).toBeCloseTo(5);
  });

  test('never moves the tip out through the larynx', () => {
    const session = createSettledSession('TRACHEA');
    provokeCough(session, 70);
    expect(session.scope.nodeId).toBe('TRACHEA');
  });
});

describe('expulsion', () => {
  test('moves the tip to 2 cm above the carina', () => {
    const session = createSettledSession('L_B10');
    provokeCough(session, 100);
    expect(session.scope.depthMm).toBeCloseTo(getNode('L_MAIN').originDepthMm - 20);
    expect(getNode(session.scope.nodeId).anaesthesiaZone).toBe('trachea');
  });

  test('does not happen from higher in the trachea', () => {
    const session = createSettledSession('TRACHEA');
    provokeCough(session, 100);
    expect(filterEvents(session.events, 'expulsion')).toEqual([]);
  });

  test('does not fire again while the cough stays at 60 or more', () => {
    const session = createSettledSession('R_MAIN');
    provokeCough(session, 100);
    holdMotion(session, 'advance', 1000);
    expect(provokeCough(session, 25)).toBe(0);
  });
});
