import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createActivationProps } from '../ui/accessibilityProps';

const MAX_TAP_DURATION_MS = 10000;
const PRESSED_OPACITY = 0.72;
const PRESSED_SCALE = 0.96;

/** A browser follows a touch with a click, which would land on a dialog that the tap opened. */
const preventEmulatedClick = (event) => event.preventDefault();

/**
 * A button built on a tap gesture, which, unlike `Pressable`, fires while another finger is down.
 * While `isDisabled`, a tap calls `onDisabledPress` instead of `onPress`.
 */
export default function TapArea({
  onPress,
  isDisabled = false,
  onDisabledPress,
  testID,
  style,
  children,
  ...viewProps
}) {
  const isPressed = useSharedValue(false);
  const handlePress = () => (isDisabled ? onDisabledPress?.() : onPress());

  const tap = Gesture.Tap()
    .withTestId(testID)
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(() => isPressed.set(true))
    .onEnd((event, isSuccessful) => isSuccessful && handlePress())
    .onFinalize(() => isPressed.set(false));

  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? PRESSED_OPACITY : 1,
    transform: [{ scale: isPressed.get() ? PRESSED_SCALE : 1 }],
  }));

  return (
    <GestureDetector gesture={tap}>
      <Animated.View
        accessible
        role="button"
        aria-disabled={isDisabled}
        {...createActivationProps(handlePress)}
        onTouchEnd={preventEmulatedClick}
        testID={testID}
        style={[style, pressedStyle]}
        {...viewProps}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
