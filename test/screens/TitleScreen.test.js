import { fireEvent, screen, within } from '@testing-library/react-native';

import { decodeAirwayAssetSlice } from '../../rendering/airwayAssets';
import { pressByName } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { createRunEntries } from '../support/storedRuns';

jest.mock('../../rendering/airwayAssets');

test('the disclaimer covers the menu until it is accepted', async () => {
  await renderApp({ settings: { disclaimerAccepted: false } });
  fireEvent.press(screen.getByTestId('overlay-scrim'));
  expect(screen.queryByRole('button', { name: 'Start case' })).toBeNull();

  await pressByName('Understood');
  expect(screen.getByRole('button', { name: 'Start case' })).toBeOnTheScreen();
});

test('the language toggle re-labels the menu at once', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('radio', { name: '日本語' }));
  expect(screen.getByRole('radio', { name: '日本語' })).toBeChecked();
  expect(screen.getByRole('button', { name: '症例を開始' })).toBeOnTheScreen();
});

test.each([
  ['Start case', 'Case setup'],
  ['History', 'History'],
  ['Settings', 'Settings'],
])('"%s" opens the screen headed "%s"', async (buttonName, expectedHeading) => {
  await renderApp();
  await pressByName(buttonName);
  expect(screen.getByRole('header', { name: expectedHeading })).toBeOnTheScreen();
});

test('the airway assets are decoded only after Title shows', async () => {
  decodeAirwayAssetSlice.mockClear();
  const { advanceTime } = await renderApp();
  expect(decodeAirwayAssetSlice).not.toHaveBeenCalled();
  await advanceTime(1000);
  expect(decodeAirwayAssetSlice).toHaveBeenCalled();
});

test('Title decodes slices of the airway assets until they are complete', async () => {
  decodeAirwayAssetSlice.mockReset().mockReturnValueOnce(false).mockReturnValue(true);
  const { advanceTime } = await renderApp();
  await advanceTime(2000);
  expect(decodeAirwayAssetSlice).toHaveBeenCalledTimes(2);
});

test.each([
  ['Track your progress', []],
  ['1 run', [{ total: 90, isGuided: true }]],
  ['3 runs · best 72', [{ total: 72 }, { total: 100, isFullExam: false }, { total: 64 }]],
])('the History tile reads "%s"', async (expectedCaption, runOptions) => {
  await renderApp({ entries: createRunEntries(runOptions) });
  expect(within(screen.getByTestId('history-tile')).getByText(expectedCaption)).toBeOnTheScreen();
});
