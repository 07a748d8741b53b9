import {
  findPreviousAttempt,
  selectHasCompletedRun,
  selectPersonalBest,
} from '../../store/historySelectors';

const FULL_EXAM = {
  state: 'completed',
  seed: 1,
  difficulty: 'basic',
  total: 80,
  elapsedMs: 600000,
  isFullExam: true,
  isGuided: false,
};
const ABANDONED = { state: 'abandoned', total: null, isFullExam: false };

const createHistory = (...runs) => ({ summaries: runs.map((run) => ({ ...FULL_EXAM, ...run })) });

test.each([
  ['an incomplete exam', { total: 100, isFullExam: false }],
  ['a guided run', { total: 100, isGuided: true }],
  ['an abandoned run', ABANDONED],
])('%s is never the personal best', (_, run) => {
  expect(selectPersonalBest(createHistory(run))).toBeNull();
});

test('the personal best is the highest score, then the shortest time', () => {
  const history = createHistory(
    { total: 90 },
    { id: 'best', total: 90, elapsedMs: 500000 },
    { total: 70, elapsedMs: 1000 },
  );
  expect(selectPersonalBest(history).id).toBe('best');
});

test('an abandoned run does not count as completed', () => {
  expect(selectHasCompletedRun(createHistory(ABANDONED))).toBe(false);
  expect(selectHasCompletedRun(createHistory(ABANDONED, {}))).toBe(true);
});

test('the previous attempt is the last earlier completed run of the same case', () => {
  const { summaries } = createHistory(
    { id: 'later' },
    { id: 'current' },
    ABANDONED,
    { seed: 2 },
    { difficulty: 'standard' },
    { id: 'previous' },
    { id: 'first' },
  );
  const run = { id: 'current', case: { seed: 1, difficulty: 'basic' } };
  expect(findPreviousAttempt(summaries, run).id).toBe('previous');
});
