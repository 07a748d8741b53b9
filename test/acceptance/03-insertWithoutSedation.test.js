import { screen } from '@testing-library/react-native';

import { getReadout, holdFor, startCase, steerToNode } from '../support/procedureDriver';

test('inserting without sedation warns, and the state changes only past the larynx', async () => {
  const app = await startCase();

  await holdFor(app, 'advance-button', 200);
  expect(screen.getByText('Inserting without sedation')).toBeOnTheScreen();
  expect(getReadout('session-state')).toHaveTextContent('Not sedated');

  await steerToNode(app, 'LARYNX');
  await app.advanceTime(200);
  expect(getReadout('current-node')).toHaveTextContent('Larynx');
  expect(getReadout('session-state')).toHaveTextContent('Not sedated');

  await steerToNode(app, 'TRACHEA');
  await app.advanceTime(200);
  expect(getReadout('current-node')).toHaveTextContent('Trachea');
  expect(getReadout('session-state')).toHaveTextContent('Scope in');
});
