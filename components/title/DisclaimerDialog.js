import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSettings } from '../../store/StoreProvider';
import AppText from '../ui/AppText';
import Dialog from '../ui/Dialog';
import IconTile from '../ui/IconTile';

const NOTES = [
  { textKey: 'common.disclaimer.drugs', icon: 'medkit', tone: 'warning' },
  { textKey: 'common.disclaimer.privacy', icon: 'lock-closed', tone: 'success' },
];

/** Covers Title until the learner accepts it. */
export default function DisclaimerDialog() {
  const { t } = useTranslation();
  const isAccepted = useSettings((state) => state.disclaimerAccepted);
  const updateSettings = useSettings((state) => state.updateSettings);
  const acceptAction = {
    label: t('shell.title.understood'),
    testID: 'disclaimer-accept',
    onPress: () => updateSettings({ disclaimerAccepted: true }),
  };
  return (
    <Dialog
      isVisible={!isAccepted}
      testID="disclaimer-dialog"
      icon="school"
      title={t('common.disclaimer.title')}
      actions={[acceptAction]}
    >
      <AppText>{t('common.disclaimer.body')}</AppText>
      {NOTES.map(({ textKey, icon, tone }) => (
        <View key={textKey} style={styles.note}>
          <IconTile icon={icon} tone={tone} size={32} />
          <AppText variant="caption" isSecondary style={styles.noteText}>
            {t(textKey)}
          </AppText>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  noteText: { flex: 1 },
});
