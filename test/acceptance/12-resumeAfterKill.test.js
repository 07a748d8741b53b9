import { screen } from '@testing-library/react-native';

import { pressByTestId } from '../support/buttons';
import {
  getDrawnSnapshot,
  getReadout,
  startCase,
  steerToNode,
  tapTool,
  touchWall,
  waitIdle,
} from '../support/procedureDriver';
import { renderApp } from '../support/renderApp';

const READOUT_TEST_IDS = [
  'elapsed-time',
  'contact-count',
  'cough-level',
  'sedation-level',
  'current-node',
];

function readProcedure() {
  const { position, rotationDeg, angulationDeg } = getDrawnSnapshot().scope;
  const readouts = READOUT_TEST_IDS.map((testID) => getReadout(testID).props.children);
  return { position: [...position], rotationDeg, angulationDeg, readouts };
}

test('after a kill, the resume prompt restores the position, timer and counters', async () => {
  const app = await startCase();
  await tapTool('midazolam-button', 2);
  await tapTool('wait-button', 3);
  await steerToNode(app, 'CARINA');
  await touchWall(app);
  await tapTool('suction-button');
  // No time passes between the autosave that follows 5 s after the last event and the kill.
  await waitIdle(app, 5000);
  const expected = readProcedure();
  const entries = app.keyValueStore.getEntries();
  app.unmount();

  await renderApp({ entries });
  expect(screen.getByText('Resume your case?')).toBeOnTheScreen();
  await pressByTestId('accept-resume-button');

  expect(readProcedure()).toEqual(expected);
  expect(getReadout('contact-count')).toHaveTextContent('1');
  expect(screen.getByTestId('pause-menu')).toBeOnTheScreen();
});
