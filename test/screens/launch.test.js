import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('opens on Title', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Start case' })).toBeOnTheScreen();
});
