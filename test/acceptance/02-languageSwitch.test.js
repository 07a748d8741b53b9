import { screen } from '@testing-library/react-native';

import { pressElement } from '../support/buttons';
import { renderApp } from '../support/renderApp';

const JAPANESE_TEXT = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

test('EN on Title switches every label, and Settings shows English after a restart', async () => {
  const app = await renderApp({ deviceLanguage: 'ja' });
  expect(screen.getByText('症例を開始')).toBeOnTheScreen();

  await pressElement(screen.getByText('EN'));
  for (const label of ['Start case', 'Free exploration', 'History', 'Settings']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
  expect(screen.queryAllByText(JAPANESE_TEXT)).toHaveLength(0);

  app.unmount();
  await renderApp({ keyValueStore: app.keyValueStore, deviceLanguage: 'ja' });
  await pressElement(screen.getByText('Settings'));
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});
