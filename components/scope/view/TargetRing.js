import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, scopeColors, tones } from '../../../constants/theme';
import { HIDDEN_OFFSET_PT } from './overlayStyles';

const HIDDEN_RING = { x: HIDDEN_OFFSET_PT, y: 0, majorRadius: 1, minorRadius: 1, angleRad: 0 };
const BORDER_WIDTH_PT = 3;

/** The ellipse on the rim of the highlighted opening, or round the marked lesion. */
function TargetRing({ target, layout, viewSize }) {
  const { id, kind } = target;
  const ringStyle = useAnimatedStyle(() => {
    const ring = layout.get().rings[id];
    // A ring larger than the view lies outside it: the tip is passing through the opening.
    const { x, y, majorRadius, minorRadius, angleRad } =
      ring && ring.majorRadius < viewSize ? ring : HIDDEN_RING;
    return {
      width: 2 * majorRadius,
      height: 2 * majorRadius,
      transform: [
        { translateX: viewSize / 2 + x - majorRadius },
        { translateY: viewSize / 2 + y - majorRadius },
        { rotate: `${angleRad}rad` },
        { scaleY: minorRadius / majorRadius },
      ],
    };
  });

  return (
    <Animated.View
      testID={kind === 'lesion' ? 'lesion-marker' : `opening-ring-${id}`}
      style={[styles.ring, kind === 'lesion' && styles.lesion, ringStyle]}
    />
  );
}

export default memo(TargetRing);

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH_PT,
    borderColor: scopeColors.accent,
    pointerEvents: 'none',
  },
  lesion: { borderColor: tones.violet.solid, borderStyle: 'dashed' },
});
