import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { schemeColors, spacing } from '../../constants/theme';
import ColorScheme from './ColorScheme';
import ScreenHeader from './ScreenHeader';
import useLayout from './useLayout';

const MAX_WIDTH = { narrow: 600, wide: 1120, footer: 600 };

/**
 * A menu screen inside the safe area: a header, a body that spaces its children, and a fixed
 * `footer`. With `isScrollable` false the body fills the height, for a list that scrolls itself.
 */
export default function Screen({
  scheme = 'light',
  title,
  subtitle,
  onBack,
  headerRight,
  footer,
  isScrollable = true,
  contentStyle,
  testID,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { isTablet, isWide, isShort } = useLayout();
  const column = [
    styles.column,
    {
      maxWidth: isWide ? MAX_WIDTH.wide : MAX_WIDTH.narrow,
      paddingHorizontal: isTablet ? spacing.xxl : spacing.lg,
    },
  ];
  const barPadding = isShort ? spacing.sm : spacing.md;
  const frame = {
    backgroundColor: schemeColors[scheme].background,
    paddingTop: insets.top + (isTablet ? spacing.xl : spacing.sm),
    paddingBottom: isTablet ? insets.bottom + spacing.sm : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <ColorScheme scheme={scheme}>
      <View testID={testID} style={[styles.fill, frame]}>
        {title ? (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onBack={onBack}
            headerRight={headerRight}
            style={[column, { paddingBottom: barPadding }]}
          />
        ) : null}
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[column, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderColor: schemeColors[scheme].border }]}>
            <View style={[column, { maxWidth: MAX_WIDTH.footer, paddingVertical: barPadding }]}>
              {footer}
            </View>
          </View>
        ) : null}
      </View>
    </ColorScheme>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  fixedContent: { gap: spacing.md },
});
