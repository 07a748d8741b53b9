import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from './ColorScheme';

export default function LoadingIndicator() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={useColors().accent}
      accessibilityLabel={t('common.loading')}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1 },
});
