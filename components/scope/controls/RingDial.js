import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { scopeColors } from '../../../constants/theme';
import { toRadians } from '../../../utils/math';
import { HIGHLIGHT_COLOR } from './Highlight';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TICK_INTERVAL_DEG = 15;
const MAJOR_TICK_INTERVAL_DEG = 90;
const ARC_OPACITY = 0.38;
const HINT_OFFSETS_DEG = [26, 42, 58];

/** Returns the SVG coordinates at `angleDeg` clockwise from 12 o'clock. */
function formatPoint(angleDeg, radius) {
  return `${radius * Math.sin(toRadians(angleDeg))},${-radius * Math.cos(toRadians(angleDeg))}`;
}

function buildTickPath(radius, intervalDeg, length) {
  return Array.from({ length: 360 / intervalDeg }, (_, index) => {
    const angleDeg = index * intervalDeg;
    return `M${formatPoint(angleDeg, radius - length / 2)}L${formatPoint(angleDeg, radius + length / 2)}`;
  }).join('');
}

function buildChevronPath(radius, trackWidth, sign) {
  const armLength = trackWidth / 4;
  return HINT_OFFSETS_DEG.map((offsetDeg) => {
    const tailDeg = sign * (offsetDeg - 6);
    const tip = formatPoint(sign * offsetDeg, radius);
    return `M${formatPoint(tailDeg, radius - armLength)}L${tip}L${formatPoint(tailDeg, radius + armLength)}`;
  }).join('');
}

/** The ring's track and ticks, the arc from neutral to the knob, and the guide's chevrons. */
export default function RingDial({ size, trackWidth, angleDeg, hintSign }) {
  const radius = (size - trackWidth) / 2;
  const svgProps = {
    width: size,
    height: size,
    viewBox: `${-size / 2} ${-size / 2} ${size} ${size}`,
  };

  const arcProps = useAnimatedProps(() => {
    const angle = (angleDeg.get() * Math.PI) / 180;
    const end = `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
    return { d: `M0,${-radius}A${radius},${radius} 0 0 ${angle > 0 ? 1 : 0} ${end}` };
  });
  const hintStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  return (
    <View style={styles.layer}>
      <Svg {...svgProps} fill="none">
        <Circle r={radius} stroke={scopeColors.surface} strokeWidth={trackWidth} />
        <AnimatedPath
          animatedProps={arcProps}
          stroke={scopeColors.accent}
          strokeOpacity={ARC_OPACITY}
          strokeWidth={trackWidth}
        />
        <Path
          d={buildTickPath(radius, TICK_INTERVAL_DEG, trackWidth / 4)}
          stroke={scopeColors.borderStrong}
          strokeWidth={1.5}
        />
        <Path
          d={buildTickPath(radius, MAJOR_TICK_INTERVAL_DEG, trackWidth / 2)}
          stroke={scopeColors.textSecondary}
          strokeWidth={1.5}
        />
      </Svg>
      {hintSign !== 0 && (
        <Animated.View testID="rotation-hint" style={[styles.layer, hintStyle]}>
          <Svg {...svgProps} fill="none">
            <Path
              d={buildChevronPath(radius, trackWidth, hintSign)}
              stroke={HIGHLIGHT_COLOR}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
