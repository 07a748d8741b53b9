import { createStorage } from '../storage/createStorage';
import { createQuizStore } from './quizStore';
import { createSettingsStore } from './settingsStore';
import { createStorageStatusStore } from './storageStatusStore';

export function createStores(dependencies) {
  const storageStatus = createStorageStatusStore();
  const storage = createStorage(dependencies, {
    onUnreadable: storageStatus.getState().addUnreadableKey,
    onFailureChange: storageStatus.getState().setWriteFailure,
  });
  const settings = createSettingsStore({ storage, deviceLanguage: dependencies.deviceLanguage });
  const quiz = createQuizStore({ storage });

  return { dependencies, storage, storageStatus, settings, quiz };
}

/** Resolves when the first screen can show, and never rejects. Call it after `loadAirway`. */
export async function loadStores({ storage, settings, quiz }) {
  const keys = await storage.listKeys();
  await Promise.all([settings.getState().loadSettings(keys), quiz.getState().loadProgress(keys)]);
}
