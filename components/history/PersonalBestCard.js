import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { lightColors, spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import LabelBlock from '../ui/LabelBlock';
import { TILE_SIZE } from './ScoreTile';
import useRunText from './useRunText';

function BestRunCard({ summary, onOpen }) {
  const { t } = useTranslation();
  const { date } = useRunText(summary);
  return (
    <Card
      testID="personal-best"
      accessibilityHint={t('history.row.hint')}
      onPress={() => onOpen(summary)}
      style={styles.card}
    >
      <IconTile icon="trophy" tone="warning" size={TILE_SIZE} />
      <LabelBlock label={t('common.runMarks.personalBest')} description={date} />
      <AppText variant="title">{summary.total}</AppText>
      <Icon name="chevron-forward" size={18} color={lightColors.textSecondary} />
    </Card>
  );
}

/** Shows the best run, or with a null `summary` how to set one. */
export default function PersonalBestCard({ summary, onOpen }) {
  const { t } = useTranslation();
  if (summary) return <BestRunCard summary={summary} onOpen={onOpen} />;
  return (
    <Card accessible style={styles.card}>
      <IconTile icon="trophy-outline" tone="neutral" size={TILE_SIZE} />
      <LabelBlock label={t('common.runMarks.personalBest')} description={t('history.best.none')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
