import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, scopeColors, spacing } from '../../constants/theme';
import useScopeLayout from './useScopeLayout';

/** Fills the panel slot of a `ScopeLayout`: a body that scrolls if it must, above fixed `actions`. */
export default function PanelCard({ actions, testID, children }) {
  const { isCompact, isTablet } = useScopeLayout();
  const phonePadding = isCompact ? spacing.sm : spacing.md;
  const padding = isTablet ? spacing.lg : phonePadding;
  return (
    <View testID={testID} style={[styles.card, { padding, gap: padding }]}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={[styles.body, { gap: isTablet ? spacing.md : spacing.sm }]}
      >
        {children}
      </ScrollView>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.md, backgroundColor: scopeColors.panel },
  body: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
