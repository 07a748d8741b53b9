import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from './AppText';

export default function Section({ title, style, children, ...viewProps }) {
  return (
    <View style={[styles.section, style]} {...viewProps}>
      <AppText accessibilityRole="header" variant="captionBold" isSecondary style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
});
