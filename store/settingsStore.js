import { createStore } from 'zustand/vanilla';

import { createDefaultSettings } from '../storage/schemas/settings';

export function createSettingsStore({ storage, deviceLanguage }) {
  return createStore((set, get) => ({
    ...createDefaultSettings(deviceLanguage),

    async loadSettings(keys) {
      set((await storage.settings.load(keys)) ?? {});
    },

    updateSettings(patch) {
      set(patch);
      const { loadSettings, updateSettings, ...settings } = get();
      storage.settings.save(settings);
    },
  }));
}
