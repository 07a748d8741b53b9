import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import AppText from '../ui/AppText';

/** A short bold text after a dot in the colour that the diagram uses for it. */
export default function LegendLabel({ color, children, ...textProps }) {
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="captionBold" style={styles.text} {...textProps}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
