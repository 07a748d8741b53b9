import { screen } from '@testing-library/react-native';

import { pressByTestId } from '../support/buttons';
import { getReadout, holdFor, startCase, tapTool, waitIdle } from '../support/procedureDriver';
import { renderApp } from '../support/renderApp';
import { dragPad, dragRing, tapControl } from '../support/scopeControls';

const startFirstCase = () => startCase({ settings: { tutorialSeen: false } });
const expectStep = (title) => expect(screen.getByTestId('tutorial-step')).toHaveTextContent(title);

test('each step completes when its control is used', async () => {
  const app = await startFirstCase();
  await app.advanceTime(1000);
  expectStep('Bend the tip');

  dragPad(0, 40);
  await app.advanceTime(100);
  expectStep('Rotate the scope');

  dragRing(60);
  await app.advanceTime(100);
  expectStep('Straighten the tip');

  tapControl('angulation-pad');
  await app.advanceTime(100);
  expectStep('Advance');

  await holdFor(app, 'advance-button', 1700);
  expectStep('Withdraw');

  await holdFor(app, 'withdraw-button', 1500);
  expectStep('You are ready');
  expect(screen.getByTestId('close-tutorial-button')).toHaveTextContent('Start case');
});

test('the timer of the first case starts only after the tutorial', async () => {
  const app = await startFirstCase();
  await waitIdle(app, 20000);
  await pressByTestId('close-tutorial-button');
  await waitIdle(app, 1000);
  expect(getReadout('elapsed-time')).toHaveTextContent('00:01');
});

test('a skipped tutorial does not open again', async () => {
  const { keyValueStore, unmount } = await startFirstCase();
  await pressByTestId('close-tutorial-button');
  unmount();

  await renderApp({ keyValueStore });
  await pressByTestId('accept-resume-button');
  expect(screen.getByTestId('pause-menu')).toBeOnTheScreen();
});

test('a replay from the pause menu returns to the paused case', async () => {
  const app = await startCase();
  await tapTool('pause-button');
  await pressByTestId('tutorial-button');
  await waitIdle(app, 5000);
  expectStep('Bend the tip');

  await pressByTestId('close-tutorial-button');
  expect(screen.getByTestId('pause-menu')).toBeOnTheScreen();
  expect(getReadout('elapsed-time')).toHaveTextContent('00:00');
});
