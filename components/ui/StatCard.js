import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';

/** One figure under its label. Cards in a row share its width. */
export default function StatCard({ label, value }) {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, justifyContent: 'space-between', padding: spacing.md },
});
