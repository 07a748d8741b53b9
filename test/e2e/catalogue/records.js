import { createSampleEntries } from '../../../dev/sampleEntries';
import { createKey, filterKeys, RECORD_KINDS } from '../../../storage/keys';
import { encodeRecord } from '../../../storage/records';

export function createAutosaveEntries(session) {
  return { [createKey(RECORD_KINDS.autosave, session.id)]: encodeRecord(session) };
}

/** Returns the sample learner's runs and quiz progress, without their settings. */
export function createPracticeEntries() {
  const entries = Object.fromEntries(createSampleEntries(Date.now()));
  filterKeys(Object.keys(entries), RECORD_KINDS.settings).forEach((key) => delete entries[key]);
  return entries;
}

/** Returns `entries` with every record of `kind` unreadable. */
export function corruptRecords(entries, kind) {
  const keys = filterKeys(Object.keys(entries), kind);
  return { ...entries, ...Object.fromEntries(keys.map((key) => [key, '{'])) };
}
