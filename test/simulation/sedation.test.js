import { getReadouts } from '../../simulation/readouts';
import { computeSedationGauge, computeSedationLevel } from '../../simulation/sedation';
import { giveMidazolam, skipTime } from '../../simulation/tools';
import { createTestSession, giveDoses, holdMotion, waitFor } from '../support/learner';

describe('computeSedationLevel', () => {
  test.each([
    ['is 0 without a dose', [], 50000, 0],
    ['rises linearly over 90 s', [0], 45000, 0.5],
    ['peaks at 1 for each dose', [0], 90000, 1],
    ['decays by 0.02 a second after the peak', [0], 100000, 0.8],
    ['does not decay while another dose is rising', [0, 60000], 150000, 2],
    ['decays between doses that do not overlap', [0, 115000], 205000, 1.5],
    ['does not fall below 0', [0, 500000], 590000, 1],
  ])('%s', (_, doseTimesMs, timeMs, expectedLevel) => {
    expect(computeSedationLevel(doseTimesMs, timeMs)).toBe(expectedLevel);
  });
});

describe('computeSedationGauge', () => {
  test.each([
    [1, 1.99, 1],
    [1, 2, 2],
    [2, 1.01, 2],
    [2, 1, 1],
  ])('moves from %d at level %d to %d', (previousGauge, level, expectedGauge) => {
    expect(computeSedationGauge(previousGauge, level)).toBe(expectedGauge);
  });
});

describe('midazolam', () => {
  test.each([0, 17, 1000, 1013])('two doses %d ms apart sedate in 90 s', (intervalMs) => {
    const session = createTestSession();
    giveMidazolam(session);
    waitFor(session, intervalMs);
    giveMidazolam(session);
    waitFor(session, 90000);
    expect(getReadouts(session)).toMatchObject({ sedationGauge: 2, state: 'sedated' });
  });

  test('a peak inside one long frame still sedates', () => {
    const session = createTestSession();
    waitFor(session, 7);
    giveDoses(session, 2);
    waitFor(session, 120000);
    expect(session.state).toBe('sedated');
  });

  test('two doses have not sedated just before the peak', () => {
    const session = createTestSession();
    giveDoses(session, 2);
    waitFor(session, 89999);
    expect(session.state).toBe('pre_sedation');
  });

  test('a sixth dose is refused and records nothing', () => {
    const session = createTestSession();
    giveDoses(session, 5);
    expect(giveMidazolam(session)).toBeNull();
    expect(session.events).toHaveLength(5);
    expect(getReadouts(session)).toMatchObject({ midazolamMgTotal: 5, canDose: false });
  });
});

describe('skipTime', () => {
  test('advances the timer by 30 s while a dose is rising', () => {
    const session = createTestSession();
    giveMidazolam(session);
    skipTime(session);
    expect(session.elapsedMs).toBe(30000);
  });

  test('is refused without a rising dose', () => {
    expect(skipTime(createTestSession())).toBe(false);
  });

  test('is refused for a rising dose after insertion', () => {
    const session = createTestSession();
    giveMidazolam(session);
    holdMotion(session, 'advance', 100);
    expect(skipTime(session)).toBe(false);
  });
});
