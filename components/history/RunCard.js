import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lightColors, radii, spacing, tones } from '../../constants/theme';
import { isCompleted } from '../../store/historySelectors';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Pill from '../ui/Pill';
import useRunText from './useRunText';

const TILE_SIZE = 48;
const BADGE_SIZE = 20;
const STATUS_TONES = { completed: 'success', incomplete: 'warning', abandoned: 'neutral' };

function getStatus(summary) {
  if (!isCompleted(summary)) return 'abandoned';
  return summary.isFullExam ? 'completed' : 'incomplete';
}

function ScoreTile({ summary, isPersonalBest }) {
  const fullExamTone = summary.isGuided ? 'violet' : 'primary';
  const tone = summary.isFullExam ? fullExamTone : 'neutral';
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      {summary.total === null ? (
        <Icon name="remove" color={tones.neutral.text} />
      ) : (
        <AppText variant="heading" tone={tone} maxFontSizeMultiplier={1.3}>
          {summary.total}
        </AppText>
      )}
      {isPersonalBest && (
        <View style={styles.badge}>
          <Icon name="trophy" size={11} color={tones.warning.text} />
        </View>
      )}
    </View>
  );
}

/** One run's score, date, status and counters, read out as a single element. */
export default function RunCard({ summary, isPersonalBest = false, ...cardProps }) {
  const { t } = useTranslation();
  const { date, details } = useRunText(summary);
  const status = getStatus(summary);
  const labelParts = [
    date,
    summary.total !== null && t('history.row.score', { total: summary.total }),
    t(`history.status.${status}`),
    summary.isGuided && t('history.status.guided'),
    isPersonalBest && t('history.best.title'),
    details,
  ];

  return (
    <Card
      accessible
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      style={styles.card}
      {...cardProps}
    >
      <ScoreTile summary={summary} isPersonalBest={isPersonalBest} />
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="label">{date}</AppText>
          <Pill label={t(`history.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
        <View style={styles.line}>
          <AppText variant="caption" isSecondary style={styles.details}>
            {details}
          </AppText>
          {summary.isGuided && <Pill label={t('history.status.guided')} tone="violet" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: lightColors.surface,
    backgroundColor: tones.warning.onDark,
  },
  body: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  details: { flexShrink: 1 },
});
