import { createInMemoryKeyValueStore } from '../../dev/inMemoryKeyValueStore';
import { createKey, filterKeys, RECORD_KINDS } from '../../storage/keys';
import { encodeRecord } from '../../storage/records';

/** A stand-in for AsyncStorage that can fill up and that records its content after each write. */
export function createMemoryKeyValueStore(initialEntries = {}) {
  const values = new Map(Object.entries(initialEntries));
  const baseStore = createInMemoryKeyValueStore(values);
  const getEntries = () => Object.fromEntries(values);
  let isFull = false;
  let snapshots = null;

  async function removeItem(key) {
    await baseStore.removeItem(key);
    snapshots?.push(getEntries());
  }

  return {
    ...baseStore,
    async setItem(key, value) {
      if (isFull) throw new Error(`Cannot write ${key}: database or disk is full`);
      await baseStore.setItem(key, value);
      snapshots?.push(getEntries());
    },
    removeItem,
    // iOS removes the keys one by one, without a transaction.
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },

    getEntries,
    /** Returns the payload of each record of `kind`, without validating it. */
    readRecords: (kind) =>
      filterKeys([...values.keys()], kind).map((key) => JSON.parse(values.get(key)).data),
    setFull(value) {
      isFull = value;
    },
    /** Returns a live array: the present entries, then the entries after each further write. */
    recordSnapshots() {
      snapshots = [getEntries()];
      return snapshots;
    },
  };
}

/** Returns `initialEntries` that hold `settings`. Omitted fields load as their defaults. */
export function createSettingsEntries(settings) {
  return { [createKey(RECORD_KINDS.settings, 1)]: encodeRecord(settings) };
}
