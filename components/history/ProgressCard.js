import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { METRICS } from '../run/runMetrics';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import SegmentedControl from '../ui/SegmentedControl';
import ChartLegend from './ChartLegend';
import { createPoints, listScoredRuns, MAX_POINT_COUNT, selectCohort } from './trend';
import TrendChart from './TrendChart';
import TrendHeadline from './TrendHeadline';

const RANGES = ['latest', 'all'];

export default function ProgressCard({ summaries }) {
  const { t } = useTranslation();
  const [metricName, setMetricName] = useState('score');
  const [range, setRange] = useState('latest');
  const scoredRuns = useMemo(() => listScoredRuns(summaries), [summaries]);

  if (scoredRuns.length === 0) {
    return (
      <Card style={styles.empty}>
        <IconTile icon="trending-up" />
        <AppText variant="caption" isSecondary style={styles.emptyText}>
          {t('history.chart.empty')}
        </AppText>
      </Card>
    );
  }

  const hasRanges = scoredRuns.length > MAX_POINT_COUNT;
  const isOverview = hasRanges && range === 'all';
  const runsInRange = isOverview ? scoredRuns : scoredRuns.slice(-MAX_POINT_COUNT);
  const cohort = selectCohort(runsInRange);
  const plottedRuns = isOverview ? cohort.runs : runsInRange;
  const isAveraged = plottedRuns.length > MAX_POINT_COUNT;
  const getMetricLabel = (name) => t(`history.chart.metrics.${name}`);

  return (
    <Card>
      <SegmentedControl
        options={Object.keys(METRICS).map((value) => ({ value, label: getMetricLabel(value) }))}
        value={metricName}
        onChange={setMetricName}
      />
      <TrendHeadline cohort={cohort} metricName={metricName} />
      <TrendChart
        points={createPoints(plottedRuns, METRICS[metricName])}
        metricName={metricName}
        formatValue={METRICS[metricName].formatValue}
        hasMarkers={!isAveraged}
        label={t('history.chart.label', {
          metric: getMetricLabel(metricName),
          count: plottedRuns.length,
        })}
      />
      {isOverview ? (
        <AppText variant="micro" isSecondary>
          {t(isAveraged ? 'history.chart.averaged' : 'history.chart.cohortOnly', {
            runCount: plottedRuns.length,
            cohort: t(`history.chart.cohorts.${cohort.name}`),
          })}
        </AppText>
      ) : (
        <ChartLegend />
      )}
      {hasRanges && (
        <SegmentedControl
          options={RANGES.map((value) => ({
            value,
            label: t(`history.chart.ranges.${value}`, { limit: MAX_POINT_COUNT }),
          }))}
          value={range}
          onChange={setRange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { flexDirection: 'row', alignItems: 'center' },
  emptyText: { flex: 1 },
});
