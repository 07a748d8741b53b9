import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { lightColors, spacing } from '../../constants/theme';
import { MAX_SCORES } from '../../simulation/scoring';
import AppText from '../ui/AppText';

const STROKE_FRACTION = 0.09;
/** Font size of the total as a fraction of the ring's diameter, at which three digits fit. */
const TOTAL_FONT_FRACTION = 0.32;

export default function ScoreRing({ total, size, color }) {
  const { t } = useTranslation();
  const maximum = MAX_SCORES.total;
  const center = size / 2;
  const strokeWidth = size * STROKE_FRACTION;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const fontSize = Math.round(size * TOTAL_FONT_FRACTION);
  const totalStyle = { fontSize, lineHeight: fontSize + spacing.xs };

  return (
    <View
      accessible
      accessibilityLabel={t('results.score.total', { total, maximum })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={lightColors.border} />
        {total > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[(circumference * total) / maximum, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant="display" allowFontScaling={false} style={totalStyle} testID="total-score">
        {total}
      </AppText>
      <AppText variant="micro" isSecondary allowFontScaling={false} style={styles.maximum}>
        {t('results.score.outOf', { maximum })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  maximum: { marginBottom: spacing.xs },
});
