import { StyleSheet, View } from 'react-native';

import { scopeColors, spacing, typography } from '../../constants/theme';
import useScopeLayout from '../scope/useScopeLayout';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

/** One fact about a bronchus. The smallest phones show `label` to screen readers only. */
export default function FactRow({ icon, label, text, testID }) {
  const { isCompact, isTablet } = useScopeLayout();
  const variant = isTablet ? 'body' : 'caption';
  return (
    <View accessible accessibilityLabel={`${label}: ${text}`} style={styles.row}>
      <Icon
        name={icon}
        size={16}
        color={scopeColors.accent}
        style={{ lineHeight: typography.caption.lineHeight }}
      />
      <View style={styles.text}>
        {!isCompact && (
          <AppText variant="captionBold" color={scopeColors.primaryText}>
            {label}
          </AppText>
        )}
        <AppText testID={testID} variant={variant}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
