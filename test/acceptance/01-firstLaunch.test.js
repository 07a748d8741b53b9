import { screen } from '@testing-library/react-native';

import { pressByName, pressByTestId } from '../support/buttons';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { renderApp } from '../support/renderApp';

test('a fresh install shows the disclaimer, and then an empty History', async () => {
  await renderApp({ keyValueStore: createMemoryKeyValueStore() });
  expect(screen.getByText('For education only')).toBeOnTheScreen();

  await pressByName('Understood');
  expect(screen.queryByText('For education only')).toBeNull();

  await pressByTestId('history-tile');
  expect(screen.getByText('No runs yet — start a case.')).toBeOnTheScreen();
  expect(screen.queryByTestId('history-row')).toBeNull();
});
