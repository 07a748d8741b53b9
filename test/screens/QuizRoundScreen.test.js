import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getNode } from '../../airway/tree';
import en from '../../locales/en.json';
import { createQuizQuestions } from '../../simulation/quizRound';
import { createViewpointScope } from '../../simulation/viewpoint';
import { readScope } from '../support/anatomyControls';
import { pressByTestId } from '../support/buttons';
import { generateInputsToNode } from '../support/operator';
import { renderApp } from '../support/renderApp';
import { applyInput, tapControl } from '../support/scopeControls';

const FRAME_MS = 200;
const READING_TIME_MS = 500;
const APPROACH_TIMEOUT_MS = 10000;

const drawQuestions = (seed) => createQuizQuestions({ seed, side: 'L', progress: {} });

/** Starts a round on the left lung whose first question is `firstNodeId`. */
async function startRound(mode, firstNodeId) {
  let seed = 1;
  while (drawQuestions(seed)[0].nodeId !== firstNodeId) seed += 1;
  const app = await renderApp({ seed });
  for (const testID of ['quiz-tile', `quiz-mode-${mode}`, 'quiz-side-L', 'start-round-button']) {
    await pressByTestId(testID);
  }
  return { app, questions: drawQuestions(seed) };
}

function chooseAnswer({ nodeId, choiceNodeIds }, isCorrect) {
  const index = choiceNodeIds.findIndex((choiceId) => (choiceId === nodeId) === isCorrect);
  return pressByTestId(`quiz-choice-${index}`);
}

async function pressNext(app) {
  await app.advanceTime(READING_TIME_MS, READING_TIME_MS);
  await pressByTestId('next-question-button');
  await app.advanceTime(READING_TIME_MS, READING_TIME_MS);
}

/** Answers a whole round of "Name it", missing only its first question. */
async function playRound(firstNodeId) {
  const { app, questions } = await startRound('name', firstNodeId);
  for (const [index, question] of questions.entries()) {
    await chooseAnswer(question, index > 0);
    await pressNext(app);
  }
}

async function steerInto(app, nodeId) {
  const scope = readScope();
  for (const input of generateInputsToNode(scope, nodeId, { frameMs: FRAME_MS })) {
    applyInput(input, scope);
    await app.advanceTime(FRAME_MS, FRAME_MS);
  }
}

describe('Name it', () => {
  test('travels from the carina to the ringed opening', async () => {
    const { app } = await startRound('name', 'L_B4');
    expect(getNode(readScope().nodeId).side).toBe('C');
    await app.advanceTime(APPROACH_TIMEOUT_MS, READING_TIME_MS);
    expect(readScope().position).toEqual(createViewpointScope('L_B4').position);
    expect(screen.getByTestId('opening-ring-L_B4')).toBeOnTheScreen();
  });

  test('announces the verdict to screen readers', async () => {
    const { questions } = await startRound('name', 'L_B4');
    await chooseAnswer(questions[0], true);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      en.quiz.feedback.correct,
    );
  });

  test('skips the approach on request', async () => {
    await startRound('name', 'L_B4');
    await pressByTestId('approach-button');
    expect(readScope().position).toEqual(createViewpointScope('L_B4').position);
  });

  test('shows and speaks the answer only as a choice', async () => {
    await startRound('name', 'L_B4');
    await pressByTestId('approach-button');
    const answerPattern = /B4|lingular/i;
    const options = { includeHiddenElements: true };
    expect(screen.getAllByText(answerPattern, options)).toHaveLength(1);
    expect(screen.getAllByLabelText(answerPattern, options)).toEqual([
      screen.getByRole('button', { name: 'Left B4' }),
    ]);
  });

  test('confirms a right answer', async () => {
    const { app, questions } = await startRound('name', 'L_B4');
    await chooseAnswer(questions[0], true);
    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(app.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('shows the right bronchus and its landmark after a wrong answer', async () => {
    const { questions } = await startRound('name', 'L_B4');
    await chooseAnswer(questions[0], false);
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByRole('header', { name: 'Left B4' })).toBeOnTheScreen();
    expect(screen.getByText(en.anatomy.nodes.L_B4.landmark)).toBeOnTheScreen();
  });

  test('keeps the feedback when the second tap of a double tap lands on Next', async () => {
    const { questions } = await startRound('name', 'L_B4');
    await chooseAnswer(questions[0], false);
    await pressByTestId('next-question-button');
    expect(screen.getByTestId('quiz-feedback')).toBeOnTheScreen();
  });
});

describe('Find it', () => {
  test('names the bronchus and labels no opening', async () => {
    await startRound('find', 'L_UPPER');
    expect(screen.getByRole('header', { name: 'Left upper lobe bronchus' })).toBeOnTheScreen();
    expect(screen.queryAllByTestId(/^opening-/, { includeHiddenElements: true })).toEqual([]);
  });

  test('takes no answer at the carina, and says why', async () => {
    await startRound('find', 'L_UPPER');
    tapControl('confirm-location-button');
    expect(screen.queryByTestId('quiz-feedback')).toBeNull();
    expect(screen.getByText(/You are still in the trachea/)).toBeOnTheScreen();
  });

  test('accepts the named bronchus', async () => {
    const { app } = await startRound('find', 'L_MAIN');
    await steerInto(app, 'L_MAIN');
    tapControl('confirm-location-button');
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('says which other bronchus the learner was in', async () => {
    const { app } = await startRound('find', 'L_UPPER');
    await steerInto(app, 'R_MAIN');
    tapControl('confirm-location-button');
    expect(screen.getByText('You were in: Right main bronchus')).toBeOnTheScreen();
  });

  test('shows the opening to a learner who gives up', async () => {
    await startRound('find', 'L_B6');
    tapControl('give-up-button');
    expect(screen.getByTestId('opening-label-L_B6')).toBeOnTheScreen();
  });

  test('starts the next question at the carina', async () => {
    const { app } = await startRound('find', 'L_B6');
    tapControl('give-up-button');
    await pressNext(app);
    expect(readScope().nodeId).toBe('CARINA');
  });
});

describe('a finished round', () => {
  test('gives its score and lists the missed bronchus first', async () => {
    await playRound('L_B6');
    expect(screen.getByTestId('round-score')).toHaveTextContent('9 of 10 correct');
    expect(screen.getAllByTestId('answer-row')[0]).toHaveAccessibleName('Left B6, Missed');
  });

  test('leads to another round', async () => {
    await playRound('L_B6');
    await pressByTestId('another-round-button');
    expect(screen.getByTestId('question-number')).toHaveTextContent('Question 1 of 10');
  });
});

describe('progress', () => {
  test('lists a missed bronchus after a relaunch', async () => {
    const { app, questions } = await startRound('name', 'L_B6');
    await chooseAnswer(questions[0], false);
    app.unmount();
    await renderApp({ keyValueStore: app.keyValueStore });
    await pressByTestId('quiz-tile');
    expect(screen.getByText('Missed 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Left B6' })).toBeOnTheScreen();
  });
});
