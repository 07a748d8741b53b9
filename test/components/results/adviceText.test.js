import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import useAnatomyNames from '../../../components/anatomy/useAnatomyNames';
import { describeCleanRun, describeFinding } from '../../../components/results/adviceText';
import { createI18n, LANGUAGES } from '../../../locales/i18n';
import { FINDING_IDS } from '../../../simulation/findings';

const SAMPLE_PARAMS = {
  oversedation: { minSpO2: 85 },
  deepSedation: { minSpO2: 94 },
  noSedation: {},
  insertedBeforeSedation: {},
  severeCough: { peakCough: 80, expulsionCount: 0 },
  unsprayedZones: { zones: ['trachea', 'R_main'], count: 2 },
  frequentContacts: { count: 7, nodeId: 'CARINA' },
  endedEarly: { visitedCount: 0, total: 19 },
  missedSegments: { nodeIds: ['R_B7', 'L_B9'], count: 2 },
  lesionNotFound: { nodeId: 'L_B3' },
  noBiopsy: { nodeId: 'L_B3' },
  biopsyTooFar: { count: 1 },
  biopsyOffTarget: { count: 2 },
  wastedSpray: { count: 2, points: 4 },
  affectedSideFirst: { side: 'R' },
  unorderedInspection: { structuredProgress: 4, maximum: 16 },
  fewContacts: { count: 1, nodeId: 'CARINA' },
  slowExam: { elapsedMs: 700000 },
};

function describeSample(id, language, params = SAMPLE_PARAMS[id]) {
  const i18n = createI18n(language);
  const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  const names = renderHook(useAnatomyNames, { wrapper }).result.current;
  return describeFinding({ id, params }, i18n.t, names);
}

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(FINDING_IDS)('%s has an icon and text with every value filled in', (id) => {
    const { icon, title, message } = describeSample(id, language);
    expect(icon).toBeDefined();
    expect(`${title} ${message}`).not.toMatch(/results\.|{{|undefined|[RL]_/);
  });
});

test.each(['fewContacts', 'frequentContacts'])('%s names no site when none leads', (id) => {
  const { message } = describeSample(id, 'en', { count: 4, nodeId: null });
  expect(message).toMatch(/^4 wall contacts, at several sites\./);
});

test('missed segments are named, with the landmark of the first', () => {
  const { title, message } = describeSample('missedSegments', 'en');
  expect(title).toBe('Don’t miss Right B7, Left B9');
  expect(message).toMatch(/^Right B7: .*basal trunk/);
});

test.each([
  ['without the guide', { isGuided: true, labelsOn: true, difficulty: 'basic' }],
  ['labels off', { isGuided: false, labelsOn: true, difficulty: 'basic' }],
  ['a Standard case', { isGuided: false, labelsOn: false, difficulty: 'basic' }],
  ['a new case', { isGuided: false, labelsOn: false, difficulty: 'standard' }],
])('the next step after a clean run can be "%s"', (expectedText, { difficulty, ...options }) => {
  const run = { ...options, case: { difficulty } };
  expect(describeCleanRun(run, createI18n('en').t).message).toContain(expectedText);
});
