import { act, render } from '@testing-library/react-native';

import App from '../../App';
import { createFakeDependencies } from './fakeDependencies';
import { createSettingsEntries } from './memoryKeyValueStore';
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
 * a fresh install, or that of an earlier launch for a relaunch. Other `options` go to
 * `createFakeDependencies`.
 */
export async function renderApp({ settings, entries, ...options } = {}) {
  const settingsEntries = createSettingsEntries({ ...RETURNING_LEARNER_SETTINGS, ...settings });
  const dependencies = createFakeDependencies({
    entries: { ...settingsEntries, ...entries },
    ...options,
  });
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
