import { filterEvents } from './events';
import { detectFindings } from './findings';
import { measureInspection } from './inspection';
import { reviewZones, sumSprayMl } from './zoneReview';

const MAX_ADVICE_COUNT = 3;

/** Returns the unscored debrief of a completed or abandoned run. */
export function reviewRun(run) {
  const zones = reviewZones(run.events);
  const inspection = measureInspection(run);
  const findings = detectFindings(run, { zones, inspection });
  return {
    zones,
    lidocaineMl: sumSprayMl(filterEvents(run.events, 'spray')),
    inspection,
    findings,
    advice: findings.slice(0, MAX_ADVICE_COUNT),
  };
}
