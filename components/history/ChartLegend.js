import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import RunMarker from './RunMarker';

const ICON_SIZE = 14;
const MARKER_RADIUS = 4;
const MARKERS = {
  full: { isFullExam: true, isGuided: false },
  incomplete: { isFullExam: false, isGuided: false },
  guided: { isFullExam: true, isGuided: true },
};

export default function ChartLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(MARKERS).map(([name, marker]) => (
        <View key={name} style={styles.item}>
          <Svg width={ICON_SIZE} height={ICON_SIZE}>
            <RunMarker x={ICON_SIZE / 2} y={ICON_SIZE / 2} radius={MARKER_RADIUS} {...marker} />
          </Svg>
          <AppText variant="micro" isSecondary>
            {t(`history.chart.legend.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
