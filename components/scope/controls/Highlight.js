import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { tones } from '../../../constants/theme';

export const HIGHLIGHT_COLOR = tones.warning.onDark;

const OUTSET_PT = 2;
const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** The pulsing outline of the control that the guide asks for. It surrounds its parent. */
export default function Highlight({ borderRadius, controlTestID }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      testID={`${controlTestID}-highlight`}
      style={[
        styles.outline,
        { borderRadius: borderRadius + OUTSET_PT },
        !isMotionReduced && PULSE,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: -OUTSET_PT,
    borderWidth: 2.5,
    borderColor: HIGHLIGHT_COLOR,
    pointerEvents: 'none',
  },
});
