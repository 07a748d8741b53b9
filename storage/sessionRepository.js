import { createKey, filterIds, RECORD_KINDS } from './keys';
import { encodeRecord, readRecord } from './records';
import { encodeRunEntries } from './runEntries';
import { REPLAY_RECORD_SCHEMA } from './schemas/replay';
import { RUN_RECORD_SCHEMA } from './schemas/run';
import {
  findOrphanKeys,
  ignoreFailure,
  readResumableSession,
  readSummaryRecords,
} from './sessionRecovery';

// The autosave goes first: without its run, it would be offered for resume again.
const DELETION_ORDER = [
  RECORD_KINDS.autosave,
  RECORD_KINDS.run,
  RECORD_KINDS.summary,
  RECORD_KINDS.replay,
];
const SESSION_SUBJECT_PREFIX = 'session:';
const CLEAR_SUBJECT = 'sessions';

/** Stores the autosave, run, summary and replay of each session. */
export function createSessionRepository(context) {
  const { keyValueStore, writeQueue, reportUnreadable } = context;
  const unsavedRecords = new Map();
  const idsSinceClear = new Set();
  let summaryLoad = Promise.resolve();
  let lastSequence = 0;

  function enqueueSessionJob(id, job) {
    idsSinceClear.add(id);
    return writeQueue.enqueueJob(SESSION_SUBJECT_PREFIX + id, job);
  }

  /** Returns a sort key above all earlier ones, even if the system clock was set back. */
  function allocateSequence(run) {
    lastSequence = Math.max(Date.parse(run.createdAt), lastSequence + 1);
    return lastSequence;
  }

  return {
    loadResumableSession: (keys) => readResumableSession(context, keys),

    /** Resolves to the summaries of the runs in `keys`, newest first. */
    loadSummaries(keys) {
      const orphanKeys = findOrphanKeys(keys);
      if (orphanKeys.length > 0) ignoreFailure(keyValueStore.multiRemove(orphanKeys));
      summaryLoad = readSummaryRecords(context, keys).then((records) => {
        lastSequence = records[0]?.sequence ?? 0;
        return records.map((record) => record.summary);
      });
      return summaryLoad;
    },

    async loadRun(id) {
      if (unsavedRecords.has(id)) return unsavedRecords.get(id).run;
      const key = createKey(RECORD_KINDS.run, id);
      const record = await readRecord(keyValueStore, key, RUN_RECORD_SCHEMA);
      return record?.run ?? null;
    },

    /** Reports the run and drops its derived summary, so that each launch reads the run itself. */
    markRunUnreadable(id) {
      reportUnreadable(createKey(RECORD_KINDS.run, id));
      ignoreFailure(keyValueStore.removeItem(createKey(RECORD_KINDS.summary, id)));
    },

    async loadReplay(id) {
      if (unsavedRecords.has(id)) return unsavedRecords.get(id).replay;
      const key = createKey(RECORD_KINDS.replay, id);
      const replay = await readRecord(keyValueStore, key, REPLAY_RECORD_SCHEMA);
      if (!replay) reportUnreadable(key);
      return replay;
    },

    saveAutosave(session) {
      const text = encodeRecord(session);
      return enqueueSessionJob(session.id, () =>
        keyValueStore.setItem(createKey(RECORD_KINDS.autosave, session.id), text),
      );
    },

    saveRun(run, replay) {
      const { id } = run;
      let sequence = null;
      unsavedRecords.set(id, { run, replay });
      return enqueueSessionJob(id, async () => {
        await summaryLoad;
        sequence ??= allocateSequence(run);
        for (const [key, text] of encodeRunEntries(run, replay, sequence)) {
          await keyValueStore.setItem(key, text);
        }
        await keyValueStore.removeItem(createKey(RECORD_KINDS.autosave, id));
        unsavedRecords.delete(id);
      });
    },

    deleteRun(id) {
      unsavedRecords.delete(id);
      return enqueueSessionJob(id, async () => {
        for (const kind of DELETION_ORDER) await keyValueStore.removeItem(createKey(kind, id));
      });
    },

    /** Removes every record, unreadable ones included. A retry spares sessions saved since. */
    clear() {
      unsavedRecords.clear();
      idsSinceClear.clear();
      writeQueue.discardJobs((subject) => subject.startsWith(SESSION_SUBJECT_PREFIX));
      return writeQueue.enqueueJob(CLEAR_SUBJECT, async () => {
        await summaryLoad;
        const keys = await keyValueStore.getAllKeys();
        for (const kind of DELETION_ORDER) {
          const ids = filterIds(keys, kind).filter((id) => !idsSinceClear.has(id));
          if (ids.length > 0) await keyValueStore.multiRemove(ids.map((id) => createKey(kind, id)));
        }
      });
    },
  };
}
