import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isBronchus } from '../../airway/tree';
import { getLocatedAnswer, QUESTION_COUNT } from '../../simulation/quizRound';
import { useSettings } from '../../store/StoreProvider';
import BronchusStatus from '../anatomy/BronchusStatus';
import { createTool } from '../scope/createTool';
import EndoscopeView from '../scope/EndoscopeView';
import MiniMap from '../scope/MiniMap';
import ScopeLayout from '../scope/ScopeLayout';
import FeedbackPanel from './FeedbackPanel';
import NameQuestionPanel from './NameQuestionPanel';
import QuizHeader from './QuizHeader';
import useQuizScope from './useQuizScope';

/** The current question of `round` (see `useQuizRound`), and its feedback once it is answered. */
export default function QuizQuestion({ mode, round, onBack }) {
  const { t } = useTranslation();
  const showMiniMap = useSettings((settings) => settings.showMiniMap);
  const { question, questionIndex, answers, answer, submitAnswer, showNextQuestion } = round;
  const { nodeId, choiceNodeIds } = question;
  const isAnswered = answer !== undefined;
  const quizScope = useQuizScope({ mode, nodeId, isAnswered });
  const { channel, tipNodeId } = quizScope;
  const isSearching = mode === 'find' && !isAnswered;
  const isInBronchus = isBronchus(tipNodeId);
  const [refusedQuestion, setRefusedQuestion] = useState(null);
  const outsideKey = refusedQuestion === question ? 'quiz.find.refused' : 'quiz.find.outside';

  const findTools = [
    createTool('confirm-location', 'location', {
      label: t('quiz.find.confirm'),
      variant: 'primary',
      isDisabled: !isInBronchus,
      onDisabledPress: () => setRefusedQuestion(question),
      onPress: () => submitAnswer(getLocatedAnswer(channel.getSnapshot().scope, nodeId)),
    }),
    createTool('give-up', 'flag', {
      label: t('quiz.find.giveUp'),
      variant: 'outline',
      onPress: () => submitAnswer(null),
    }),
    createTool('carina', 'return-up-back', {
      label: t('explore.toCarina'),
      onPress: quizScope.returnToCarina,
    }),
  ];

  const panel = isAnswered ? (
    <FeedbackPanel
      mode={mode}
      answer={answer}
      isLastQuestion={answers.length === QUESTION_COUNT}
      onNext={showNextQuestion}
    />
  ) : (
    <NameQuestionPanel
      choiceNodeIds={choiceNodeIds}
      quizScope={quizScope}
      onAnswer={submitAnswer}
    />
  );

  return (
    <ScopeLayout
      testID="quiz-question"
      channel={channel}
      tools={mode === 'find' ? findTools : []}
      header={<QuizHeader questionIndex={questionIndex} answers={answers} onBack={onBack} />}
      renderView={(size) => (
        <EndoscopeView
          channel={channel}
          size={size}
          isSteerable={isSearching}
          labelMode={isAnswered ? 'all' : 'none'}
          highlightedNodeId={isSearching ? null : nodeId}
        />
      )}
      status={
        <BronchusStatus
          nodeId={nodeId}
          message={t(isInBronchus ? 'quiz.find.inside' : outsideKey)}
        />
      }
      map={showMiniMap && <MiniMap colorBy="visited" labelMode="none" currentNodeId={tipNodeId} />}
      panel={isSearching ? null : panel}
    />
  );
}
