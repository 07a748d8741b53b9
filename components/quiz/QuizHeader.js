import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, scopeColors, spacing, tones } from '../../constants/theme';
import { countCorrectAnswers, QUESTION_COUNT } from '../../simulation/quizRound';
import AppText from '../ui/AppText';
import BackButton from '../ui/BackButton';

function getSegmentColor(answer, isCurrent) {
  if (answer) return tones[answer.isCorrect ? 'success' : 'danger'].solid;
  return isCurrent ? scopeColors.accent : scopeColors.border;
}

export default function QuizHeader({ questionIndex, answers, onBack }) {
  const { t } = useTranslation();
  const segmentColors = Array.from({ length: QUESTION_COUNT }, (_, index) =>
    getSegmentColor(answers[index], index === questionIndex),
  );

  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.progress}>
        <View style={styles.texts}>
          <AppText variant="label" testID="question-number">
            {t('quiz.questionNumber', { number: questionIndex + 1, total: QUESTION_COUNT })}
          </AppText>
          <AppText variant="caption" isSecondary>
            {t('quiz.correctCount', { total: countCorrectAnswers(answers) })}
          </AppText>
        </View>
        <View style={styles.segments}>
          {segmentColors.map((backgroundColor, index) => (
            <View key={index} style={[styles.segment, { backgroundColor }]} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs, paddingRight: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
