import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import { useTone } from './ColorScheme';
import Icon from './Icon';

export default function Pill({ label, tone = 'neutral', icon, style, ...viewProps }) {
  const { text, tint } = useTone(tone);
  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="microBold" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
