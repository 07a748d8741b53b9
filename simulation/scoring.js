import { clamp } from '../utils/math';
import { findWastedSprays, getFirstEntries } from './sprayWaste';

export const MAX_SCORES = {
  timeScore: 40,
  contactScore: 30,
  anaesthesiaScore: 30,
  biopsyBonus: 10,
  total: 100,
};
export const WASTED_SPRAY_PENALTY = 2;
const FULL_TIME_SCORE_MS = 300000;
const ZERO_TIME_SCORE_MS = 900000;
const ZERO_SCORE_CONTACT_COUNT = 20;

/** Multiplies before dividing, so that an exact half is not rounded down by a float error. */
function scaleScore(maxScore, numerator, denominator) {
  return Math.round((maxScore * clamp(numerator, 0, denominator)) / denominator);
}

function computeAnaesthesiaScore(events) {
  const entries = getFirstEntries(events);
  if (entries.length === 0) return 0;
  const creditedCount = entries.filter((entry) => entry.isAnaesthetised).length;
  const credit = scaleScore(MAX_SCORES.anaesthesiaScore, creditedCount, entries.length);
  return Math.max(0, credit - WASTED_SPRAY_PENALTY * findWastedSprays(events).length);
}

/** Returns the Result of a run. Each part is rounded before the sum, which is then capped. */
export function computeResult({ id, elapsedMs, contactCount, biopsySuccess, events }) {
  const timeScore = scaleScore(
    MAX_SCORES.timeScore,
    ZERO_TIME_SCORE_MS - elapsedMs,
    ZERO_TIME_SCORE_MS - FULL_TIME_SCORE_MS,
  );
  const contactScore = scaleScore(
    MAX_SCORES.contactScore,
    ZERO_SCORE_CONTACT_COUNT - contactCount,
    ZERO_SCORE_CONTACT_COUNT,
  );
  const anaesthesiaScore = computeAnaesthesiaScore(events);
  const biopsyBonus = biopsySuccess ? MAX_SCORES.biopsyBonus : 0;
  const sum = timeScore + contactScore + anaesthesiaScore + biopsyBonus;
  return {
    sessionId: id,
    timeScore,
    contactScore,
    anaesthesiaScore,
    biopsyBonus,
    total: Math.min(sum, MAX_SCORES.total),
  };
}
