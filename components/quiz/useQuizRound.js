import { useState } from 'react';

import { createQuizQuestions } from '../../simulation/quizRound';
import { useHaptics, useStores } from '../../store/StoreProvider';

/**
 * The state of one round. Each of `answers` is `{ nodeId, answerNodeId, isCorrect }`, where
 * `answerNodeId` is null if the learner gave up. `question` is undefined once the round is over.
 */
export default function useQuizRound(side) {
  const { dependencies, quiz } = useStores();
  const haptics = useHaptics();

  function createRound() {
    const { progress } = quiz.getState();
    const questions = createQuizQuestions({ seed: dependencies.createSeed(), side, progress });
    return { questions, answers: [], questionIndex: 0 };
  }

  const [round, setRound] = useState(createRound);
  const { questions, answers, questionIndex } = round;
  const question = questions[questionIndex];

  function submitAnswer(answerNodeId) {
    const { nodeId } = question;
    const isCorrect = answerNodeId === nodeId;
    quiz.getState().recordAnswer(nodeId, isCorrect);
    if (isCorrect) haptics.playSuccess();
    else haptics.playWarning();
    setRound({ ...round, answers: [...answers, { nodeId, answerNodeId, isCorrect }] });
  }

  return {
    question,
    questionIndex,
    answers,
    answer: answers[questionIndex],
    submitAnswer,
    showNextQuestion: () => setRound({ ...round, questionIndex: answers.length }),
    startNextRound: () => setRound(createRound()),
  };
}
