import { fireEvent, screen } from '@testing-library/react-native';

import { pressByName, pressByTestId, pressElement } from '../support/buttons';
import { getChartPoints, getRowLabels, renderHistory } from '../support/historyControls';
import { createMemoryKeyValueStore, createSettingsEntries } from '../support/memoryKeyValueStore';
import { createRunEntries } from '../support/storedRuns';

const renderRuns = (runOptions) => renderHistory({ entries: createRunEntries(runOptions) });
const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));

function requestDeletionByScreenReader() {
  const event = { nativeEvent: { actionName: 'delete' } };
  fireEvent(screen.getAllByTestId('history-row')[0], 'accessibilityAction', event);
}

test('rows are newest first and tell each kind of run apart', async () => {
  await renderRuns([
    { total: 70, contactCount: 1 },
    { total: 95, isGuided: true },
    { total: 100, isFullExam: false },
    { total: null, elapsedMs: 131000, contactCount: 6 },
  ]);
  expect(getRowLabels()).toEqual([
    expect.stringMatching(/2026, \d\d:\d\d, Abandoned, Basic · 02:11 · 6 contacts$/),
    expect.stringContaining('Score 100, Incomplete, Basic'),
    expect.stringContaining('Score 95, Completed, Guided, Basic'),
    expect.stringMatching(/Score 70, Completed, Personal best, Basic · 10:00 · 1 contact$/),
  ]);
});

test.each([
  ['Score', '5 lower'],
  ['Time', '02:10 faster'],
  ['Contacts', '3 more'],
])('the %s chart says "%s"', async (metric, expectedChange) => {
  await renderRuns([
    { total: 80, elapsedMs: 600000, contactCount: 2 },
    { total: 75, elapsedMs: 470000, contactCount: 5 },
  ]);
  await selectOption(metric);
  expect(screen.getByText(expectedChange)).toBeOnTheScreen();
});

test('one scored run is plotted with no comparison', async () => {
  await renderRuns([{}]);
  expect(getChartPoints()).toHaveLength(1);
  expect(screen.getByText(/Your first scored run/)).toBeOnTheScreen();
});

test('with only abandoned runs there is no chart', async () => {
  await renderRuns([{ total: null }]);
  expect(screen.queryByTestId('history-chart')).toBeNull();
  expect(screen.getByText(/End an exam to get a score/)).toBeOnTheScreen();
});

test('2,000 runs mount a few rows, and chart the latest 30 or all', async () => {
  await renderRuns(Array(2000).fill({}));
  expect(screen.getByText('2000 runs')).toBeOnTheScreen();
  expect(getRowLabels().length).toBeLessThan(30);
  expect(getChartPoints()).toHaveLength(30);
  await selectOption('All time');
  expect(screen.getByLabelText('Score chart of 2000 runs')).toBeOnTheScreen();
});

test('a screen reader deletes a run through an action of its row', async () => {
  await renderRuns([{}]);
  requestDeletionByScreenReader();
  await pressByName('Delete');
  expect(screen.getByText('No runs yet — start a case.')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the run', async () => {
  await renderRuns([{}]);
  requestDeletionByScreenReader();
  await pressByName('Cancel');
  expect(getRowLabels()).toHaveLength(1);
});

test('stored runs are labelled in the language chosen since', async () => {
  await renderRuns([{ contactCount: 4 }]);
  await pressByName('Back');
  await pressByTestId('language-ja');
  await pressByTestId('history-tile');
  expect(getRowLabels()[0]).toMatch(/^2026年3月\d日 .*基本 · 10:00 · 壁接触4回$/);
});

test('while runs are loading the empty state does not show', async () => {
  const keyValueStore = createMemoryKeyValueStore({
    ...createSettingsEntries({ disclaimerAccepted: true }),
    ...createRunEntries([{}]),
  });
  keyValueStore.multiGet = () => new Promise(() => {});
  await renderHistory({ keyValueStore });
  expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
  expect(screen.queryByText('No runs yet — start a case.')).toBeNull();
});

test('the empty state leads to Case setup', async () => {
  await renderHistory();
  await pressByName('Start case');
  expect(screen.getByTestId('begin-button')).toBeOnTheScreen();
});
