import { createKey, RECORD_KINDS } from './keys';
import { encodeRecord } from './records';
import { summarizeRun } from './runSummary';

/** Returns the `[key, text]` pairs that store `run`, in the order in which to write them. */
export function encodeRunEntries(run, replay, sequence) {
  const summary = summarizeRun(run);
  return [
    [createKey(RECORD_KINDS.replay, run.id), encodeRecord(replay)],
    [createKey(RECORD_KINDS.run, run.id), encodeRecord({ sequence, run })],
    [createKey(RECORD_KINDS.summary, run.id), encodeRecord({ sequence, summary })],
  ];
}
