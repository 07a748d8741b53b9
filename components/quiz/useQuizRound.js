import { useState } from 'react';

import { createQuizQuestions } from '../../simulation/quizRound';
import { useHaptics, useStores } from '../../store/StoreProvider';

/** Next and the choices replace each other, so the second tap of a double tap is ignored. */
const MIN_STEP_INTERVAL_MS = 400;

/**
 * The state of one round. Each of `answers` is `{ nodeId, answerNodeId, isCorrect }`, where
 * `answerNodeId` is null if the learner gave up. `question` is undefined once the round is over.
 */
export default function useQuizRound(side) {
  const { dependencies, quiz } = useStores();
  const { clock, createSeed } = dependencies;
  const haptics = useHaptics();

  function createRound() {
    const { progress } = quiz.getState();
    const questions = createQuizQuestions({ seed: createSeed(), side, progress });
    return { questions, answers: [], questionIndex: 0, changedAtMs: -Infinity };
  }

  const [round, setRound] = useState(createRound);
  const { questions, answers, questionIndex } = round;
  const question = questions[questionIndex];

  const isRepeatedTap = () => clock.getMonotonicMs() - round.changedAtMs < MIN_STEP_INTERVAL_MS;
  const updateRound = (patch) =>
    setRound({ ...round, ...patch, changedAtMs: clock.getMonotonicMs() });

  function showNextQuestion() {
    if (!isRepeatedTap()) updateRound({ questionIndex: answers.length });
  }

  function startNextRound() {
    if (!isRepeatedTap()) updateRound(createRound());
  }

  function submitAnswer(answerNodeId) {
    if (isRepeatedTap()) return;
    const { nodeId } = question;
    const isCorrect = answerNodeId === nodeId;
    quiz.getState().recordAnswer(nodeId, isCorrect);
    if (isCorrect) haptics.playSuccess();
    else haptics.playWarning();
    updateRound({ answers: [...answers, { nodeId, answerNodeId, isCorrect }] });
  }

  return {
    question,
    questionIndex,
    answers,
    answer: answers[questionIndex],
    submitAnswer,
    showNextQuestion,
    startNextRound,
  };
}
