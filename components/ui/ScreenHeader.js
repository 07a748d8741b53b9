import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import AppText from './AppText';
import BackButton from './BackButton';

export default function ScreenHeader({ title, subtitle, onBack, headerRight, style }) {
  return (
    <View style={[styles.header, style]}>
      {onBack && <BackButton onPress={onBack} />}
      <View style={styles.titles}>
        <AppText accessibilityRole="header" variant="title">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" isSecondary>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
});
