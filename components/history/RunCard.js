import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { isCompleted } from '../../store/historySelectors';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Pill from '../ui/Pill';
import ScoreTile from './ScoreTile';
import useRunText from './useRunText';

const MIN_TWO_LINE_WIDTH = 350;
const STATUS_TONES = { completed: 'success', incomplete: 'warning', abandoned: 'neutral' };

function getStatus(summary) {
  if (!isCompleted(summary)) return 'abandoned';
  return summary.isFullExam ? 'completed' : 'incomplete';
}

/** One run's score, date, status and counters, read out as a single element. */
export default function RunCard({ summary, isPersonalBest = false, ...cardProps }) {
  const { t } = useTranslation();
  const { date, details } = useRunText(summary);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_TWO_LINE_WIDTH;
  const status = getStatus(summary);
  const labelParts = [
    date,
    summary.total !== null && t('history.row.score', { total: summary.total }),
    t(`history.status.${status}`),
    summary.isGuided && t('common.runMarks.guided'),
    isPersonalBest && t('common.runMarks.personalBest'),
    details,
  ];

  const dateText = <AppText variant="label">{date}</AppText>;
  const detailsText = (
    <AppText variant="caption" isSecondary style={styles.details}>
      {details}
    </AppText>
  );
  const statusPill = <Pill label={t(`history.status.${status}`)} tone={STATUS_TONES[status]} />;
  const guidedPill = summary.isGuided && <Pill label={t('common.runMarks.guided')} tone="violet" />;

  return (
    <Card
      accessible
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      style={styles.card}
      {...cardProps}
    >
      <ScoreTile summary={summary} isPersonalBest={isPersonalBest} />
      {isNarrow ? (
        <View style={styles.body}>
          {dateText}
          {detailsText}
          <View style={styles.pills}>
            {statusPill}
            {guidedPill}
          </View>
        </View>
      ) : (
        <View style={styles.body}>
          <View style={styles.line}>
            {dateText}
            {statusPill}
          </View>
          <View style={styles.line}>
            {detailsText}
            {guidedPill}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  body: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
  details: { flexShrink: 1 },
});
