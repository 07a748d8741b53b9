import { clamp } from '../utils/math';

export const BASELINE_SPO2 = 98;
export const MIN_SPO2 = 80;
/** Advance is blocked while SpO2 is below this value. */
export const SAFE_SPO2 = 90;
/** SpO2 falls while the sedation level is above this value. */
export const OVERSEDATION_LEVEL = 4;
const MS_PER_POINT = 5000;

/** `trendMs` is the progress to the next point: negative while falling, positive while rising. */
export function createOxygen() {
  return { spo2: BASELINE_SPO2, trendMs: 0 };
}

/** Advances `oxygen` by `durationMs`, which must be a divisor of 5000. */
export function stepOxygen(oxygen, sedationLevel, durationMs) {
  const direction = sedationLevel > OVERSEDATION_LEVEL ? -1 : 1;
  const nextSpo2 = clamp(oxygen.spo2 + direction, MIN_SPO2, BASELINE_SPO2);
  if (nextSpo2 === oxygen.spo2 || Math.sign(oxygen.trendMs) === -direction) oxygen.trendMs = 0;
  if (nextSpo2 === oxygen.spo2) return;

  oxygen.trendMs += direction * durationMs;
  if (Math.abs(oxygen.trendMs) >= MS_PER_POINT) {
    oxygen.spo2 = nextSpo2;
    oxygen.trendMs = 0;
  }
}

export function isDesaturated(oxygen) {
  return oxygen.spo2 < SAFE_SPO2;
}
