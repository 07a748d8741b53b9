import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { isFullExam } from '../../simulation/run';
import { MAX_SCORES } from '../../simulation/scoring';
import { formatDuration } from '../../utils/format';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import useLayout from '../ui/useLayout';
import AttemptComparison from './AttemptComparison';
import RunMarks from './RunMarks';
import ScoreRing from './ScoreRing';
import SubScoreRow from './SubScoreRow';

const RING_SIZES = { small: 84, regular: 116 };

function describeSubScores(run, zones, t) {
  const zoneCounts = {
    sprayed: zones.filter(({ status }) => status === 'before').length,
    entered: zones.filter(({ status }) => status !== 'notEntered').length,
  };
  const biopsyOutcome = t(run.biopsySuccess ? 'results.score.hit' : 'results.score.missed');
  return [
    { field: 'timeScore', key: 'time', tone: 'primary', detail: formatDuration(run.elapsedMs) },
    { field: 'contactScore', key: 'contacts', tone: 'warning', detail: run.contactCount },
    {
      field: 'anaesthesiaScore',
      key: 'anaesthesia',
      tone: 'info',
      detail: t('results.score.zones', zoneCounts),
    },
    { field: 'biopsyBonus', key: 'biopsy', tone: 'success', detail: biopsyOutcome },
  ];
}

/** The total of a completed `run` beside the parts that add up to it. */
export default function ScoreCard({ run, zones }) {
  const { t } = useTranslation();
  const { isCompact, isDense } = useLayout();
  const subScores = describeSubScores(run, zones, t);
  const sum = subScores.reduce((points, { field }) => points + run.result[field], 0);

  return (
    <Card
      testID="score-card"
      style={[!isCompact && styles.stretched, isDense && styles.compactCard]}
    >
      <RunMarks run={run} />
      <View style={[styles.row, isCompact && styles.compactRow]}>
        <ScoreRing
          total={run.result.total}
          size={isCompact ? RING_SIZES.small : RING_SIZES.regular}
          color={isFullExam(run) ? tones.primary.solid : tones.neutral.solid}
        />
        <View style={styles.subScores}>
          {subScores.map(({ field, key, tone, detail }) => (
            <SubScoreRow
              key={key}
              label={t(`results.score.${key}`)}
              detail={detail}
              points={run.result[field]}
              maximum={MAX_SCORES[field]}
              tone={tone}
            />
          ))}
        </View>
      </View>
      {sum > MAX_SCORES.total && (
        <AppText variant="micro" isSecondary align="right" style={styles.cap}>
          {t('results.score.capped', { sum, maximum: MAX_SCORES.total })}
        </AppText>
      )}
      <AttemptComparison run={run} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  compactCard: { padding: spacing.md, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  compactRow: { gap: spacing.sm },
  subScores: { flex: 1, gap: spacing.sm },
  cap: { marginTop: -spacing.xs },
});
