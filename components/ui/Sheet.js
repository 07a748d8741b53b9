import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '../../constants/theme';
import { useColors } from './ColorScheme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import ScreenHeader from './ScreenHeader';
import useLayout from './useLayout';

export const MAX_SHEET_WIDTH = 720;

/** A panel with a close button and a scrolling body: at the bottom edge, or centred on a tablet. */
export default function Sheet({ isVisible, ...panelProps }) {
  return isVisible ? <SheetPanel {...panelProps} /> : null;
}

function SheetPanel({ title, subtitle, onDismiss, testID, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isShort, isTablet } = useLayout();
  const frame = {
    justifyContent: isTablet ? 'center' : 'flex-end',
    paddingTop: insets.top + (isShort ? spacing.sm : spacing.xl),
    paddingBottom: isTablet ? insets.bottom + spacing.xl : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Overlay
      title={title}
      testID={testID}
      onDismiss={onDismiss}
      frameStyle={frame}
      panelStyle={[
        styles.panel,
        { backgroundColor: colors.sheet },
        isTablet ? styles.centeredPanel : { paddingBottom: insets.bottom },
      ]}
    >
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        style={[styles.bar, isShort && styles.shortBar]}
        headerRight={
          <IconButton
            icon="close"
            accessibilityLabel={t('common.close')}
            testID="sheet-close-button"
            onPress={() => onDismiss()}
          />
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    boxShadow: shadows.panel,
  },
  centeredPanel: { borderRadius: radii.lg, paddingBottom: spacing.sm },
  bar: { padding: spacing.lg },
  shortBar: { paddingVertical: spacing.sm },
  scroll: { flexGrow: 0 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
