import { createStores, loadStores } from '../../store/createStores';
import { createFakeDependencies } from './fakeDependencies';

/** Resolves when the reads and writes of the in-memory store have finished. */
export function waitForStorage() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the stores on `entries`, without rendering. Each `getX()` returns a store's state. */
export async function launchStores(entries = {}, overrides = {}) {
  const dependencies = createFakeDependencies({ entries, ...overrides });
  const stores = createStores(dependencies);
  await loadStores(stores);
  await waitForStorage();

  return {
    ...dependencies,
    stores,
    getSettings: stores.settings.getState,
    getQuiz: stores.quiz.getState,
    getHistory: stores.history.getState,
    getProcedure: stores.procedure.getState,
    getStatus: stores.storageStatus.getState,
    getRunIds: () => stores.history.getState().summaries.map((summary) => summary.id),
    async relaunch() {
      await waitForStorage();
      return launchStores(dependencies.keyValueStore.getEntries(), { clock: dependencies.clock });
    },
  };
}
