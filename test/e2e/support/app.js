import { createSettingsEntries } from '../../support/memoryKeyValueStore';
import { RETURNING_LEARNER_SETTINGS } from '../../support/returningLearner';
import { DEVICES, emulateDevice } from './devices';

/**
 * Launches the app for a learner who has accepted the disclaimer and seen the tutorial.
 * `settings` overrides that, and null means a fresh install. `entries` are further stored records.
 * Both are written only into an empty store, so `page.reload()` acts as a relaunch.
 */
export async function launchApp(page, { device = DEVICES['390x844'], settings, entries } = {}) {
  const settingsEntries =
    settings === null ? {} : createSettingsEntries({ ...RETURNING_LEARNER_SETTINGS, ...settings });
  await emulateDevice(page, device);
  await page.addInitScript(
    (initialEntries) => {
      if (window.origin === 'null' || localStorage.length > 0) return;
      Object.entries(initialEntries).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { ...settingsEntries, ...entries },
  );
  await page.goto('/');
}

/** Launches the app with the `options` of `launchApp` and waits for Title. */
export async function openApp(page, options) {
  await launchApp(page, options);
  await page.getByTestId('title-screen').waitFor();
}

/** Returns the stored records by key. */
export function readStoredEntries(page) {
  return page.evaluate(() => ({ ...localStorage }));
}
