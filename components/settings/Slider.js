import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { lightColors, MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../constants/theme';
import { clamp, lerp } from '../../utils/math';
import { declareStandardActions } from '../ui/accessibilityProps';
import IconButton from '../ui/IconButton';
import useMeasuredSize from '../ui/useMeasuredSize';

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 6;
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = declareStandardActions('increment', 'decrement');

/** A stepped slider between two buttons. `range` is `{ minimum, maximum, step }`. */
export default function Slider({ range, value, valueText, labels, onChange, testID }) {
  const { minimum, maximum, step } = range;
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? 0;
  const percentage = `${(100 * (value - minimum)) / (maximum - minimum)}%`;

  function selectNearestStep(rawValue) {
    // Dividing by the steps per unit gives exactly 0.7, where 7 * 0.1 does not.
    const stepsPerUnit = 1 / step;
    onChange(Math.round(clamp(rawValue, minimum, maximum) * stepsPerUnit) / stepsPerUnit);
  }

  function handleTouch({ x }) {
    selectNearestStep(lerp(minimum, maximum, (x - THUMB_SIZE / 2) / (width - THUMB_SIZE)));
  }

  const incrementValue = () => selectNearestStep(value + step);
  const decrementValue = () => selectNearestStep(value - step);

  // A vertical drag that starts on the track scrolls the screen and leaves the value alone.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch)
      .withTestId(`${testID}-pan`),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch),
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        accessibilityLabel={labels.decrement}
        isDisabled={value <= minimum}
        onPress={decrementValue}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={labels.slider}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'increment' ? incrementValue() : decrementValue()
          }
          testID={testID}
          onLayout={handleLayout}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: percentage }]} />
            <View style={[styles.thumb, { left: percentage }]} />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="add"
        accessibilityLabel={labels.increment}
        isDisabled={value >= maximum}
        onPress={incrementValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  touchArea: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: lightColors.borderStrong,
    pointerEvents: 'none',
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: lightColors.primary },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: lightColors.primary,
    backgroundColor: lightColors.surface,
    boxShadow: shadows.control,
  },
});
