export const RETRY_DELAY_MS = 5000;

/**
 * Runs write jobs one at a time, in order. A job is an idempotent async function.
 *
 * A job replaces the pending job of the same `subject`, so stale data never overwrites newer data.
 * A failed job is retried every RETRY_DELAY_MS and does not block the other subjects: on a full
 * disk, a deletion must still run.
 */
export function createWriteQueue({ clock, onFailureChange }) {
  const pendingJobs = new Map();
  const failedSubjects = new Set();
  let tail = Promise.resolve();
  let retryTimer = null;

  function publishStatus() {
    const hasFailure = failedSubjects.size > 0;
    if (hasFailure) retryTimer ??= clock.setTimer(retryFailedJobs, RETRY_DELAY_MS);
    else cancelRetry();
    onFailureChange(hasFailure);
  }

  function cancelRetry() {
    if (retryTimer !== null) clock.clearTimer(retryTimer);
    retryTimer = null;
  }

  async function runJob(subject, job) {
    if (pendingJobs.get(subject) !== job) return;
    try {
      await job();
      if (pendingJobs.get(subject) === job) pendingJobs.delete(subject);
      failedSubjects.delete(subject);
    } catch {
      if (pendingJobs.has(subject)) failedSubjects.add(subject);
    }
    publishStatus();
  }

  /** Resolves after the first attempt of `job`, and never rejects. */
  function enqueueJob(subject, job) {
    pendingJobs.set(subject, job);
    tail = tail.then(() => runJob(subject, job));
    return tail;
  }

  function retryFailedJobs() {
    cancelRetry();
    failedSubjects.forEach((subject) => enqueueJob(subject, pendingJobs.get(subject)));
  }

  /** Drops the pending jobs whose subject satisfies `predicate`. A running job still completes. */
  function discardJobs(predicate) {
    for (const subject of [...pendingJobs.keys()].filter(predicate)) {
      pendingJobs.delete(subject);
      failedSubjects.delete(subject);
    }
  }

  return { enqueueJob, discardJobs };
}
