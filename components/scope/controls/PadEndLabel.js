import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { scopeColors, spacing, typography } from '../../../constants/theme';
import AppText from '../../ui/AppText';
import Icon from '../../ui/Icon';
import { HIGHLIGHT_COLOR } from './Highlight';

const ICON_SIZE = 18;
const LABEL_HEIGHT = ICON_SIZE + typography.micro.lineHeight;
const FADE_DISTANCE_PT = 4;

/**
 * Names one end of the pad. Its chevron becomes an arrow when the guide asks for that direction, and
 * its text fades as the knob reaches it. `knobOffset` (shared) and `maxKnobOffset` are in points.
 */
export default function PadEndLabel({ text, isTop, isHinted, knobOffset, maxKnobOffset }) {
  const color = isHinted ? HIGHLIGHT_COLOR : scopeColors.textSecondary;
  const direction = isTop ? 'up' : 'down';
  const textStyle = useAnimatedStyle(() => {
    const overlap = (isTop ? -1 : 1) * knobOffset.get() - (maxKnobOffset - LABEL_HEIGHT);
    return { opacity: interpolate(overlap, [-FADE_DISTANCE_PT, 0], [1, 0], 'clamp') };
  });

  return (
    <View style={[styles.label, isTop ? styles.top : styles.bottom]}>
      <Icon
        name={isHinted ? `arrow-${direction}-circle` : `chevron-${direction}`}
        size={ICON_SIZE}
        color={color}
      />
      <Animated.View style={textStyle}>
        <AppText variant={isHinted ? 'microBold' : 'micro'} color={color} allowFontScaling={false}>
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', alignItems: 'center' },
  top: { top: spacing.xs },
  bottom: { bottom: spacing.xs, flexDirection: 'column-reverse' },
});
