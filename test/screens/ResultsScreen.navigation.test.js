import { fireEvent, screen } from '@testing-library/react-native';

import { createKey, RECORD_KINDS } from '../../storage/keys';
import { pressByTestId, pressTwice } from '../support/buttons';
import { renderHistory } from '../support/historyControls';
import { createSessionEntries, playEmptyExam } from '../support/playedSessions';
import { endExam, getDrawnSnapshot, startCase } from '../support/procedureDriver';
import { flushPromises } from '../support/renderApp';
import { openNewestRun, renderStoredResults } from '../support/resultsControls';

const SCREEN_TEST_ID = /^(title|procedure|results|history)-screen$/;

function getMountedScreens() {
  return screen
    .getAllByTestId(SCREEN_TEST_ID, { includeHiddenElements: true })
    .map(({ props }) => props.testID);
}

describe('after End exam', () => {
  let app;
  let lesion;

  beforeEach(async () => {
    app = await startCase();
    ({ lesion } = getDrawnSnapshot());
    await endExam();
  });

  test('Back leads to Title, not into the finished case', async () => {
    await pressByTestId('back-button');
    expect(getMountedScreens()).toEqual(['title-screen']);
  });

  test('Retry same case starts the same case with one tap', async () => {
    await pressByTestId('retry-button');
    expect(screen.getByTestId('elapsed-time')).toHaveTextContent('00:00');
    expect(getDrawnSnapshot().lesion).toEqual(lesion);
  });

  test('a double tap on Retry same case starts one case', async () => {
    await pressTwice('retry-button');
    expect(app.keyValueStore.readRecords(RECORD_KINDS.autosave)).toHaveLength(1);
    expect(app.keyValueStore.readRecords(RECORD_KINDS.run)).toHaveLength(1);
    expect(screen.getByTestId('advance-button')).toBeOnTheScreen();
  });

  test('a retried case is compared with the attempt before it', async () => {
    await pressByTestId('retry-button');
    await app.advanceTime(3000, 1000);
    await endExam();
    expect(screen.getByText('Time +00:03')).toBeOnTheScreen();
  });

  test('repeated retries leave one Results above Title', async () => {
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
      await pressByTestId('retry-button');
      await endExam();
    }
    expect(getMountedScreens()).toEqual(['title-screen', 'results-screen']);
  });

  test('New case replaces Results with Case setup', async () => {
    await pressByTestId('new-case-button');
    expect(screen.getByTestId('begin-button')).toBeOnTheScreen();
    expect(getMountedScreens()).not.toContain('results-screen');
  });

  test('History replaces Results', async () => {
    await pressByTestId('history-button');
    expect(getMountedScreens()).toEqual(['title-screen', 'history-screen']);
  });
});

describe('from History', () => {
  test('Results offers only Retry same case', async () => {
    await renderStoredResults([playEmptyExam()]);
    expect(screen.getByTestId('retry-button')).toBeOnTheScreen();
    expect(screen.queryByTestId('new-case-button')).toBeNull();
    expect(screen.queryByTestId('history-button')).toBeNull();
  });

  test('Back returns to History', async () => {
    await renderStoredResults([playEmptyExam()]);
    await pressByTestId('back-button');
    expect(getMountedScreens()).toEqual(['title-screen', 'history-screen']);
  });

  test('an indicator shows until the run is read', async () => {
    await renderHistory({ entries: createSessionEntries([playEmptyExam()]) });
    fireEvent.press(screen.getByTestId('history-row'));
    expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
    await flushPromises();
    expect(screen.queryByLabelText('Loading…')).toBeNull();
  });

  test('an unreadable run says so and offers no retry', async () => {
    const session = playEmptyExam();
    const runKey = createKey(RECORD_KINDS.run, session.id);
    await renderHistory({ entries: { ...createSessionEntries([session]), [runKey]: '{"schema' } });
    await openNewestRun();
    expect(screen.getByText('This run cannot be opened')).toBeOnTheScreen();
    expect(screen.queryByTestId('retry-button')).toBeNull();
  });
});
