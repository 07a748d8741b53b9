import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { lightColors, spacing, tones, typography } from '../../constants/theme';
import { getTimeX } from '../run/timeAxis';
import AppText from '../ui/AppText';

/** Width of the column of threshold labels to the left of every plot. */
export const AXIS_WIDTH = 20;
const PLOT_HEIGHT = 52;
const STROKE_WIDTH = 1.75;
const AREA_OPACITY = 0.14;
const THRESHOLD_DASHES = [3, 4];

/**
 * One vital sign over time. `points` is a list of `[timeMs, value]`, `range` is
 * `[minimum, maximum]`, and each of `thresholds` is drawn as a labelled dashed line.
 */
export default function VitalsTrace({ label, summary, tone, points, range, thresholds, width }) {
  const [minimum, maximum] = range;
  const durationMs = points[points.length - 1][0];
  const getX = (timeMs) => getTimeX(timeMs, durationMs, width);
  const getY = (value) =>
    STROKE_WIDTH + ((PLOT_HEIGHT - 2 * STROKE_WIDTH) * (maximum - value)) / (maximum - minimum);
  const line = points
    .map(([timeMs, value]) => `${getX(timeMs).toFixed(1)} ${getY(value).toFixed(1)}`)
    .join('L');
  const span = { x1: getX(0), x2: getX(Math.max(durationMs, 1)) };
  const baselineY = getY(minimum);
  const color = tones[tone].solid;

  return (
    <View accessible accessibilityRole="image" accessibilityLabel={`${label}, ${summary}`}>
      <View style={styles.header}>
        <AppText variant="captionBold" tone={tone}>
          {label}
        </AppText>
        <AppText variant="caption" isSecondary>
          {summary}
        </AppText>
      </View>
      <View style={styles.plot}>
        <Svg width={width} height={PLOT_HEIGHT}>
          <Line {...span} y1={baselineY} y2={baselineY} stroke={lightColors.border} />
          {thresholds.map((value) => (
            <Line
              key={value}
              {...span}
              y1={getY(value)}
              y2={getY(value)}
              stroke={lightColors.borderStrong}
              strokeDasharray={THRESHOLD_DASHES}
            />
          ))}
          <Path d={`M${line}V${baselineY}H${span.x1}Z`} fill={color} fillOpacity={AREA_OPACITY} />
          <Path
            d={`M${line}`}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
        {thresholds.map((value) => (
          <AppText
            key={value}
            variant="micro"
            isSecondary
            align="right"
            allowFontScaling={false}
            style={[styles.threshold, { top: getY(value) - typography.micro.lineHeight / 2 }]}
          >
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  plot: { paddingLeft: AXIS_WIDTH },
  threshold: { position: 'absolute', left: 0, width: AXIS_WIDTH - spacing.xs },
});
