import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../constants/theme';
import { useColors } from './ColorScheme';
import IconTile from './IconTile';
import LabelBlock from './LabelBlock';
import Touchable from './Touchable';
import useChoiceHandler from './useChoiceHandler';
import useLayout from './useLayout';

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

/** A setting whose whole row is the switch. It has no padding: put it in a `Card`. */
export default function ToggleRow({ icon, tone, label, description, value, onChange, testID }) {
  const colors = useColors();
  const handleChoice = useChoiceHandler(value, onChange);
  const { isCompact } = useLayout();
  const isMotionReduced = useReducedMotion();
  const thumbStyle = {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: isMotionReduced ? 0 : durationsMs.short,
  };
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={value}
      testID={testID}
      onPress={() => handleChoice(!value)}
      style={styles.row}
    >
      {icon && !isCompact && <IconTile icon={icon} tone={tone} />}
      <LabelBlock label={label} description={description} />
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.controlOff }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    boxShadow: shadows.control,
  },
});
