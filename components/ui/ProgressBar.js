import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { clamp } from '../../utils/math';
import { useColors } from './ColorScheme';

/** Illustrates a figure that is also shown as text, so it has no accessibility role. */
export default function ProgressBar({ fraction, color, height = 6 }) {
  const colors = useColors();
  const fill = {
    width: `${clamp(fraction, 0, 1) * 100}%`,
    backgroundColor: color ?? colors.primary,
  };
  return (
    <View style={[styles.track, { height, backgroundColor: colors.border }]}>
      <View style={[styles.fill, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
