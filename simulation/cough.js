import { SEDATED_LEVEL } from './sedation';

export const MAX_COUGH = 100;
/** From this level the view shakes and the tip is pushed back. */
export const SEVERE_COUGH = 70;
export const UNANAESTHETISED_ENTRY_RISE = 25;
export const ANAESTHETISED_ENTRY_RISE = 5;
export const CONTACT_RISE = 10;
const REARM_COUGH = 60;
const AWAKE_DECAY_PER_SECOND = 5;
const SEDATED_DECAY_PER_SECOND = 10;
const MIN_SHAKE_DURATION_MS = 700;

// In thousandths of a point, a rate in points a second is a whole number a millisecond.
const MILLIPOINTS_PER_POINT = 1000;

export function createCough() {
  return { millipoints: 0, isPushBackArmed: true, isExpulsionArmed: true };
}

/** Returns the meter's value, rounded up so that a rise is displayed in full before it decays. */
export function getCoughLevel(cough) {
  return Math.ceil(cough.millipoints / MILLIPOINTS_PER_POINT);
}

export function hasCoughReached(cough, level) {
  return cough.millipoints >= level * MILLIPOINTS_PER_POINT;
}

function getDecayRate(sedationGauge) {
  return sedationGauge >= SEDATED_LEVEL ? SEDATED_DECAY_PER_SECOND : AWAKE_DECAY_PER_SECOND;
}

export function decayCough(cough, sedationGauge, durationMs) {
  cough.millipoints = Math.max(0, cough.millipoints - getDecayRate(sedationGauge) * durationMs);
  if (!hasCoughReached(cough, REARM_COUGH)) {
    cough.isPushBackArmed = true;
    cough.isExpulsionArmed = true;
  }
}

/**
 * Adds `coughRise` points to the patient's meter. Returns the fields for the event that caused the
 * rise: `shakeMs` is how long the view shakes, 0 unless the cough is severe.
 */
export function raiseCough(patient, coughRise) {
  const { cough } = patient;
  cough.millipoints = Math.min(
    cough.millipoints + coughRise * MILLIPOINTS_PER_POINT,
    MAX_COUGH * MILLIPOINTS_PER_POINT,
  );
  patient.peakCough = Math.max(patient.peakCough, getCoughLevel(cough));

  const excessMillipoints = cough.millipoints - SEVERE_COUGH * MILLIPOINTS_PER_POINT;
  if (excessMillipoints < 0) return { coughRise, shakeMs: 0 };
  const severeDurationMs = Math.ceil(excessMillipoints / getDecayRate(patient.sedation.gauge));
  return { coughRise, shakeMs: Math.max(severeDurationMs, MIN_SHAKE_DURATION_MS) };
}
