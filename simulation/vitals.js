import { getCoughLevel } from './cough';
import { BASELINE_SPO2 } from './oxygenSaturation';

const INITIAL_INTERVAL_MS = 1000;
export const MAX_SAMPLE_COUNT = 240;

/**
 * Sample `i` holds the most abnormal value of each sign in the interval that ends at
 * `i * intervalMs`, so no peak is lost when the interval doubles to bound the sample count.
 */
export function createVitals() {
  return {
    intervalMs: INITIAL_INTERVAL_MS,
    cough: [0],
    sedationTenths: [0],
    spo2: [BASELINE_SPO2],
  };
}

function mergeSample(samples, index, value, selectExtreme) {
  samples[index] = selectExtreme(samples[index] ?? value, value);
}

function halveSamples(samples, selectExtreme) {
  const halved = [];
  samples.forEach((value, index) => {
    mergeSample(halved, Math.ceil(index / 2), value, selectExtreme);
  });
  return halved;
}

/** Merges the current vital signs into their sample. Call it at least once an interval. */
export function recordVitals(session) {
  const { vitals, elapsedMs } = session;
  if (Math.ceil(elapsedMs / vitals.intervalMs) >= MAX_SAMPLE_COUNT) {
    vitals.intervalMs *= 2;
    vitals.cough = halveSamples(vitals.cough, Math.max);
    vitals.sedationTenths = halveSamples(vitals.sedationTenths, Math.max);
    vitals.spo2 = halveSamples(vitals.spo2, Math.min);
  }
  const index = Math.ceil(elapsedMs / vitals.intervalMs);
  mergeSample(vitals.cough, index, getCoughLevel(session.cough), Math.max);
  mergeSample(vitals.sedationTenths, index, Math.round(session.sedationLevel * 10), Math.max);
  mergeSample(vitals.spo2, index, session.oxygen.spo2, Math.min);
}

/** Returns [{ tMs, cough, sedation, spo2 }] from the start of `run` to its end. */
export function getVitalsSeries({ vitals, elapsedMs }) {
  return vitals.cough.map((cough, index) => ({
    tMs: Math.min(index * vitals.intervalMs, elapsedMs),
    cough,
    sedation: vitals.sedationTenths[index] / 10,
    spo2: vitals.spo2[index],
  }));
}
