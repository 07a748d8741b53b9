import { StyleSheet, View } from 'react-native';

import { scopeColors, spacing } from '../../../constants/theme';
import AppText from '../../ui/AppText';

/** The box of a label on the view. Its `size` comes from `measureLabel`, so it never reflows. */
export default function LabelChip({
  text,
  size,
  labelStyle,
  color = scopeColors.text,
  leadingIcon,
  trailingIcon,
  style,
}) {
  return (
    <View style={[styles.chip, size, style]}>
      {leadingIcon}
      <AppText variant={labelStyle.variant} color={color} allowFontScaling={false} align="center">
        {text}
      </AppText>
      {trailingIcon}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: scopeColors.textSecondary,
    backgroundColor: scopeColors.surfaceMuted,
  },
});
