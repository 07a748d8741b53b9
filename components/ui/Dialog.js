import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import { useColors } from './ColorScheme';
import IconTile from './IconTile';
import Overlay from './Overlay';
import useLayout from './useLayout';

/**
 * A question or notice. Each of `actions` holds the props of a `Button`; the first defaults to
 * primary and the others to secondary. Without `onDismiss`, only an action closes it.
 */
export default function Dialog({ isVisible, ...panelProps }) {
  return isVisible ? <DialogPanel {...panelProps} /> : null;
}

function DialogPanel({ title, message, icon, tone, actions = [], onDismiss, testID, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isShort, isCompact, isDense } = useLayout();
  const padding = isDense ? spacing.lg : spacing.xl;
  const frame = {
    justifyContent: 'center',
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.md,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };

  return (
    <Overlay
      title={title}
      testID={testID}
      onDismiss={onDismiss}
      frameStyle={frame}
      panelStyle={[
        styles.panel,
        isShort && styles.widePanel,
        { backgroundColor: colors.panel, borderColor: colors.border, paddingVertical: padding },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={[styles.body, { paddingHorizontal: padding }]}
      >
        <View style={styles.heading}>
          {icon && <IconTile icon={icon} tone={tone} size={isDense ? 36 : 44} />}
          <AppText
            accessibilityRole="header"
            variant={isCompact ? 'heading' : 'figure'}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {message ? <AppText isSecondary>{message}</AppText> : null}
        {children}
      </ScrollView>
      {actions.length > 0 && (
        <View style={[styles.actions, isShort && styles.row, { paddingHorizontal: padding }]}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={action.variant ?? (index === 0 ? 'primary' : 'secondary')}
              isCompact={isDense}
              style={isShort && styles.rowAction}
            />
          ))}
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    boxShadow: shadows.panel,
  },
  widePanel: { maxWidth: 580, gap: spacing.md },
  scroll: { flexGrow: 0 },
  body: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  rowAction: { flexGrow: 1, flexBasis: 150 },
});
