import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import StatCard from '../ui/StatCard';

const MINUTE_MS = 60000;

export default function PracticeTotals({ summaries }) {
  const { t } = useTranslation();
  const totalMs = summaries.reduce((sum, summary) => sum + summary.elapsedMs, 0);
  const totalMinutes = Math.round(totalMs / MINUTE_MS);
  const duration = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  const fullExamCount = summaries.filter((summary) => summary.isFullExam).length;
  return (
    <View style={styles.row}>
      <StatCard
        label={t('history.totals.practiceTime')}
        value={t('history.totals.duration', duration)}
      />
      <StatCard label={t('history.totals.fullExams')} value={String(fullExamCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
