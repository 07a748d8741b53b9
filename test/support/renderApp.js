import { act, render } from '@testing-library/react-native';

import App from '../../App';
import bundledAirwayRecords from '../../assets/airway.json';
import { createFakeAppState } from './fakeAppState';
import { createFakeClock } from './fakeClock';
import { createFakeHaptics } from './fakeHaptics';
import { createMemoryKeyValueStore, createSettingsEntries } from './memoryKeyValueStore';
import { RETURNING_LEARNER_SETTINGS } from './returningLearner';

/** Lets pending promises settle, such as reads and writes of the in-memory store. */
export function flushPromises() {
  return act(() => new Promise((resolve) => setImmediate(resolve)));
}

/**
 * Launches the app on stand-ins and resolves when its first screen shows.
 *
 * By default the store holds `entries` and `settings`, for a learner who has accepted the
 * disclaimer and seen the tutorial. A given `keyValueStore` is used unchanged: pass an empty one for
 * a fresh install, or that of an earlier launch for a relaunch. The first case gets `seed`, and each
 * later case the next integer. Any other option replaces the dependency of that name.
 */
export async function renderApp({ settings, entries, seed = 1, ...overrides } = {}) {
  let nextSeed = seed;
  const dependencies = {
    clock: createFakeClock(),
    keyValueStore: createMemoryKeyValueStore({
      ...createSettingsEntries({ ...RETURNING_LEARNER_SETTINGS, ...settings }),
      ...entries,
    }),
    haptics: createFakeHaptics(),
    appState: createFakeAppState(),
    deviceLanguage: 'en',
    airwayRecords: bundledAirwayRecords,
    createSeed: () => nextSeed++,
    ...overrides,
  };
  const { unmount } = render(<App {...dependencies} />);
  await flushPromises();

  return {
    ...dependencies,
    unmount,
    /** Runs the frames and timers of `durationMs`, then lets their writes finish. */
    async advanceTime(durationMs, frameMs) {
      act(() => dependencies.clock.advance(durationMs, frameMs));
      await flushPromises();
    },
    /** Sends the app to 'background' or 'inactive', or brings it back to 'active'. */
    async changeAppState(state) {
      act(() => dependencies.appState.changeState(state));
      await flushPromises();
    },
  };
}
