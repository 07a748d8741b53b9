import { useTranslation } from 'react-i18next';

import QuizQuestion from '../components/quiz/QuizQuestion';
import RoundSummary from '../components/quiz/RoundSummary';
import useQuizRound from '../components/quiz/useQuizRound';
import { ROUTES } from '../constants/routes';

export default function QuizRoundScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { mode, side } = route.params;
  const round = useQuizRound(side);
  const leaveRound = () => navigation.goBack();

  if (round.question) return <QuizQuestion mode={mode} round={round} onBack={leaveRound} />;
  return (
    <RoundSummary
      subtitle={`${t(`quiz.modes.${mode}.title`)} · ${t(`quiz.sides.${side}`)}`}
      answers={round.answers}
      onNodePress={(nodeId) => navigation.navigate(ROUTES.exploration, { nodeId })}
      onRestart={round.startNextRound}
      onDone={leaveRound}
    />
  );
}
