import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { radii, scopeColors, shadows } from '../../constants/theme';
import OctagonImage, { OCTAGON_POINTS } from '../ui/OctagonImage';

const BEZEL_FRACTION = 0.03;

/** A picture in a dark bezel, like the endoscopy monitor. It takes no space in its parent. */
export default function ScopePicture({ source, size }) {
  const bezelWidth = Math.round(size * BEZEL_FRACTION);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={styles.glow} />
      <Svg width={size} height={size} viewBox="-2 -2 104 104" style={StyleSheet.absoluteFill}>
        <Polygon
          points={OCTAGON_POINTS}
          fill={scopeColors.background}
          stroke={scopeColors.background}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
      <OctagonImage source={source} size={size - 2 * bezelWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute', inset: '4%', borderRadius: radii.pill, boxShadow: shadows.hero },
});
