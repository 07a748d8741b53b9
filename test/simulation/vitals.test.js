import { getVitalsSeries, MAX_SAMPLE_COUNT } from '../../simulation/vitals';
import { createTestSession, giveDoses, holdMotion, waitFor } from '../support/learner';

function createEventfulSession(durationMs) {
  const session = createTestSession();
  giveDoses(session, 5);
  holdMotion(session, 'advance', 4000);
  waitFor(session, durationMs - session.elapsedMs);
  return session;
}

test('the series runs from the baseline at 0 to the end of the run', () => {
  const series = getVitalsSeries(createEventfulSession(10250));
  expect(series[0]).toEqual({ tMs: 0, cough: 0, sedation: 0, spo2: 98 });
  expect(series.at(-1).tMs).toBe(10250);
});

test('a 60-minute run has a bounded sample count', () => {
  expect(getVitalsSeries(createEventfulSession(3600000)).length).toBeLessThanOrEqual(
    MAX_SAMPLE_COUNT,
  );
});

test('a 60-minute run keeps the extreme of each sign', () => {
  const session = createEventfulSession(3600000);
  const series = getVitalsSeries(session);
  expect(Math.max(...series.map((sample) => sample.cough))).toBe(session.peakCough);
  expect(Math.max(...series.map((sample) => sample.sedation))).toBe(5);
  expect(Math.min(...series.map((sample) => sample.spo2))).toBe(85);
});
