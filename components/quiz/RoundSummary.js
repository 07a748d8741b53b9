import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { countCorrectAnswers } from '../../simulation/quizRound';
import FittedDiagram from '../diagram/FittedDiagram';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Columns from '../ui/Columns';
import Screen from '../ui/Screen';
import Section from '../ui/Section';
import useLayout from '../ui/useLayout';
import AnswerRow from './AnswerRow';

const MAX_DIAGRAM_HEIGHT = { phone: 220, tablet: 440 };

/** The score of a finished round, and its answers with the missed ones first. */
export default function RoundSummary({ subtitle, answers, onNodePress, onRestart, onDone }) {
  const { t } = useTranslation();
  const { isTablet, isShort } = useLayout();
  const correctCount = countCorrectAnswers(answers);
  const missedFirst = [...answers].sort((first, second) => first.isCorrect - second.isCorrect);
  const colorByNodeId = Object.fromEntries(
    answers.map(({ nodeId, isCorrect }) => [nodeId, tones[isCorrect ? 'success' : 'danger'].solid]),
  );
  const actions = (
    <View style={styles.actions}>
      <Button
        isCompact={isShort}
        variant="secondary"
        label={t('common.done')}
        testID="round-done-button"
        onPress={onDone}
        style={styles.action}
      />
      <Button
        isCompact={isShort}
        label={t('quiz.summary.again')}
        testID="another-round-button"
        onPress={onRestart}
        style={styles.action}
      />
    </View>
  );

  return (
    <Screen
      scheme="scope"
      testID="round-summary"
      title={t('quiz.summary.title')}
      subtitle={subtitle}
      onBack={onDone}
      headerRight={isShort && actions}
      footer={!isShort && actions}
    >
      <Columns>
        <Card style={styles.score}>
          <AppText variant="displaySmall" align="center" testID="round-score">
            {t('quiz.summary.score', { correct: correctCount, total: answers.length })}
          </AppText>
          <AppText variant="caption" align="center" isSecondary>
            {t(correctCount === answers.length ? 'quiz.summary.perfect' : 'quiz.summary.missed')}
          </AppText>
          <FittedDiagram
            maxHeight={MAX_DIAGRAM_HEIGHT[isTablet ? 'tablet' : 'phone']}
            colorBy="visited"
            colorByNodeId={colorByNodeId}
            onNodePress={onNodePress}
          />
        </Card>
        <Section title={t('quiz.summary.answers')}>
          {missedFirst.map((answer) => (
            <AnswerRow
              key={answer.nodeId}
              answer={answer}
              onPress={() => onNodePress(answer.nodeId)}
            />
          ))}
        </Section>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1 },
});
