import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';

/** One figure under its label. Cards in a row share its width. */
export default function StatCard({ label, value, tone, style, testID }) {
  return (
    <Card accessible style={[styles.card, style]}>
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
      <AppText variant="figure" tone={tone} testID={testID}>
        {value}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, justifyContent: 'space-between', padding: spacing.md },
});
