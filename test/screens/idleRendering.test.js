import { fireEvent, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';

import { jumpToNode, openExploration } from '../support/anatomyControls';
import { pressByTestId } from '../support/buttons';
import { createGlCounter } from '../support/glCounter';
import { endExam, startCase, tapTool } from '../support/procedureDriver';
import { flushPromises, renderApp } from '../support/renderApp';

const DURATION_MS = 2000;
const REPEAT_COUNT = 3;

/** Gives the mounted view a context. Returns a function that counts the frames of `DURATION_MS`. */
async function attachContext(app) {
  const { gl, takeCounts } = createGlCounter(356);
  fireEvent(screen.UNSAFE_getByType(GLView), 'contextCreate', gl);
  await flushPromises();
  return async function countFrames() {
    takeCounts();
    await app.advanceTime(DURATION_MS);
    return takeCounts().frameCount;
  };
}

const countSubscriptions = ({ clock, appState }) => ({
  callbackCount: clock.countPendingCallbacks(),
  listenerCount: appState.countListeners(),
});

test.each([
  ['a paused case', startCase, () => tapTool('pause-button')],
  ['a case in the background', startCase, (app) => app.changeAppState('background')],
  ['exploration in the background', openExploration, (app) => app.changeAppState('background')],
  ['exploration behind a sheet', openExploration, () => pressByTestId('jump-button')],
  ['exploration behind another screen', openExploration, () => pressByTestId('compare-button')],
])('%s draws no frame and schedules nothing', async (description, openScreen, interrupt) => {
  const app = await openScreen();
  const countFrames = await attachContext(app);
  expect(await countFrames()).toBeGreaterThan(0);

  await interrupt(app);

  expect(await countFrames()).toBe(0);
  expect(app.clock.countPendingCallbacks()).toBe(0);
});

test('retries leave no timer or listener behind', async () => {
  const app = await startCase();
  await endExam();
  await app.advanceTime(DURATION_MS);
  const expectedCounts = countSubscriptions(app);

  for (let index = 0; index < REPEAT_COUNT; index += 1) {
    await pressByTestId('retry-button');
    await attachContext(app);
    await endExam();
  }

  expect(countSubscriptions(app)).toEqual(expectedCounts);
});

test('visits to exploration leave no timer or listener behind', async () => {
  const app = await renderApp();
  await app.advanceTime(DURATION_MS);
  const expectedCounts = countSubscriptions(app);

  for (let index = 0; index < REPEAT_COUNT; index += 1) {
    await pressByTestId('exploration-tile');
    await attachContext(app);
    await jumpToNode('R_B6');
    await pressByTestId('back-button');
  }

  expect(countSubscriptions(app)).toEqual(expectedCounts);
});
