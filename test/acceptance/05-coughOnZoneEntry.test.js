import { screen } from '@testing-library/react-native';

import {
  getDrawnSnapshot,
  readNumber,
  readSprayZoneNames,
  startCase,
  steerToNode,
  tapTool,
  waitIdle,
} from '../support/procedureDriver';

const COUGH_SETTLE_MS = 20000;

const stopOnEntering = (nodeId) => ({
  shouldStop: () => getDrawnSnapshot().scope.nodeId === nodeId,
});

test('an unsprayed main bronchus raises the cough by 25, and a sprayed one by 5', async () => {
  const app = await startCase();
  await steerToNode(app, 'CARINA');
  await waitIdle(app, COUGH_SETTLE_MS);
  expect(readNumber('cough-level')).toBe(0);

  await steerToNode(app, 'R_MAIN', stopOnEntering('R_MAIN'));
  expect(readNumber('cough-level')).toBe(25);
  expect(screen.getByText('+25 Right main bronchus not anaesthetised')).toBeOnTheScreen();

  await steerToNode(app, 'L_MAIN', {
    shouldStop: () => readSprayZoneNames().includes('Left main bronchus'),
  });
  await tapTool('spray-button');
  await waitIdle(app, COUGH_SETTLE_MS);
  expect(readNumber('cough-level')).toBe(0);

  await steerToNode(app, 'L_MAIN', stopOnEntering('L_MAIN'));
  expect(readNumber('cough-level')).toBe(5);
  expect(screen.getByText('+5 Left main bronchus entered, anaesthetised')).toBeOnTheScreen();
});
