import { createStores, loadStores } from '../../store/createStores';
import { createFakeAppState } from './fakeAppState';
import { createFakeClock } from './fakeClock';
import { createFakeHaptics } from './fakeHaptics';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

/** Resolves when the reads and writes of the in-memory store have finished. */
export function waitForStorage() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the stores on `entries`, without rendering. Each `getX()` returns a store's state. */
export async function launchStores(entries = {}, overrides = {}) {
  const dependencies = {
    clock: createFakeClock(),
    keyValueStore: createMemoryKeyValueStore(entries),
    haptics: createFakeHaptics(),
    appState: createFakeAppState(),
    deviceLanguage: 'en',
    createSeed: () => 1,
    ...overrides,
  };
  const stores = createStores(dependencies);
  await loadStores(stores);
  await waitForStorage();

  return {
    ...dependencies,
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
