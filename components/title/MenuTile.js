import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import useLayout from '../ui/useLayout';

const TILE_FORMATS = {
  tablet: { iconSize: 56, labelVariant: 'heading', captionVariant: 'caption' },
  phone: { iconSize: 40, labelVariant: 'label', captionVariant: 'caption' },
  short: { iconSize: 32, labelVariant: 'label', captionVariant: 'caption' },
  compact: { iconSize: 28, labelVariant: 'captionBold', captionVariant: 'micro' },
  compactShort: { iconSize: 28, labelVariant: 'captionBold', captionVariant: null },
};

function getFormatName({ isTablet, isCompact, isShort }) {
  if (isTablet) return 'tablet';
  if (isCompact) return isShort ? 'compactShort' : 'compact';
  return isShort ? 'short' : 'phone';
}

export default function MenuTile({ icon, tone, label, caption, onPress, testID }) {
  const formatName = getFormatName(useLayout());
  const { iconSize, labelVariant, captionVariant } = TILE_FORMATS[formatName];
  // The narrowest tile has room for its icon or for enlarged text, not for both.
  const { fontScale } = useWindowDimensions();
  const hasIcon = formatName !== 'compactShort' || fontScale <= 1;
  return (
    <Card
      accessibilityLabel={label}
      accessibilityHint={caption}
      testID={testID}
      onPress={onPress}
      style={[styles.tile, styles[formatName]]}
    >
      {hasIcon && <IconTile icon={icon} tone={tone} size={iconSize} />}
      <View style={styles.texts}>
        <AppText variant={labelVariant}>{label}</AppText>
        {captionVariant && (
          <AppText variant={captionVariant} isSecondary>
            {caption}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm },
  tablet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  short: { padding: spacing.md },
  compact: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  compactShort: { minHeight: 64, flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  texts: { flexShrink: 1 },
});
