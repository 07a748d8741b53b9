import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../constants/theme';
import AppText from './AppText';
import { useColors } from './ColorScheme';
import Touchable from './Touchable';
import useChoiceHandler from './useChoiceHandler';

const TRACK_INSET = 3;

/** `options` is a list of `{ value, label, accessibilityLabel?, testID? }`. */
export default function SegmentedControl({ options, value, onChange, style, ...viewProps }) {
  const colors = useColors();
  const handleChoice = useChoiceHandler(value, onChange);
  return (
    <View
      accessibilityRole="radiogroup"
      style={[styles.track, { backgroundColor: colors.segmentTrack }, style]}
      {...viewProps}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            testID={option.testID}
            onPress={() => handleChoice(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View style={[styles.thumb, { backgroundColor: colors.segmentThumb }]} />
            )}
            <AppText
              variant="captionBold"
              align="center"
              color={isSelected ? colors.primaryText : colors.textSecondary}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.sm },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  thumb: {
    position: 'absolute',
    inset: TRACK_INSET,
    borderRadius: radii.sm - TRACK_INSET,
    boxShadow: shadows.control,
  },
});
