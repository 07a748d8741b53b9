import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MAX_COUGH, SEVERE_COUGH } from '../../simulation/cough';
import { MIN_SPO2, OVERSEDATION_LEVEL, SAFE_SPO2 } from '../../simulation/oxygenSaturation';
import { MAX_SEDATION_GAUGE, SEDATED_LEVEL } from '../../simulation/sedation';
import { getVitalsSeries } from '../../simulation/vitals';
import { formatDuration } from '../../utils/format';
import EventLegend from '../run/EventLegend';
import EventMarks from '../run/EventMarks';
import AppText from '../ui/AppText';
import useMeasuredSize from '../ui/useMeasuredSize';
import TitledCard from './TitledCard';
import VitalsTrace, { AXIS_WIDTH } from './VitalsTrace';

const TIME_LABEL_FRACTIONS = [0, 0.5, 1];

const TRACES = {
  cough: { tone: 'warning', range: [0, MAX_COUGH], thresholds: [SEVERE_COUGH] },
  sedation: {
    tone: 'violet',
    range: [0, MAX_SEDATION_GAUGE],
    thresholds: [SEDATED_LEVEL, OVERSEDATION_LEVEL],
  },
  spo2: { tone: 'info', range: [MIN_SPO2, 100], thresholds: [SAFE_SPO2] },
};

/** Cough, sedation and SpO₂ over `run`, above its events on the same time axis. */
export default function VitalsCard({ run }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const plotWidth = size ? size.width - AXIS_WIDTH : 0;
  const series = getVitalsSeries(run);
  const peakSedation = Math.max(...series.map(({ sedation }) => sedation));
  const summaries = {
    cough: t('results.chart.peak', { value: run.peakCough }),
    sedation: t('results.chart.peak', { value: peakSedation.toFixed(1) }),
    spo2: t('results.chart.lowest', { value: run.minSpO2 }),
  };

  return (
    <TitledCard title={t('results.chart.title')}>
      <View testID="vitals-chart" style={styles.chart} onLayout={handleLayout}>
        {Object.entries(TRACES).map(([sign, trace]) => (
          <VitalsTrace
            key={sign}
            {...trace}
            label={t(`results.chart.${sign}`)}
            summary={summaries[sign]}
            points={series.map((sample) => [sample.tMs, sample[sign]])}
            width={plotWidth}
          />
        ))}
        <View aria-hidden style={styles.timeAxis}>
          <EventMarks run={run} width={plotWidth} />
          <View style={styles.timeLabels}>
            {TIME_LABEL_FRACTIONS.map((fraction) => (
              <AppText key={fraction} variant="micro" isSecondary>
                {formatDuration(fraction * run.elapsedMs)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      <EventLegend />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, overflow: 'hidden' },
  timeAxis: { paddingLeft: AXIS_WIDTH, gap: 2 },
  timeLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
