import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** A label above its description, filling the free width of a row. */
export default function LabelBlock({ label, description, variant = 'label' }) {
  return (
    <View style={styles.block}>
      <AppText variant={variant}>{label}</AppText>
      {description ? (
        <AppText variant="caption" isSecondary>
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
