import { screen } from '@testing-library/react-native';

import {
  getDrawnSnapshot,
  holdFor,
  readNumber,
  startCase,
  tapTool,
  waitIdle,
} from '../support/procedureDriver';

test('the dose locks at 5 mg, SpO₂ falls, and Advance is blocked below 90', async () => {
  const app = await startCase();

  await tapTool('midazolam-button', 5);
  expect(screen.getByText('Midazolam given: 5 mg in total')).toBeOnTheScreen();
  expect(screen.getByTestId('midazolam-button')).toBeDisabled();
  await tapTool('midazolam-button');
  expect(screen.getByText('Midazolam is locked: this simulation stops at 5 mg')).toBeOnTheScreen();

  await waitIdle(app, 90000);
  expect(readNumber('sedation-level')).toBe(5);
  await waitIdle(app, 30000);
  expect(readNumber('spo2-level')).toBeLessThan(90);
  expect(screen.getByText('Oversedated — wait')).toBeOnTheScreen();

  const blockedDepthMm = getDrawnSnapshot().scope.depthMm;
  await holdFor(app, 'advance-button', 500);
  expect(getDrawnSnapshot().scope.depthMm).toBe(blockedDepthMm);
  expect(screen.getByText('Advance is blocked until SpO₂ is 90% or more')).toBeOnTheScreen();

  await tapTool('wait-button', 2);
  expect(readNumber('spo2-level')).toBeGreaterThanOrEqual(90);
  await holdFor(app, 'advance-button', 500);
  expect(getDrawnSnapshot().scope.depthMm).toBeGreaterThan(blockedDepthMm);
});
