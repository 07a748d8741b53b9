import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '../../constants/theme';
import { useColors } from './ColorScheme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import ScreenHeader from './ScreenHeader';
import useLayout from './useLayout';

/** A panel at the bottom edge with a close button, a scrolling body and a fixed `footer`. */
export default function Sheet({ isVisible, ...panelProps }) {
  return isVisible ? <SheetPanel {...panelProps} /> : null;
}

function SheetPanel({ title, subtitle, onDismiss, footer, testID, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const frame = {
    justifyContent: 'flex-end',
    paddingTop: insets.top + (isShort ? spacing.sm : spacing.xl),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Overlay
      title={title}
      testID={testID}
      onDismiss={onDismiss}
      frameStyle={frame}
      panelStyle={[styles.panel, { backgroundColor: colors.sheet, paddingBottom: insets.bottom }]}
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
      {footer ? <View style={[styles.bar, styles.shortBar]}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 720,
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    boxShadow: shadows.panel,
  },
  bar: { padding: spacing.lg },
  shortBar: { paddingVertical: spacing.sm },
  scroll: { flexGrow: 0 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
