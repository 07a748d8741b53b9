import { screen } from '@testing-library/react-native';

import { formatDuration } from '../../utils/format';
import { createTestSession, followGuide, playGuidedExam, waitFor } from '../support/learner';
import {
  playAbandonedExam,
  playCarelessExam,
  playEmptyExam,
  playFullExam,
} from '../support/playedSessions';
import { renderStoredResults } from '../support/resultsControls';

const SLOW_START_MS = 400000;

let fullExam;
let slowFullExam;
let carelessExam;

beforeAll(() => {
  fullExam = playFullExam({ id: 'full' });
  carelessExam = playCarelessExam({ id: 'careless' });
  slowFullExam = createTestSession({ id: 'slow' });
  waitFor(slowFullExam, SLOW_START_MS);
  followGuide(slowFullExam);
});

function getSubScorePoints() {
  return screen
    .getAllByLabelText(/: \d+ of \d+ points$/)
    .map((row) => Number(row.props.accessibilityLabel.match(/: (\d+) of/)[1]));
}

describe('the score', () => {
  test('is the sum of the four parts on screen', async () => {
    await renderStoredResults([carelessExam]);
    const [time, contacts, anaesthesia, biopsy] = getSubScorePoints();
    expect(screen.getByTestId('total-score')).toHaveTextContent(
      String(time + contacts + anaesthesia + biopsy),
    );
    expect(screen.queryByText(/capped/)).toBeNull();
  });

  test('shows the measurement behind each part', async () => {
    await renderStoredResults([carelessExam]);
    expect(screen.getByLabelText('Contacts, 2: 27 of 30 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('Biopsy, hit: 10 of 10 points')).toBeOnTheScreen();
  });

  test('says so when it is capped', async () => {
    await renderStoredResults([fullExam]);
    expect(screen.getByTestId('total-score')).toHaveTextContent('100');
    expect(screen.getByText('The parts add up to 110, capped at 100.')).toBeOnTheScreen();
  });

  test('marks the biopsy as missed when none was taken', async () => {
    await renderStoredResults([playEmptyExam()]);
    expect(screen.getByLabelText('Biopsy, missed: 0 of 10 points')).toBeOnTheScreen();
  });
});

describe('the marks', () => {
  test('say that an exam is incomplete, and why', async () => {
    await renderStoredResults([playEmptyExam()]);
    expect(screen.getByText('Incomplete exam')).toBeOnTheScreen();
    expect(screen.getByText('19 segments missed · No biopsy taken')).toBeOnTheScreen();
    expect(screen.queryByText('Personal best')).toBeNull();
  });

  test('say that a run was guided, and deny it the personal best', async () => {
    await renderStoredResults([playGuidedExam()]);
    expect(screen.getByText('Guided')).toBeOnTheScreen();
    expect(screen.queryByText('Personal best')).toBeNull();
  });

  test('name the best unguided full exam', async () => {
    await renderStoredResults([slowFullExam, fullExam]);
    expect(screen.getByText('Personal best')).toBeOnTheScreen();
  });

  test('give the score to beat on a worse full exam', async () => {
    await renderStoredResults([fullExam, slowFullExam]);
    expect(screen.getByText('Your best: 100')).toBeOnTheScreen();
    expect(screen.queryByText('Personal best')).toBeNull();
  });
});

describe('the change from the previous attempt', () => {
  test('gives the difference in score, time and contacts', async () => {
    await renderStoredResults([carelessExam, fullExam]);
    const savedSeconds =
      Math.floor(carelessExam.elapsedMs / 1000) - Math.floor(fullExam.elapsedMs / 1000);
    const timeChange = formatDuration(Math.abs(savedSeconds) * 1000);
    expect(screen.getByText(/^Score \+\d+$/)).toBeOnTheScreen();
    expect(screen.getByText(`Time ${savedSeconds > 0 ? '−' : '+'}${timeChange}`)).toBeOnTheScreen();
    expect(screen.getByText('Contacts −2')).toBeOnTheScreen();
  });

  test('says when that attempt was incomplete', async () => {
    await renderStoredResults([carelessExam, fullExam]);
    expect(screen.getByText('Since your last attempt (incomplete)')).toBeOnTheScreen();
  });

  test('is absent when only another case was played before', async () => {
    await renderStoredResults([playEmptyExam({ seed: 2 }), fullExam]);
    expect(screen.queryByTestId('attempt-comparison')).toBeNull();
  });
});

describe('the key figures', () => {
  test('count left B1+2 as two of 19 segments, and say so', async () => {
    await renderStoredResults([fullExam]);
    expect(screen.getByTestId('segment-count')).toHaveTextContent('19/19');
    expect(screen.getByText(/Left B1\+2 supplies two segments/)).toBeOnTheScreen();
  });

  test('give the peak cough and the lowest SpO₂', async () => {
    await renderStoredResults([carelessExam]);
    expect(screen.getByTestId('peak-cough')).toHaveTextContent(String(carelessExam.peakCough));
    expect(screen.getByTestId('lowest-spo2')).toHaveTextContent('85%');
  });
});

describe('the advice', () => {
  test('is three items, safety first', async () => {
    await renderStoredResults([carelessExam]);
    const items = screen.getAllByTestId('advice-item');
    expect(items).toHaveLength(3);
    expect(items[0]).toHaveTextContent(/Avoid oversedation.*SpO₂ fell to 85%/);
  });

  test('offers a harder run when there is nothing to fix', async () => {
    await renderStoredResults([fullExam]);
    expect(screen.getByTestId('advice-item')).toHaveTextContent(/Nothing to fix.*labels off/);
  });

  test('is in Japanese when the app is', async () => {
    await renderStoredResults([carelessExam], { settings: { language: 'ja' } });
    expect(screen.getByText('過鎮静を避ける')).toBeOnTheScreen();
  });
});

test('an abandoned run shows its counters and timeline, and no score', async () => {
  const session = playAbandonedExam();
  await renderStoredResults([session]);
  expect(
    screen.getByText('This run stopped before End exam, so it has no score.'),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('abandoned-time')).toHaveTextContent(formatDuration(session.elapsedMs));
  expect(screen.getByTestId('abandoned-contacts')).toHaveTextContent('1');
  expect(screen.getByTestId('abandoned-biopsy')).toHaveTextContent('none');
  expect(screen.getByText('Wall contact')).toBeOnTheScreen();
  expect(screen.queryByTestId('total-score')).toBeNull();
  expect(screen.queryByText(/ pt$/)).toBeNull();
});
