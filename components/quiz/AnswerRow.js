import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import Card from '../ui/Card';
import { useColors } from '../ui/ColorScheme';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import LabelBlock from '../ui/LabelBlock';
import { getVerdict } from './verdicts';

export default function AnswerRow({ answer, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { getLabel, getLandmark } = useAnatomyNames();
  const { icon, tone } = getVerdict(answer);
  const label = getLabel(answer.nodeId);
  const outcome = t(answer.isCorrect ? 'quiz.feedback.correct' : 'quiz.progress.mastery.missed');

  return (
    <Card
      testID="answer-row"
      accessibilityLabel={`${label}, ${outcome}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} size={32} />
      <LabelBlock
        label={label}
        description={answer.isCorrect ? null : getLandmark(answer.nodeId)}
      />
      <Icon name="chevron-forward" size={16} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
