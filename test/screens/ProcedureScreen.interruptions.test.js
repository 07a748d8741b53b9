import { act, screen } from '@testing-library/react-native';

import ProcedureScreen from '../../screens/ProcedureScreen';
import { RECORD_KINDS } from '../../storage/keys';
import { pressByTestId, pressTwice } from '../support/buttons';
import {
  getDrawnSnapshot,
  getReadout,
  holdUntil,
  startCase,
  steerToLesion,
  tapTool,
  waitIdle,
} from '../support/procedureDriver';
import { flushPromises, renderApp } from '../support/renderApp';
import { pressHold } from '../support/scopeControls';

const readRunStates = (app) =>
  app.keyValueStore.readRecords(RECORD_KINDS.run).map(({ run }) => run.state);

async function goBack() {
  act(() => screen.UNSAFE_getByType(ProcedureScreen).props.navigation.goBack());
  await flushPromises();
}

async function withdrawAfterHit() {
  const app = await startCase();
  await steerToLesion(app);
  await tapTool('forceps-button');
  await holdUntil(app, 'withdraw-button', () => readRunStates(app).length > 0);
  return app;
}

describe('pausing', () => {
  test.each(['pause-button', 'end-exam-button'])('%s stops the timer', async (testID) => {
    const app = await startCase();
    await waitIdle(app, 2000);
    await tapTool(testID);
    await waitIdle(app, 5000);
    expect(getReadout('elapsed-time')).toHaveTextContent('00:02');
  });

  test('Resume continues the timer from where it stopped', async () => {
    const app = await startCase();
    await tapTool('pause-button');
    await waitIdle(app, 5000);
    await pressByTestId('resume-button');
    await waitIdle(app, 1000);
    expect(getReadout('elapsed-time')).toHaveTextContent('00:01');
  });

  test('backgrounding releases a held control and opens the pause menu', async () => {
    const app = await startCase();
    pressHold('advance-button');
    await app.advanceTime(200);
    await app.changeAppState('background');
    await app.changeAppState('active');
    const { depthMm } = getDrawnSnapshot().scope;

    await pressByTestId('resume-button');
    await app.advanceTime(500);
    expect(getDrawnSnapshot().scope.depthMm).toBe(depthMm);
  });

  test('going back opens the pause menu and keeps the case', async () => {
    const app = await startCase();
    await goBack();
    expect(screen.getByTestId('pause-menu')).toBeOnTheScreen();
    expect(readRunStates(app)).toEqual([]);
  });

  test('the pause menu explains the grading', async () => {
    await startCase();
    await tapTool('pause-button');
    await pressByTestId('help-button');
    expect(screen.getByText('Time · 40 points')).toBeOnTheScreen();
  });
});

describe('leaving a case', () => {
  test('Quit asks first, saves the run as abandoned and returns to Title', async () => {
    const app = await startCase();
    await tapTool('pause-button');
    await pressByTestId('quit-button');
    expect(readRunStates(app)).toEqual([]);

    await pressByTestId('confirm-quit-button');
    expect(readRunStates(app)).toEqual(['abandoned']);
    expect(screen.getByTestId('title-screen')).toBeOnTheScreen();
  });

  test('Restart asks first, saves the run as abandoned and resets the timer', async () => {
    const app = await startCase();
    await waitIdle(app, 3000);
    await tapTool('pause-button');
    await pressByTestId('restart-button');
    expect(readRunStates(app)).toEqual([]);

    await pressByTestId('confirm-restart-button');
    await waitIdle(app, 1000);
    expect(readRunStates(app)).toEqual(['abandoned']);
    expect(getReadout('elapsed-time')).toHaveTextContent('00:01');
  });

  test('End exam says what has not been visited', async () => {
    await startCase();
    await tapTool('end-exam-button');
    expect(screen.getByText('19 of 19 segments not visited')).toBeOnTheScreen();
    expect(screen.getByText(/Left: B1\+2, B3, B4/)).toBeOnTheScreen();
    expect(screen.getByText('No biopsy taken')).toBeOnTheScreen();
  });

  test('Keep going returns from End exam to the running case', async () => {
    const app = await startCase();
    await tapTool('end-exam-button');
    await pressByTestId('keep-going-button');
    await waitIdle(app, 1000);
    expect(getReadout('elapsed-time')).toHaveTextContent('00:01');
  });

  test('withdrawing past the larynx after a hit says so, then opens Results', async () => {
    const app = await withdrawAfterHit();
    expect(screen.getByText('Scope out. The exam is over.')).toBeOnTheScreen();

    await waitIdle(app, 2000);
    expect(screen.getByTestId('total-score')).toBeOnTheScreen();
  });

  test('going back just after the withdrawal still opens Results', async () => {
    const app = await withdrawAfterHit();
    await goBack();
    await waitIdle(app, 2000);
    expect(screen.getByTestId('total-score')).toBeOnTheScreen();
  });

  test('declining the resume prompt saves the run as abandoned', async () => {
    const { keyValueStore, unmount } = await startCase();
    unmount();
    const app = await renderApp({ entries: keyValueStore.getEntries() });
    await pressByTestId('decline-resume-button');
    expect(readRunStates(app)).toEqual(['abandoned']);
    expect(app.keyValueStore.readRecords(RECORD_KINDS.autosave)).toEqual([]);
  });
});

test('a double tap on End exam stores one run', async () => {
  const app = await startCase();
  await tapTool('end-exam-button', 2);
  await pressTwice('confirm-end-exam-button');
  expect(readRunStates(app)).toEqual(['completed']);
  expect(screen.getByTestId('total-score')).toBeOnTheScreen();
});
