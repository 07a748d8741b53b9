import { isCompleted, isUnguidedFullExam } from '../../store/historySelectors';
import { isImprovement } from '../run/runMetrics';

export const MAX_POINT_COUNT = 30;

const COMPARISON_WINDOW_SIZE = 5;
const MIN_COHORT_SIZE = 2;

/** Returns the completed runs oldest first, as `{ runNumber, summary }`. */
export function listScoredRuns(summaries) {
  return summaries
    .filter(isCompleted)
    .reverse()
    .map((summary, index) => ({ runNumber: index + 1, summary }));
}

/**
 * Returns `{ name, runs }`: the strictest group of `scoredRuns` that is large enough to compare.
 * An exam that ends early is fast and scores well, so it must not pass for progress.
 */
export function selectCohort(scoredRuns) {
  const fullExams = scoredRuns.filter(({ summary }) => summary.isFullExam);
  const unguidedExams = fullExams.filter(({ summary }) => isUnguidedFullExam(summary));
  if (unguidedExams.length >= MIN_COHORT_SIZE) return { name: 'unguided', runs: unguidedExams };
  if (fullExams.length >= MIN_COHORT_SIZE) return { name: 'full', runs: fullExams };
  return { name: 'completed', runs: scoredRuns };
}

function computeMean(runs, metric) {
  return runs.reduce((sum, { summary }) => sum + metric.getValue(summary), 0) / runs.length;
}

/** Compares the latest `windowSize` of `runs` with the first `windowSize`. */
export function computeTrend(runs, metric) {
  const windowSize = runs.length >= 2 * COMPARISON_WINDOW_SIZE ? COMPARISON_WINDOW_SIZE : 1;
  const startValue = Math.round(computeMean(runs.slice(0, windowSize), metric));
  const endValue = Math.round(computeMean(runs.slice(-windowSize), metric));
  const change = endValue - startValue;
  return { windowSize, startValue, endValue, change, isImprovement: isImprovement(metric, change) };
}

/** Returns at most MAX_POINT_COUNT points. With more `runs`, each is the mean of a group. */
export function createPoints(runs, metric) {
  const pointCount = Math.min(runs.length, MAX_POINT_COUNT);
  const getStartIndex = (pointIndex) => Math.floor((pointIndex * runs.length) / pointCount);
  return Array.from({ length: pointCount }, (_, pointIndex) => {
    const group = runs.slice(getStartIndex(pointIndex), getStartIndex(pointIndex + 1));
    const { runNumber, summary } = group.at(-1);
    const { isFullExam, isGuided } = summary;
    return { runNumber, value: computeMean(group, metric), isFullExam, isGuided };
  });
}
