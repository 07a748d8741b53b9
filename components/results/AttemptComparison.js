import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lightColors, spacing } from '../../constants/theme';
import { isFullExam } from '../../simulation/run';
import { findPreviousAttempt } from '../../store/historySelectors';
import { useHistory } from '../../store/StoreProvider';
import { METRICS, isImprovement } from '../run/runMetrics';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';

const SIGN_SYMBOLS = { '-1': '−', 0: '±', 1: '+' };

function getTitleKey(previous) {
  if (!previous.isFullExam) return 'results.comparison.titleIncomplete';
  return previous.isGuided ? 'results.comparison.titleGuided' : 'results.comparison.title';
}

function getChangeTone(metric, difference) {
  if (difference === 0) return 'neutral';
  return isImprovement(metric, difference) ? 'success' : 'warning';
}

/** The change from the previous completed attempt at the same case, if there is one. */
export default function AttemptComparison({ run }) {
  const { t } = useTranslation();
  const previous = useHistory(({ summaries }) => findPreviousAttempt(summaries, run));
  if (!previous) return null;

  const current = { ...run, total: run.result.total };
  // An incomplete exam is quicker by omission, so only two full exams are judged better or worse.
  const isComparable = isFullExam(run) && previous.isFullExam;

  return (
    <View accessible testID="attempt-comparison" style={styles.section}>
      <AppText variant="micro" isSecondary>
        {t(getTitleKey(previous))}
      </AppText>
      <View style={styles.changes}>
        {Object.entries(METRICS).map(([key, metric]) => {
          const difference = metric.getValue(current) - metric.getValue(previous);
          const change =
            SIGN_SYMBOLS[Math.sign(difference)] + metric.formatValue(Math.abs(difference));
          return (
            <Pill
              key={key}
              tone={isComparable ? getChangeTone(metric, difference) : 'neutral'}
              label={t(`results.comparison.${key}`, { change })}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: lightColors.surfaceMuted,
  },
  changes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
