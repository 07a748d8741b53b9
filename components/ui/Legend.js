import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from './AppText';

/** The key to a drawing. Each of `items` is `{ label, symbol }`, where `symbol` is an element. */
export default function Legend({ items }) {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, symbol }) => (
        <View key={label} style={styles.item}>
          {symbol}
          <AppText variant="micro" isSecondary>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
