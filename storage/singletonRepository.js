import { createKey, filterIds, filterKeys } from './keys';
import { encodeRecord, readRecord } from './records';

/**
 * Stores the one record of `kind` (settings or quiz). The oldest readable key is the active one.
 * If there is none, a new key is used, so an unreadable record is never overwritten.
 */
export function createSingletonRepository(context, kind, schema) {
  const { keyValueStore, clock, writeQueue, reportUnreadable } = context;
  let activeId = clock.getEpochMs();

  return {
    /** Resolves to the payload, or null if none of `keys` holds a readable one. */
    async load(keys) {
      const ids = filterIds(keys, kind).map(Number).filter(Number.isInteger);
      for (const id of ids.sort((first, second) => first - second)) {
        const data = await readRecord(keyValueStore, createKey(kind, id), schema);
        if (data) {
          activeId = id;
          return data;
        }
        reportUnreadable(createKey(kind, id));
        activeId = Math.max(activeId, id + 1);
      }
      return null;
    },

    save(data) {
      const text = encodeRecord(data);
      return writeQueue.enqueueJob(kind, () =>
        keyValueStore.setItem(createKey(kind, activeId), text),
      );
    },

    /** Removes every record of `kind`, unreadable ones included. */
    clear() {
      return writeQueue.enqueueJob(kind, async () =>
        keyValueStore.multiRemove(filterKeys(await keyValueStore.getAllKeys(), kind)),
      );
    },
  };
}
