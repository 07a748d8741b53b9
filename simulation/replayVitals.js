import { decayCough, getCoughLevel, raiseCough } from './cough';
import { BASELINE_SPO2 } from './oxygenSaturation';
import { createPatient, getNextBoundaryMs, stepPatient } from './patient';
import { computeSedationLevel, isDoseRising, roundSedationLevel } from './sedation';

function createCheckpoint({ elapsedMs, cough, sedation, oxygen }) {
  return {
    tMs: elapsedMs,
    cough: { ...cough },
    doseTimesMs: [...sedation.doseTimesMs],
    sedationGauge: sedation.gauge,
    spo2: oxygen.spo2,
  };
}

function isDrugActing({ elapsedMs, sedationLevel, sedation, oxygen }) {
  return sedationLevel > 0 || isDoseRising(sedation, elapsedMs) || oxygen.spo2 < BASELINE_SPO2;
}

function advancePatient(patient, endMs, checkpoints) {
  while (patient.elapsedMs < endMs) {
    const stepEndMs = isDrugActing(patient) ? Math.min(endMs, getNextBoundaryMs(patient)) : endMs;
    stepPatient(patient, stepEndMs - patient.elapsedMs);
    const last = checkpoints[checkpoints.length - 1];
    if (patient.sedation.gauge !== last.sedationGauge || patient.oxygen.spo2 !== last.spo2) {
      checkpoints.push(createCheckpoint(patient));
    }
  }
}

/**
 * Simulates the patient of `run` again from its doses and cough rises. Returns a checkpoint for
 * each of them and for each change of the gauge or SpO2, so that only decay lies in between.
 */
export function buildVitalsTimeline({ events, elapsedMs }) {
  const patient = createPatient();
  const checkpoints = [createCheckpoint(patient)];
  for (const { type, tMs, coughRise } of events) {
    if (type !== 'dose' && !coughRise) continue;
    advancePatient(patient, tMs, checkpoints);
    if (type === 'dose') patient.sedation.doseTimesMs.push(tMs);
    else raiseCough(patient, coughRise);
    checkpoints.push(createCheckpoint(patient));
  }
  advancePatient(patient, elapsedMs, checkpoints);
  return checkpoints;
}

/** Returns the readouts at `timeMs`, given the last `checkpoint` at or before it. */
export function computeVitals(checkpoint, timeMs) {
  const { sedationGauge, spo2 } = checkpoint;
  const cough = { ...checkpoint.cough };
  decayCough(cough, sedationGauge, timeMs - checkpoint.tMs);
  return {
    cough: getCoughLevel(cough),
    sedation: roundSedationLevel(computeSedationLevel(checkpoint.doseTimesMs, timeMs)),
    sedationGauge,
    spo2,
  };
}
