import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';

/** `kind` is 'writeFailed' or 'unreadable', and `count` the number of unreadable records. */
export default function StorageMessage({ kind, count, style, testID, children }) {
  const { t } = useTranslation();
  return (
    <Card tone="warning" testID={testID} style={[styles.card, style]}>
      <Icon name="warning" color={tones.warning.text} />
      <View accessible style={styles.text}>
        <AppText variant="captionBold" tone="warning">
          {t(`history.storage.${kind}.title`, { count })}
        </AppText>
        <AppText variant="caption" tone="warning">
          {t(`history.storage.${kind}.message`)}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
});
