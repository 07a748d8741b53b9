import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { radii, shadows } from '../../constants/theme';
import { useColors } from '../ui/ColorScheme';
import OctagonImage, { OCTAGON_POINTS } from '../ui/OctagonImage';

const IMAGE_FRACTION = 0.92;

/** A picture inside the rim of the app's icon. It takes no space in its parent. */
export default function ScopePicture({ source, size }) {
  const colors = useColors();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={styles.glow} />
      <Svg width={size} height={size} viewBox="-1 -1 102 102" style={StyleSheet.absoluteFill}>
        <Polygon
          points={OCTAGON_POINTS}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </Svg>
      <OctagonImage source={source} size={size * IMAGE_FRACTION} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute', inset: '4%', borderRadius: radii.pill, boxShadow: shadows.hero },
});
