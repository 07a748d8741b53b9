import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import { useTone } from './ColorScheme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A small link. Its touch target is taller than its capsule, so rows of chips need no gap. */
export default function Chip({ label, icon, tone, ...touchableProps }) {
  const { text, tint } = useTone(tone);
  return (
    <Touchable accessibilityLabel={label} style={styles.target} {...touchableProps}>
      <View style={[styles.capsule, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={14} color={text} />}
        <AppText variant="captionBold" color={text} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
