import { QUESTION_COUNT } from '../../../simulation/quizRound';
import { createPracticeEntries } from './records';

/** Longer than the interval within which the quiz ignores a second tap. */
const QUIZ_STEP_MS = 500;

const NAME_ROUND = ['quiz-tile', 'start-round-button'];
const FIND_ROUND = ['quiz-tile', 'quiz-mode-find', 'start-round-button'];
const JUMP_SHEET = ['exploration-tile', 'jump-button'];
// The bronchus with the longest name and route.
const BRONCHUS_CARD = [...JUMP_SHEET, 'jump-R_B9_10'];
const COMPARE = ['exploration-tile', 'compare-button'];

function createTappedState(name, testID, testIDs, fields) {
  return { name, testID, open: (user) => user.tap(...testIDs), ...fields };
}

async function tapQuizControl(user, testID) {
  await user.runFrame(QUIZ_STEP_MS);
  await user.tap(testID);
}

async function answerRound(user) {
  for (let index = 0; index < QUESTION_COUNT; index += 1) {
    await tapQuizControl(user, 'quiz-choice-0');
    await tapQuizControl(user, 'next-question-button');
  }
}

export const STUDY_STATES = [
  createTappedState('exploration', 'status-message', ['exploration-tile']),
  createTappedState('exploration-jump', 'jump-sheet', JUMP_SHEET),
  createTappedState('exploration-map', 'map-sheet', ['exploration-tile', 'mini-map']),
  createTappedState('exploration-card', 'bronchus-card', BRONCHUS_CARD),
  createTappedState('exploration-steering', 'status-message', [
    ...BRONCHUS_CARD,
    'card-steer-button',
  ]),
  createTappedState('compare', 'compare-screen', COMPARE, { isMenu: true }),
  createTappedState('compare-pair', 'pair-sheet', [...COMPARE, 'pair-upper'], { isMenu: true }),
  createTappedState('quiz-setup', 'mastery-card', ['quiz-tile'], {
    isMenu: true,
    createEntries: createPracticeEntries,
  }),
  createTappedState('quiz-name', 'name-question', NAME_ROUND),
  createTappedState('quiz-name-feedback', 'quiz-feedback', NAME_ROUND, {
    act: (user) => tapQuizControl(user, 'quiz-choice-0'),
  }),
  createTappedState('quiz-find', 'give-up-button', FIND_ROUND),
  createTappedState('quiz-find-feedback', 'quiz-feedback', FIND_ROUND, {
    act: (user) => tapQuizControl(user, 'give-up-button'),
  }),
  createTappedState('quiz-summary', 'round-summary', NAME_ROUND, { act: answerRound }),
];
