import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import airwayRecords from '../../../assets/airway.json';
import { createMemoryKeyValueStore } from '../../support/memoryKeyValueStore';
import { flushPromises, renderApp } from '../../support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

afterEach(() => jest.clearAllMocks());

test('the splash screen stays until the settings are read', async () => {
  let resolveKeys;
  const keys = new Promise((resolve) => (resolveKeys = resolve));
  await renderApp({ keyValueStore: { ...createMemoryKeyValueStore(), getAllKeys: () => keys } });
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  resolveKeys([]);
  await flushPromises();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['ja', '理解しました'],
  ['en', 'Understood'],
  ['fr', 'Understood'],
])('the first launch on a device in %s offers "%s"', async (deviceLanguage, expectedLabel) => {
  await renderApp({ deviceLanguage, keyValueStore: createMemoryKeyValueStore() });
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a stored language overrides that of the device', async () => {
  await renderApp({ deviceLanguage: 'ja', settings: { language: 'en' } });
  expect(screen.getByRole('button', { name: 'Start case' })).toBeOnTheScreen();
});

describe('a model that fails to load', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  test.each([
    ['missing', undefined],
    ['empty', []],
    ['without its root', airwayRecords.filter(({ parentId }) => parentId !== null)],
  ])('stops the app when it is %s', async (_, records) => {
    await renderApp({ airwayRecords: records });
    expect(screen.getByText('Model failed to load — reinstall')).toBeOnTheScreen();
    expect(screen.queryByTestId('title-screen')).toBeNull();
  });

  test('is reported in the stored language', async () => {
    await renderApp({ airwayRecords: [], settings: { language: 'ja' } });
    expect(screen.getByText(/再インストールしてください/)).toBeOnTheScreen();
  });
});
