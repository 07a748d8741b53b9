import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getLobeGroup } from '../../airway/tree';
import { lightColors, lobeColors, radii, spacing } from '../../constants/theme';
import { formatDuration } from '../../utils/format';
import useAnatomyNames from '../anatomy/useAnatomyNames';
import AppText from '../ui/AppText';
import FigureRow from './FigureRow';
import TitledCard from './TitledCard';

const COLUMN_WIDTHS = { rank: 16, label: 68, duration: 42 };

/** The segments in the order of their first visit, each with the time that reaching it took. */
export default function InspectionCard({ inspection }) {
  const { t } = useTranslation();
  const { getLabel } = useAnatomyNames();
  const { fontScale } = useWindowDimensions();
  const { order, structuredProgress, structuredProgressMax, meanSegmentMs } = inspection;
  const title = t('results.inspection.title');
  if (order.length === 0)
    return <TitledCard title={title} caption={t('results.inspection.empty')} />;

  const longestMs = Math.max(...order.map(({ durationMs }) => durationMs));
  const getColumnStyle = (column) => ({ minWidth: COLUMN_WIDTHS[column] * fontScale });
  const figures = [
    {
      label: t('results.inspection.inOrder'),
      value: `${structuredProgress}/${structuredProgressMax}`,
    },
    { label: t('results.inspection.meanTime'), value: formatDuration(meanSegmentMs) },
  ];

  return (
    <TitledCard title={title} caption={t('results.inspection.caption')}>
      <FigureRow figures={figures} style={styles.figures} />
      <View style={styles.rows}>
        {order.map(({ nodeId, durationMs }, index) => (
          <View key={nodeId} accessible testID="inspection-row" style={styles.row}>
            <AppText variant="micro" isSecondary align="right" style={getColumnStyle('rank')}>
              {index + 1}
            </AppText>
            <AppText variant="caption" style={getColumnStyle('label')}>
              {getLabel(nodeId)}
            </AppText>
            <View style={styles.barTrack}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * durationMs) / longestMs}%`,
                    backgroundColor: lobeColors[getLobeGroup(nodeId)],
                  },
                ]}
              />
            </View>
            <AppText variant="caption" isSecondary align="right" style={getColumnStyle('duration')}>
              {formatDuration(durationMs)}
            </AppText>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  figures: { backgroundColor: lightColors.background, borderWidth: 0, borderRadius: radii.sm },
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  barTrack: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: radii.pill },
});
