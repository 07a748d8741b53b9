import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import useLayout from '../ui/useLayout';
import { useColors } from '../ui/ColorScheme';

/** A card of side-by-side `figures`, each `{ label, value, tone?, testID? }`. */
export default function FigureRow({ figures, style }) {
  const { border } = useColors();
  const valueVariant = useLayout().isCompact ? 'heading' : 'figure';
  return (
    <Card style={[styles.card, style]}>
      {figures.map(({ label, value, tone, testID }, index) => (
        <View
          key={label}
          accessible
          style={[styles.cell, index > 0 && { borderLeftWidth: 1, borderLeftColor: border }]}
        >
          <AppText variant="caption" isSecondary align="center">
            {label}
          </AppText>
          <AppText variant={valueVariant} tone={tone} testID={testID}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: 2 },
});
