import { StyleSheet, View } from 'react-native';

import { lightColors, spacing } from '../../constants/theme';

/** One row of a table in a card. Screen readers read it as one element. */
export default function DividedRow({ children, ...viewProps }) {
  return (
    <View accessible style={styles.row} {...viewProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: lightColors.surfaceMuted,
  },
});
