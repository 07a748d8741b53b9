import { createStore } from 'zustand/vanilla';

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
  }));
}
