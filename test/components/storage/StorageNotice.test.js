import { screen } from '@testing-library/react-native';

import { RETRY_DELAY_MS } from '../../../storage/writeQueue';
import { pressByName, pressByTestId } from '../../support/buttons';
import { renderHistory } from '../../support/historyControls';
import { renderApp } from '../../support/renderApp';

const UNREADABLE_ENTRIES = { 'run:truncated': '{"sche', 'run:newer': '{"schemaVersion":2}' };

async function failWrite() {
  const app = await renderApp({ settings: { language: 'ja' } });
  app.keyValueStore.setFull(true);
  await pressByTestId('language-en');
  return app;
}

test('a failed write keeps the change and shows a notice until a retry succeeds', async () => {
  const app = await failWrite();
  expect(screen.getByText('Start case')).toBeOnTheScreen();
  expect(screen.getByTestId('storage-notice')).toHaveTextContent(/Could not save/);

  app.keyValueStore.setFull(false);
  await app.advanceTime(RETRY_DELAY_MS);
  expect(screen.queryByTestId('storage-notice')).toBeNull();
});

test('the notice closes itself, and Settings keeps the warning', async () => {
  const app = await failWrite();
  await app.advanceTime(10000);
  expect(screen.queryByTestId('storage-notice')).toBeNull();
  await pressByTestId('settings-tile');
  expect(screen.getByTestId('storage-warning')).toHaveTextContent(/Could not save/);
});

test('unreadable records are counted in a notice at launch', async () => {
  await renderApp({ entries: UNREADABLE_ENTRIES });
  expect(screen.getByTestId('storage-notice')).toHaveTextContent(/2 saved records were skipped/);
});

test('once closed, the count is shown in History but not at each launch', async () => {
  const app = await renderApp({ entries: UNREADABLE_ENTRIES });
  await pressByName('Close');
  app.unmount();
  await renderHistory({ keyValueStore: app.keyValueStore });
  expect(screen.queryByTestId('storage-notice')).toBeNull();
  expect(screen.getByTestId('storage-warning')).toHaveTextContent(/2 saved records were skipped/);
});
