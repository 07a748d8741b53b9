import { createCough, decayCough } from './cough';
import { createOxygen, stepOxygen } from './oxygenSaturation';
import {
  computeSedationGauge,
  computeSedationLevel,
  createSedation,
  getPeakTimeMs,
} from './sedation';

/** Sub-steps end on multiples of this, so that sampled rules are independent of the frame rate. */
const TICK_MS = 50;

/** Returns the fields of a session that change with time alone. */
export function createPatient() {
  return {
    elapsedMs: 0,
    sedationLevel: 0,
    peakCough: 0,
    sedation: createSedation(),
    oxygen: createOxygen(),
    cough: createCough(),
  };
}

/** The sedation peak lasts an instant, so a sub-step ends on it as well as on each tick. */
export function getNextBoundaryMs({ elapsedMs, sedation }) {
  const tickMs = elapsedMs - (elapsedMs % TICK_MS) + TICK_MS;
  const peakTimeMs = getPeakTimeMs(sedation);
  return peakTimeMs > elapsedMs ? Math.min(tickMs, peakTimeMs) : tickMs;
}

/**
 * Advances `patient` by the integer `durationMs`, which must not pass the next boundary while a
 * drug is acting. Returns whether the step ended on a tick.
 */
export function stepPatient(patient, durationMs) {
  const { sedation } = patient;
  patient.elapsedMs += durationMs;
  decayCough(patient.cough, sedation.gauge, durationMs);
  patient.sedationLevel = computeSedationLevel(sedation.doseTimesMs, patient.elapsedMs);
  sedation.gauge = computeSedationGauge(sedation.gauge, patient.sedationLevel);
  const isTick = durationMs > 0 && patient.elapsedMs % TICK_MS === 0;
  if (isTick) stepOxygen(patient.oxygen, patient.sedationLevel, TICK_MS);
  return isTick;
}
