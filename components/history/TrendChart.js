import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { fonts, lightColors, spacing, typography } from '../../constants/theme';
import { SECONDS_PER_MINUTE } from '../../utils/units';
import useLayout from '../ui/useLayout';
import useMeasuredSize from '../ui/useMeasuredSize';
import RunMarker from './RunMarker';

const HEIGHTS = { short: 140, phone: 180, tablet: 300 };
const MAX_MARKER_RADIUS = 4.5;
const MARKER_WIDTH_FRACTION = 0.25;
const X_LABEL_GAP = 20;

// `divisor` converts a value to the unit in which axis ticks are round.
const AXES = {
  score: { divisor: 1, minimumRange: 100 },
  time: { divisor: SECONDS_PER_MINUTE, minimumRange: 4 },
  contacts: { divisor: 1, minimumRange: 4 },
};

const CHART_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: lightColors.border,
  axis: lightColors.border,
  text: lightColors.textSecondary,
  mutedText: lightColors.textSecondary,
  typography: { fontFamily: fonts.regular, axisLabelSize: typography.micro.fontSize },
};

const SERIES = [
  {
    yKey: 'y',
    color: lightColors.primary,
    strokeWidth: 2.5,
    area: true,
    areaFill: { fromOpacity: 0.16, toOpacity: 0.03 },
  },
];

export default function TrendChart({ points, metricName, formatValue, hasMarkers, label }) {
  const { isShort, isTablet } = useLayout();
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? 0;
  const phoneHeight = isShort ? HEIGHTS.short : HEIGHTS.phone;
  const height = isTablet ? HEIGHTS.tablet : phoneHeight;
  const { divisor, minimumRange } = AXES[metricName];
  const data = points.map(({ runNumber, value }) => ({
    x: `#${runNumber}`,
    y: value / divisor,
  }));
  const radius = Math.min(MAX_MARKER_RADIUS, (width / points.length) * MARKER_WIDTH_FRACTION);

  const renderMarker = ({ x, y, dataIndex }) => (
    <RunMarker testID="chart-point" x={x} y={y} radius={radius} {...points[dataIndex]} />
  );

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      testID="history-chart"
      onLayout={handleLayout}
      style={[styles.frame, { height }]}
    >
      {width > 0 && (
        <View aria-hidden style={styles.canvas}>
          <LineChart
            data={data}
            xKey="x"
            series={SERIES}
            width={width}
            height={height}
            theme={CHART_THEME}
            yDomain={{ min: 0, max: Math.max(minimumRange, ...data.map(({ y }) => y)), nice: true }}
            formatYLabel={(y) => formatValue(y * divisor)}
            labelStrategy="skip"
            labelMinGap={X_LABEL_GAP}
            legend={false}
            showDots={hasMarkers}
            showHorizontalGridLines
            renderDot={hasMarkers ? renderMarker : undefined}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart has padding of its own.
  frame: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
