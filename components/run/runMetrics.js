import { formatSeconds } from '../../utils/format';
import { toWholeSeconds } from '../../utils/units';

/** `getValue` returns a whole number of the metric's unit: points, seconds or contacts. */
export const METRICS = {
  score: { getValue: (summary) => summary.total, formatValue: String, isHigherBetter: true },
  time: {
    getValue: (summary) => toWholeSeconds(summary.elapsedMs),
    formatValue: formatSeconds,
    isHigherBetter: false,
  },
  contacts: {
    getValue: (summary) => summary.contactCount,
    formatValue: String,
    isHigherBetter: false,
  },
};

export function isImprovement({ isHigherBetter }, change) {
  return isHigherBetter ? change > 0 : change < 0;
}
