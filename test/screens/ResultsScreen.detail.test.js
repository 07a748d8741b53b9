import { screen, within } from '@testing-library/react-native';

import { getNodeLabel } from '../../airway/tree';
import EndoscopeView from '../../components/scope/EndoscopeView';
import { getLesion } from '../../simulation/lesion';
import { pressByLabel, pressByTestId, pressElement } from '../support/buttons';
import {
  playCarelessExam,
  playEmptyExam,
  playFullExam,
  playLongExam,
} from '../support/playedSessions';
import { renderStoredResults } from '../support/resultsControls';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

let carelessExam;

beforeAll(() => {
  carelessExam = playCarelessExam();
});

const getRows = () => screen.getAllByTestId('timeline-row');
const pressFilter = (type) => pressByTestId(`timeline-filter-${type}`);

describe('the airway card', () => {
  beforeEach(() => renderStoredResults([carelessExam]));

  test('marks the contacts and the lesion on the diagram', () => {
    expect(screen.getAllByTestId('diagram-contact')).toHaveLength(1);
    expect(screen.getByTestId('diagram-lesion')).toBeOnTheScreen();
  });

  test('links every segment but the visited one', () => {
    expect(screen.getAllByTestId('missed-segment')).toHaveLength(17);
    expect(screen.queryByLabelText('See Right B1 in Free exploration')).toBeNull();
  });

  test('opens a missed segment in Free exploration', async () => {
    await pressByLabel('See Left B6 in Free exploration');
    const exploration = within(screen.getByTestId('exploration-screen'));
    expect(exploration.getByTestId('current-node')).toHaveTextContent('Left B6');
  });

  test("opens the run's lesion in Free exploration", async () => {
    const site = getNodeLabel(carelessExam.case.lesionNodeId, 'en');
    await pressByLabel(`See the lesion in Free exploration: ${site}`);
    const { channel } = screen.UNSAFE_getByType(EndoscopeView).props;
    expect(channel.getSnapshot().lesion).toEqual(getLesion(carelessExam.case));
  });
});

describe('the drug cards', () => {
  beforeEach(() => renderStoredResults([carelessExam]));

  test.each([
    ['upper_airway', /1 spray wasted−2 pt.*Before entry$/],
    ['trachea', /−[\d.]+ pt.*After entry$/],
    ['R_main', /−[\d.]+ pt.*Not sprayed$/],
    ['R_lower', /^Right lower lobeNot entered$/],
  ])('give the anaesthesia of %s and what it cost', (zone, expectedText) => {
    expect(screen.getByTestId(`zone-${zone}`)).toHaveTextContent(expectedText);
  });

  test('give both totals and say that they are not dosing guidance', () => {
    expect(screen.getByText('Lidocaine 5 ml')).toBeOnTheScreen();
    expect(screen.getByText('Midazolam 5 mg')).toBeOnTheScreen();
    expect(screen.getByText(/Nothing in this app is dosing guidance/)).toBeOnTheScreen();
  });

  test('give the time of each sedation event', () => {
    expect(screen.getByTestId('sedation-sedated')).toHaveTextContent(/00:36$/);
    expect(screen.getByTestId('sedation-oversedation')).toHaveTextContent(/01:57$/);
  });
});

test('the inspection lists the segments in the order of their visits, with times', async () => {
  await renderStoredResults([playFullExam()]);
  const rows = screen.getAllByTestId('inspection-row');
  expect(rows).toHaveLength(18);
  expect(rows[0]).toHaveTextContent(/^1Right B1\d\d:\d\d$/);
  expect(rows[17]).toHaveTextContent(/^18Left B10\d\d:\d\d$/);
});

test('the chart describes each trace to a screen reader', async () => {
  await renderStoredResults([carelessExam]);
  const chart = within(screen.getByTestId('vitals-chart'));
  expect(chart.getAllByRole('image').map((trace) => trace.props.accessibilityLabel)).toEqual([
    `Cough, peak ${carelessExam.peakCough}`,
    'Sedation, peak 5.0',
    'SpO₂, lowest 85%',
  ]);
});

describe('the timeline', () => {
  test.each([
    ['spray', 5, /Lidocaine 1 ml/],
    ['dose', 5, /Midazolam 1 mg IV/],
    ['contact', 2, /Wall contactTrachea/],
    ['biopsy', 2, /Biopsy (taken|missed: aim was off)/],
  ])('lists each %s', async (type, expectedCount, expectedText) => {
    await renderStoredResults([carelessExam]);
    await pressFilter(type);
    expect(getRows()).toHaveLength(expectedCount);
    getRows().forEach((row) => expect(row).toHaveTextContent(expectedText));
  });

  test('marks only the spray that was wasted', async () => {
    await renderStoredResults([carelessExam]);
    expect(screen.getAllByText('Wasted')).toHaveLength(1);
    expect(getRows()[3]).toHaveAccessibleName('00:00, Lidocaine 1 ml, Pharynx and larynx, Wasted');
  });

  test('mounts hundreds of events one page at a time', async () => {
    await renderStoredResults([playLongExam()]);
    await pressFilter('contact');
    expect(getRows()).toHaveLength(20);
    await pressElement(screen.getByText('Show more (280 left)'));
    expect(getRows()).toHaveLength(50);
  });
});

test('a run of no length has a message in each empty card and a valid chart', async () => {
  await renderStoredResults([playEmptyExam()]);
  expect(screen.getByText('No segment was reached.')).toBeOnTheScreen();
  expect(screen.getByText('No zone was entered, so anaesthesia scores 0.')).toBeOnTheScreen();
  expect(screen.getByText(/^This run has no sprays/)).toBeOnTheScreen();
  const paths = screen.getByTestId('vitals-chart', INCLUDE_HIDDEN).findAll(({ props }) => props.d);
  expect(paths.map(({ props }) => props.d).join()).toMatch(/^[MLVHZ\d., ]+$/);
});
