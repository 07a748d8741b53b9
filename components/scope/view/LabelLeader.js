import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { scopeColors, shadows } from '../../../constants/theme';
import { centerInView, HIDDEN_OFFSET_PT } from './overlayStyles';

const DOT_SIZE_PT = 6;
/** The line is laid out at this length and scaled, so that a frame changes only transforms. */
const LINE_LENGTH_PT = 24;
const HIDDEN_LEADER = { anchorX: HIDDEN_OFFSET_PT, anchorY: 0, leaderRad: 0, leaderLength: 1 };

/** A dot inside the opening of `targetId`, and a line from it that ends beneath the label. */
export default function LabelLeader({ targetId, layout, opacity, viewSize }) {
  const dotStyle = useAnimatedStyle(() => {
    const { anchorX, anchorY, leaderRad } = layout.get().labels[targetId] ?? HIDDEN_LEADER;
    return {
      opacity: opacity.get(),
      transform: [{ translateX: anchorX }, { translateY: anchorY }, { rotate: `${leaderRad}rad` }],
    };
  });
  const lineStyle = useAnimatedStyle(() => {
    const { leaderLength } = layout.get().labels[targetId] ?? HIDDEN_LEADER;
    return { transform: [{ scaleX: leaderLength / LINE_LENGTH_PT }] };
  });

  return (
    <Animated.View style={[centerInView(viewSize, DOT_SIZE_PT, DOT_SIZE_PT), styles.dot, dotStyle]}>
      <Animated.View style={[styles.line, lineStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dot: {
    justifyContent: 'center',
    borderRadius: DOT_SIZE_PT / 2,
    backgroundColor: scopeColors.text,
    boxShadow: shadows.control,
    pointerEvents: 'none',
  },
  line: {
    marginLeft: DOT_SIZE_PT / 2,
    width: LINE_LENGTH_PT,
    height: 1.5,
    backgroundColor: scopeColors.text,
    transformOrigin: 'left',
  },
});
