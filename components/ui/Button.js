import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, primaryGradient, radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import { useColors, useTone } from './ColorScheme';
import Icon from './Icon';
import Touchable from './Touchable';

const GRADIENT_START = { x: 0, y: 0.5 };
const GRADIENT_END = { x: 1, y: 0.5 };

/** `variant` is 'primary', 'secondary', 'danger' or 'ghost'. `icon` is an Ionicons name. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const danger = useTone('danger');
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    secondary: { backgroundColor: colors.secondaryButton, color: colors.secondaryButtonText },
    danger: { backgroundColor: danger.tint, color: danger.text },
    ghost: { backgroundColor: 'transparent', color: colors.primaryText },
  }[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={primaryGradient}
          start={GRADIENT_START}
          end={GRADIENT_END}
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  compact: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
