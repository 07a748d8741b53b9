import { screen } from '@testing-library/react-native';

import { assessBiopsy } from '../../simulation/biopsy';
import { FORCEPS_DURATION_MS } from '../../simulation/effects';
import {
  getDrawnSnapshot,
  getReadout,
  holdUntil,
  startCase,
  steerToLesion,
  tapTool,
} from '../support/procedureDriver';

function assessDrawnAim() {
  const { scope, lesion } = getDrawnSnapshot();
  return assessBiopsy(scope, lesion);
}

test('forceps aligned on the lesion from 0.8 cm record a hit and the state biopsied', async () => {
  const app = await startCase();
  expect(screen.getByTestId('forceps-button')).toBeDisabled();

  await steerToLesion(app);
  await holdUntil(app, 'withdraw-button', () => assessDrawnAim().distanceCm >= 0.75);
  await app.advanceTime(200);
  expect(assessDrawnAim().distanceCm).toBeCloseTo(0.8, 1);
  expect(getReadout('session-state')).toHaveTextContent('Lesion found');

  await tapTool('forceps-button');
  await app.advanceTime(FORCEPS_DURATION_MS);

  expect(screen.getByText('Use suction to clear the blood.')).toBeOnTheScreen();
  expect(getReadout('session-state')).toHaveTextContent('Biopsy taken');
});
