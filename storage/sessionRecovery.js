import { createKey, filterIds, RECORD_KINDS } from './keys';
import { encodeRecord, readRecord, readRecords } from './records';
import { summarizeRun } from './runSummary';
import { RUN_RECORD_SCHEMA, SUMMARY_RECORD_SCHEMA } from './schemas/run';
import { AUTOSAVE_RECORD_SCHEMA } from './schemas/session';

// A session is in history exactly when its `run` key exists. These functions read the `keys` that
// a launch finds, whichever write the previous process was killed after.

/** Starts a write that the next launch repeats if it fails, so it needs no retry or notice. */
export function ignoreFailure(write) {
  write.catch(() => {});
}

/** Returns the keys left by an interrupted finish or deletion. */
export function findOrphanKeys(keys) {
  const runIds = new Set(filterIds(keys, RECORD_KINDS.run));
  const autosaveIds = new Set(filterIds(keys, RECORD_KINDS.autosave));
  const selectKeys = (kind, isOrphan) =>
    filterIds(keys, kind)
      .filter(isOrphan)
      .map((id) => createKey(kind, id));
  const isDeleted = (id) => !runIds.has(id) && !autosaveIds.has(id);

  return [
    ...selectKeys(RECORD_KINDS.autosave, (id) => runIds.has(id)),
    ...selectKeys(RECORD_KINDS.summary, isDeleted),
    ...selectKeys(RECORD_KINDS.replay, isDeleted),
  ];
}

/** Resolves to the newest readable autosave that is not in history, or null. */
export async function readResumableSession({ keyValueStore, reportUnreadable }, keys) {
  let newestSession = null;
  for (const id of filterIds(keys, RECORD_KINDS.autosave)) {
    if (keys.includes(createKey(RECORD_KINDS.run, id))) continue;
    const key = createKey(RECORD_KINDS.autosave, id);
    const session = await readRecord(keyValueStore, key, AUTOSAVE_RECORD_SCHEMA);
    if (!session) reportUnreadable(key);
    else if (!newestSession || session.createdAt > newestSession.createdAt) newestSession = session;
  }
  return newestSession;
}

/** Resolves to `{ sequence, summary }` for each readable run, newest first. */
export async function readSummaryRecords({ keyValueStore, reportUnreadable }, keys) {
  const runIds = filterIds(keys, RECORD_KINDS.run);
  const storedIds = new Set(filterIds(keys, RECORD_KINDS.summary));
  const records = await readRecords(
    keyValueStore,
    RECORD_KINDS.summary,
    runIds,
    SUMMARY_RECORD_SCHEMA,
  );

  for (const id of runIds.filter((runId) => !records.has(runId))) {
    const runKey = createKey(RECORD_KINDS.run, id);
    const runRecord = await readRecord(keyValueStore, runKey, RUN_RECORD_SCHEMA);
    if (!runRecord) {
      reportUnreadable(runKey);
      continue;
    }
    const record = { sequence: runRecord.sequence, summary: summarizeRun(runRecord.run) };
    records.set(id, record);
    if (!storedIds.has(id)) {
      ignoreFailure(
        keyValueStore.setItem(createKey(RECORD_KINDS.summary, id), encodeRecord(record)),
      );
    }
  }
  return [...records.values()].sort((first, second) => second.sequence - first.sequence);
}
