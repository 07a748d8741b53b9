import { getSegments } from '../../airway/tree';
import { createReplay } from '../../simulation/replay';
import { createRun } from '../../simulation/run';
import { completeSession } from '../../simulation/session';
import { encodeRunEntries } from '../../storage/runEntries';
import { createTestSession, ENDED_AT } from './learner';

const FIRST_RUN_EPOCH_MS = Date.UTC(2026, 2, 2, 12);
const RUN_INTERVAL_MS = 3600000;

/**
 * Returns stored entries with one run for each of `runOptions`, oldest first, with the ids run-1,
 * run-2 and so on. By default a run is an unguided full exam, and a null `total` makes it abandoned.
 */
export function createRunEntries(runOptions) {
  const session = createTestSession();
  completeSession(session, ENDED_AT);
  const baseRun = createRun(session);
  const segmentIds = getSegments().map((segment) => segment.id);

  const entries = runOptions.flatMap(({ total = 80, isFullExam = true, ...fields }, index) => {
    const id = `run-${index + 1}`;
    const createdAtMs = FIRST_RUN_EPOCH_MS + index * RUN_INTERVAL_MS;
    const run = {
      ...baseRun,
      id,
      createdAt: new Date(createdAtMs).toISOString(),
      state: total === null ? 'abandoned' : 'completed',
      result: total === null ? null : { ...baseRun.result, sessionId: id, total },
      visitedNodeIds: isFullExam ? segmentIds : [],
      biopsySuccess: isFullExam,
      elapsedMs: 600000,
      ...fields,
    };
    return encodeRunEntries(run, createReplay(session), createdAtMs);
  });
  return Object.fromEntries(entries);
}
