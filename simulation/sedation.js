import { clamp } from '../utils/math';

export const DOSE_MG = 1;
const MAX_TOTAL_MG = 5;
const ONSET_DURATION_MS = 90000;
export const SEDATED_LEVEL = 2;
export const MAX_SEDATION_GAUGE = 5;
/** The level falls by 0.02 a second. */
const DECAY_MS_PER_LEVEL = 50000;

// The least common multiple of both durations makes every millisecond a whole number of units.
const UNITS_PER_LEVEL = 450000;
const RISE_UNITS_PER_MS = UNITS_PER_LEVEL / ONSET_DURATION_MS;
const DECAY_UNITS_PER_MS = UNITS_PER_LEVEL / DECAY_MS_PER_LEVEL;

export function createSedation() {
  return { doseTimesMs: [], gauge: 0, hasReachedTarget: false };
}

function applyDecay(units, durationMs) {
  return Math.max(0, units - Math.max(0, durationMs) * DECAY_UNITS_PER_MS);
}

/** Returns the pooled level at `timeMs`, which must not precede the last of `doseTimesMs`. */
export function computeSedationLevel(doseTimesMs, timeMs) {
  let units = 0;
  let riseEndMs = 0;
  for (const doseTimeMs of doseTimesMs) {
    units = applyDecay(units, doseTimeMs - riseEndMs);
    units += Math.min(timeMs - doseTimeMs, ONSET_DURATION_MS) * RISE_UNITS_PER_MS;
    riseEndMs = doseTimeMs + ONSET_DURATION_MS;
  }
  return applyDecay(units, timeMs - riseEndMs) / UNITS_PER_LEVEL;
}

/** Returns the time at which the last dose stops rising, or 0 without a dose. */
export function getPeakTimeMs({ doseTimesMs }) {
  return doseTimesMs.length === 0 ? 0 : doseTimesMs[doseTimesMs.length - 1] + ONSET_DURATION_MS;
}

export function isDoseRising(sedation, timeMs) {
  return timeMs < getPeakTimeMs(sedation);
}

/** Returns the highest level from `timeMs` onwards if no further dose is given. */
export function computeUpcomingPeakLevel(sedation, timeMs) {
  return computeSedationLevel(sedation.doseTimesMs, Math.max(timeMs, getPeakTimeMs(sedation)));
}

export function canGiveDose({ doseTimesMs }) {
  return (doseTimesMs.length + 1) * DOSE_MG <= MAX_TOTAL_MG;
}

/** The gauge moves only when `level` reaches the next integer, in either direction. */
export function computeSedationGauge(previousGauge, level) {
  return clamp(previousGauge, Math.floor(level), Math.ceil(level));
}

/** Rounds `level` to the steps of 0.1 in which it is displayed. */
export function roundSedationLevel(level) {
  return Math.round(level * 10) / 10;
}
