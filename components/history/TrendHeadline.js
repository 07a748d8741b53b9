import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { METRICS } from '../run/runMetrics';
import AppText from '../ui/AppText';
import Pill from '../ui/Pill';
import { computeTrend } from './trend';

function ChangePill({ metricName, trend, isComparable }) {
  const { t } = useTranslation();
  if (trend.change === 0) return <Pill icon="remove" label={t('history.chart.change.none')} />;

  const direction = trend.change > 0 ? 'up' : 'down';
  const amount = METRICS[metricName].formatValue(Math.abs(trend.change));
  const changeTone = trend.isImprovement ? 'success' : 'warning';
  return (
    <Pill
      icon={`arrow-${direction}`}
      label={t(`history.chart.change.${metricName}.${direction}`, { amount })}
      tone={isComparable ? changeTone : 'neutral'}
    />
  );
}

/** The latest value of a metric, and in words how it changed across `cohort`. */
export default function TrendHeadline({ cohort, metricName }) {
  const { t } = useTranslation();
  const metric = METRICS[metricName];
  const trend = computeTrend(cohort.runs, metric);
  const hasComparison = cohort.runs.length > 1;
  const isComparable = cohort.name !== 'completed';
  const comparison = t(`history.chart.comparison.${trend.windowSize > 1 ? 'averaged' : 'single'}`, {
    windowSize: trend.windowSize,
    runCount: cohort.runs.length,
    cohort: t(`history.chart.cohorts.${cohort.name}`),
    start: metric.formatValue(trend.startValue),
    end: metric.formatValue(trend.endValue),
  });

  return (
    <View accessible testID="trend-headline">
      <View style={styles.figures}>
        <AppText variant="display">{metric.formatValue(trend.endValue)}</AppText>
        {hasComparison && (
          <ChangePill metricName={metricName} trend={trend} isComparable={isComparable} />
        )}
      </View>
      <AppText variant="caption" isSecondary>
        {hasComparison ? comparison : t('history.chart.firstRun')}
      </AppText>
      {hasComparison && !isComparable && (
        <AppText variant="caption" isSecondary>
          {t('history.chart.notComparable')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
