import {
  computeTrend,
  createPoints,
  listScoredRuns,
  MAX_POINT_COUNT,
  selectCohort,
} from '../../../components/history/trend';
import { METRICS } from '../../../components/run/runMetrics';

const FULL_EXAM = { state: 'completed', total: 50, isFullExam: true, isGuided: false };

/** `runs` are oldest first. */
const createScoredRuns = (runs) =>
  listScoredRuns(runs.map((run) => ({ ...FULL_EXAM, ...run })).reverse());
const createRunsWithTotals = (totals) => createScoredRuns(totals.map((total) => ({ total })));

test('abandoned runs are left out and not numbered', () => {
  const runs = createScoredRuns([{ total: 10 }, { state: 'abandoned' }, { total: 30 }]);
  expect(createPoints(runs, METRICS.score)).toMatchObject([
    { runNumber: 1, value: 10 },
    { runNumber: 2, value: 30 },
  ]);
});

test.each([
  ['unguided', [1, 4], [{}, { isGuided: true }, { isFullExam: false }, {}]],
  ['full', [1, 2], [{ isGuided: true }, {}, { isFullExam: false }]],
  ['completed', [1, 2], [{}, { isFullExam: false }]],
])('the %s cohort holds runs %j', (expectedName, expectedRunNumbers, runs) => {
  const cohort = selectCohort(createScoredRuns(runs));
  expect(cohort.name).toBe(expectedName);
  expect(cohort.runs.map((run) => run.runNumber)).toEqual(expectedRunNumbers);
});

test('a short history compares its latest run with its first', () => {
  const trend = computeTrend(createRunsWithTotals([41, 99, 84]), METRICS.score);
  expect(trend).toMatchObject({ startValue: 41, endValue: 84, change: 43, isImprovement: true });
});

test('from ten runs on, the means of five are compared', () => {
  const runs = createRunsWithTotals([10, 20, 30, 40, 50, 60, 70, 80, 90, 100]);
  expect(computeTrend(runs, METRICS.score)).toMatchObject({ startValue: 30, endValue: 80 });
});

test('more contacts are not an improvement', () => {
  const runs = createScoredRuns([{ contactCount: 2 }, { contactCount: 5 }]);
  expect(computeTrend(runs, METRICS.contacts)).toMatchObject({ change: 3, isImprovement: false });
});

test('2,000 runs are averaged into a bounded number of points that end at the latest', () => {
  const totals = Array.from({ length: 2000 }, (_, index) => (index < 1000 ? 40 : 90));
  const points = createPoints(createRunsWithTotals(totals), METRICS.score);
  expect(points).toHaveLength(MAX_POINT_COUNT);
  expect(points[0].value).toBe(40);
  expect(points.at(-1)).toMatchObject({ runNumber: 2000, value: 90 });
});
