import { isFullExam } from '../simulation/run';

/** Returns the few fields of `run` that History lists and charts. */
export function summarizeRun(run) {
  return {
    id: run.id,
    createdAt: run.createdAt,
    difficulty: run.case.difficulty,
    seed: run.case.seed,
    state: run.state,
    total: run.result?.total ?? null,
    elapsedMs: run.elapsedMs,
    contactCount: run.contactCount,
    isFullExam: isFullExam(run),
    isGuided: run.isGuided,
  };
}
