import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import packageJson from '../../package.json';
import { pressByName, pressByTestId, pressElement } from '../support/buttons';
import { launchStores } from '../support/launchStores';
import { flushPromises, renderApp } from '../support/renderApp';
import { createRunEntries } from '../support/storedRuns';

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressByTestId('settings-tile');
  return app;
}

const loadStoredState = (app) => launchStores(app.keyValueStore.getEntries());
const loadStoredSettings = async (app) => (await loadStoredState(app)).getSettings();

test.each([
  ['switch', 'Bronchus labels', { labelsDefault: false }],
  ['switch', 'Mini-map', { showMiniMap: false }],
  ['switch', 'Haptics', { haptics: false }],
  ['radio', 'Real lever', { leverDirection: 'lever' }],
  ['radio', 'Facing the patient', { operatorPosition: 'facing' }],
  ['button', 'Raise the sensitivity', { sensitivity: 1.1 }],
])('the %s "%s" stores %j', async (role, name, expectedSettings) => {
  const app = await renderSettings();
  await pressElement(screen.getByRole(role, { name }));
  expect(await loadStoredSettings(app)).toMatchObject(expectedSettings);
});

test('choosing Japanese re-labels the screen at once', async () => {
  await renderSettings();
  await pressElement(screen.getByRole('radio', { name: '日本語' }));
  expect(screen.getByRole('header', { name: '設定' })).toBeOnTheScreen();
});

test.each([
  [-50, 0.5],
  [33, 0.7],
  [500, 2],
])('dragging the slider to x = %d sets the sensitivity to %d', async (x, expectedSensitivity) => {
  const app = await renderSettings();
  const layoutEvent = { nativeEvent: { layout: { width: 176, height: 44 } } };
  fireEvent(screen.getByTestId('sensitivity-slider'), 'layout', layoutEvent);
  await flushPromises();
  act(() =>
    fireGestureHandler(getByGestureTestId('sensitivity-slider-pan'), [{ x }, { x }, { x }]),
  );
  await flushPromises();
  expect((await loadStoredSettings(app)).sensitivity).toBe(expectedSensitivity);
});

test('a screen reader lowers the sensitivity no further than 0.5', async () => {
  await renderSettings({ settings: { sensitivity: 0.6 } });
  const slider = screen.getByRole('adjustable', { name: 'Control sensitivity' });
  const event = { nativeEvent: { actionName: 'decrement' } };
  fireEvent(slider, 'accessibilityAction', event);
  fireEvent(slider, 'accessibilityAction', event);
  await flushPromises();
  expect(slider).toHaveAccessibilityValue({ text: '0.5×' });
});

test.each([
  ['Cancel', 2],
  ['Delete all', 0],
])('answering "Delete all history" with %s leaves %d runs', async (answer, expectedRunCount) => {
  const app = await renderSettings({ entries: createRunEntries([{}, {}]) });
  await pressByName('Delete all history');
  await pressByName(answer);
  expect((await loadStoredState(app)).getRunIds()).toHaveLength(expectedRunCount);
});

test('the disclaimer and the version are shown', async () => {
  await renderSettings();
  expect(screen.getByText(/does not replace real medical practice/)).toBeOnTheScreen();
  expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
});

test.each([
  ['Privacy', /collects no data/],
  ['Limits of the model', /No clinician has reviewed/],
  ['Credits', /LIDC-IDRI/],
  ['Font licence', /Permission is hereby granted/],
])('About opens "%s"', async (title, expectedText) => {
  await renderSettings();
  await pressElement(screen.getByText(title));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
