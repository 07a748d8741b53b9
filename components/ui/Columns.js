import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import useLayout from './useLayout';

/** Each child is one column on tablets and in landscape. Otherwise the children are stacked. */
export default function Columns({ style, children }) {
  const { isWide } = useLayout();
  return (
    <View style={[isWide ? styles.row : styles.stack, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.stack, isWide && styles.column]}>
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
