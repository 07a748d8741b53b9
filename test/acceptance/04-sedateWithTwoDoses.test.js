import { getReadout, readNumber, startCase, tapTool, waitIdle } from '../support/procedureDriver';

test('2 mg and 90 s bring the gauge to 2 and the state to sedated', async () => {
  const app = await startCase();
  await tapTool('midazolam-button');
  await waitIdle(app, 1000);
  await tapTool('midazolam-button');

  await waitIdle(app, 89000);
  expect(getReadout('session-state')).toHaveTextContent('Not sedated');

  await waitIdle(app, 1000);
  expect(readNumber('sedation-level')).toBeGreaterThanOrEqual(2);
  expect(getReadout('session-state')).toHaveTextContent('Sedated');
});
