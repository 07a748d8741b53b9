import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import useLayout from './useLayout';

/**
 * Each child is one column on tablets and in landscape. Otherwise the children are stacked.
 * `needsWideColumns` stacks them on a small phone in landscape too.
 */
export default function Columns({ needsWideColumns = false, children }) {
  const { isWide, isCompact } = useLayout();
  const isRow = isWide && !(needsWideColumns && isCompact);
  return (
    <View style={isRow ? styles.row : styles.stack}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.stack, isRow && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  stack: { gap: spacing.md },
  column: { flex: 1 },
});
