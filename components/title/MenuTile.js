import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import useLayout from '../ui/useLayout';

export default function MenuTile({ icon, tone, label, caption, onPress, testID }) {
  const { isCompact, isShort, isTablet } = useLayout();
  const isDense = isCompact || isShort;
  const iconSize = isTablet ? 48 : 40;
  return (
    <Card
      accessibilityLabel={label}
      accessibilityHint={caption}
      testID={testID}
      onPress={onPress}
      style={[styles.tile, isDense && styles.denseTile, isTablet && styles.tabletTile]}
    >
      <IconTile icon={icon} tone={tone} size={isDense ? 28 : iconSize} />
      <View>
        <AppText variant={isTablet ? 'heading' : 'label'}>{label}</AppText>
        <AppText variant={isCompact ? 'micro' : 'caption'} isSecondary>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm },
  denseTile: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  tabletTile: { gap: spacing.md, padding: spacing.xl },
});
