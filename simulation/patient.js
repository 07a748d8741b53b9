import { recordEvent } from './events';
import { isDesaturated, stepOxygen } from './oxygenSaturation';
import { computeSedationGauge, computeSedationLevel, SEDATED_LEVEL } from './sedation';
import { promoteState } from './sessionState';

/** Brings the sedation level, its gauge and the session state up to the session's time. */
export function updateSedation(session) {
  const { sedation } = session;
  session.sedationLevel = computeSedationLevel(sedation.doseTimesMs, session.elapsedMs);
  sedation.gauge = computeSedationGauge(sedation.gauge, session.sedationLevel);
  if (session.sedationLevel >= SEDATED_LEVEL && !sedation.hasReachedTarget) {
    sedation.hasReachedTarget = true;
    promoteState(session, 'sedated');
    recordEvent(session, 'sedated');
  }
}

/** Advances SpO2 by `durationMs`, and records each crossing of the safe threshold. */
export function updateOxygen(session, durationMs) {
  const { oxygen } = session;
  const wasDesaturated = isDesaturated(oxygen);
  stepOxygen(oxygen, session.sedationLevel, durationMs);
  session.minSpO2 = Math.min(session.minSpO2, oxygen.spo2);
  if (isDesaturated(oxygen) !== wasDesaturated) {
    recordEvent(session, wasDesaturated ? 'spo2Recovered' : 'oversedation');
  }
}
