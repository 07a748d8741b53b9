import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import BronchusHeading from '../anatomy/BronchusHeading';
import LandmarkFact from '../anatomy/LandmarkFact';
import LocationFigure from '../anatomy/LocationFigure';
import RouteFact from '../anatomy/RouteFact';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import PanelCard from '../scope/PanelCard';
import useScopeLayout from '../scope/useScopeLayout';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconTile from '../ui/IconTile';
import useAnnouncement from '../ui/useAnnouncement';
import { getVerdict } from './verdicts';

/** The verdict on `answer`, then the right bronchus and its landmark. */
export default function FeedbackPanel({ mode, answer, isLastQuestion, onNext }) {
  const { t } = useTranslation();
  const { isCompact } = useScopeLayout();
  const { getLabel } = useAnatomyNames();
  const { key, icon, tone } = getVerdict(answer);
  const verdict = t(`quiz.feedback.${key}`);
  useAnnouncement(verdict);

  const nextButton = (
    <Button
      isCompact={isCompact}
      label={t(isLastQuestion ? 'quiz.feedback.finish' : 'common.next')}
      testID="next-question-button"
      onPress={onNext}
      style={styles.fill}
    />
  );

  return (
    <PanelCard testID="quiz-feedback" actions={nextButton}>
      <View accessible accessibilityRole="alert" style={styles.verdict}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.fill}>
          <AppText variant="heading" tone={tone}>
            {verdict}
          </AppText>
          {key === 'wrong' && (
            <AppText variant="caption" isSecondary>
              {t(`quiz.feedback.${mode}`, { node: getLabel(answer.answerNodeId) })}
            </AppText>
          )}
        </View>
      </View>
      <BronchusHeading nodeId={answer.nodeId} />
      <LandmarkFact nodeId={answer.nodeId} />
      <RouteFact nodeId={answer.nodeId} />
      <LocationFigure nodeId={answer.nodeId} />
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
