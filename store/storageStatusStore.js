import { createStore } from 'zustand/vanilla';

import { filterKeys, RECORD_KINDS } from '../storage/keys';

export function createStorageStatusStore() {
  return createStore((set, get) => ({
    hasFailedWrite: false,
    unreadableKeys: [],

    setWriteFailure(hasFailedWrite) {
      if (hasFailedWrite !== get().hasFailedWrite) set({ hasFailedWrite });
    },

    addUnreadableKey(key) {
      const { unreadableKeys } = get();
      if (!unreadableKeys.includes(key)) set({ unreadableKeys: [...unreadableKeys, key] });
    },

    /** Forgets the unreadable records that "Delete all history" removes: all but the settings. */
    clearUnreadableHistory() {
      set({ unreadableKeys: filterKeys(get().unreadableKeys, RECORD_KINDS.settings) });
    },
  }));
}
