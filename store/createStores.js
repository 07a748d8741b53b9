import { createStorage } from '../storage/createStorage';
import { createHistoryStore } from './historyStore';
import { createProcedureStore } from './procedureStore';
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
  const history = createHistoryStore({ storage, quiz, storageStatus });
  const procedure = createProcedureStore({ dependencies, settings, history });

  return { dependencies, storage, storageStatus, settings, quiz, history, procedure };
}

/**
 * Resolves when the first screen can show, and never rejects. The list of runs loads afterwards
 * and sets `history.isLoaded`. Call it after `loadAirway`, since records name airway nodes.
 */
export async function loadStores({ storage, settings, quiz, history }) {
  const keys = await storage.listKeys();
  await Promise.all([
    settings.getState().loadSettings(keys),
    quiz.getState().loadProgress(keys),
    history.getState().loadResumableSession(keys),
  ]);
  history.getState().loadSummaries(keys);
}
