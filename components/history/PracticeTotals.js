import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MS_PER_MINUTE } from '../../utils/units';
import StatCard from '../ui/StatCard';

const MINUTES_PER_HOUR = 60;

export default function PracticeTotals({ summaries }) {
  const { t } = useTranslation();
  const totalMs = summaries.reduce((sum, summary) => sum + summary.elapsedMs, 0);
  const totalMinutes = Math.round(totalMs / MS_PER_MINUTE);
  const duration = {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
  const fullExamCount = summaries.filter((summary) => summary.isFullExam).length;
  return (
    <View style={styles.row}>
      <StatCard
        label={t('history.totals.practiceTime')}
        value={t(
          duration.hours > 0 ? 'history.totals.duration' : 'history.totals.minutes',
          duration,
        )}
      />
      <StatCard label={t('history.totals.fullExams')} value={String(fullExamCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
