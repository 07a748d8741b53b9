import { fireEvent, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';

import { pressByName } from '../../support/buttons';
import { startCase } from '../../support/procedureDriver';
import { flushPromises, renderApp } from '../../support/renderApp';
import { dragPad, pressHold } from '../../support/scopeControls';

const CASE_DURATION_MS = 3000;

/** Runs a case for `CASE_DURATION_MS`, then hands its view a context that cannot draw. */
async function failContextDuringCase() {
  const app = await renderApp();
  await pressByName('Start case');
  await pressByName('Begin');
  await app.advanceTime(CASE_DURATION_MS);
  fireEvent(screen.UNSAFE_getByType(GLView), 'contextCreate', { getError: () => 0 });
  await flushPromises();
  return app;
}

function expectPausedCase() {
  expect(screen.getByRole('header', { name: 'Paused' })).toBeOnTheScreen();
  const timer = screen.getByTestId('elapsed-time', { includeHiddenElements: true });
  expect(timer).toHaveTextContent('00:03');
}

// React logs each error that a boundary catches.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test('a failed GL context shows the crash screen', async () => {
  await failContextDuringCase();
  expect(screen.getByRole('header', { name: 'This screen stopped working' })).toBeOnTheScreen();
});

test('the case resumes paused, without the time spent on the crash screen', async () => {
  const { advanceTime } = await failContextDuringCase();
  await advanceTime(10000);
  await pressByName('Resume case');
  expectPausedCase();
});

test('Title offers the case after "Back to title"', async () => {
  await failContextDuringCase();
  await pressByName('Back to title');
  expect(screen.getByTestId('resume-prompt')).toBeOnTheScreen();
  await pressByName('Resume case');
  expectPausedCase();
});

test('the case is still offered after a relaunch', async () => {
  const { keyValueStore, unmount } = await failContextDuringCase();
  unmount();
  await renderApp({ keyValueStore });
  expect(screen.getByTestId('resume-prompt')).toHaveTextContent(/00:03/);
});

test('a case that cannot be drawn can be abandoned, and a new one begun', async () => {
  await failContextDuringCase();
  await pressByName('Back to title');
  await pressByName('Abandon case');
  await pressByName('Start case');
  await pressByName('Begin');
  expect(screen.getByTestId('elapsed-time')).toHaveTextContent('00:00');
});

test('an error within a frame shows the crash screen', async () => {
  const app = await startCase();
  app.haptics.playContact.mockImplementation(() => {
    throw new Error('playContact failed');
  });
  dragPad(0, 90);
  pressHold('advance-button');
  await app.advanceTime(CASE_DURATION_MS);
  expect(screen.getByTestId('crash-screen')).toBeOnTheScreen();
});
