import { screen } from '@testing-library/react-native';

import { openExploration } from '../support/anatomyControls';
import { pressElement } from '../support/buttons';

test('Jump to Left B1+2 shows its label, and Compare shows three segments against two', async () => {
  await openExploration();

  await pressElement(screen.getByText('Jump to'));
  await pressElement(screen.getByRole('button', { name: 'Left B1+2' }));
  expect(screen.getByRole('header', { name: 'Left B1+2' })).toBeOnTheScreen();
  expect(screen.getByTestId('opening-label-L_B1_2')).toHaveTextContent('B1+2');

  await pressElement(screen.getByText('Compare'));
  expect(screen.getByTestId('pair-upper-R')).toHaveTextContent(/^Upper lobe · 3\s*B1, B2, B3$/);
  expect(screen.getByTestId('pair-upper-L')).toHaveTextContent(/^Upper division · 2\s*B1\+2, B3$/);
});
