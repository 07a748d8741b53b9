export function isCompleted(summary) {
  return summary.state === 'completed';
}

export function isUnguidedFullExam(summary) {
  return summary.isFullExam && !summary.isGuided;
}

export function selectHasCompletedRun({ summaries }) {
  return summaries.some(isCompleted);
}

function isBetter(summary, other) {
  return summary.total === other.total
    ? summary.elapsedMs <= other.elapsedMs
    : summary.total > other.total;
}

/** Returns the summary of the best unguided full exam, or null. The faster run wins a tie. */
export function selectPersonalBest({ summaries }) {
  return summaries
    .filter(isUnguidedFullExam)
    .reduce((best, summary) => (!best || isBetter(summary, best) ? summary : best), null);
}

/** Returns the summary of the last completed run of the same case before `run`, or null. */
export function findPreviousAttempt(summaries, run) {
  const runIndex = summaries.findIndex((summary) => summary.id === run.id);
  const isSameCase = ({ seed, difficulty }) =>
    seed === run.case.seed && difficulty === run.case.difficulty;
  const olderSummaries = summaries.slice(runIndex + 1);
  return olderSummaries.find((summary) => isCompleted(summary) && isSameCase(summary)) ?? null;
}
