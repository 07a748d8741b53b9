import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LANGUAGES } from '../../locales/i18n';
import { useSettings } from '../../store/StoreProvider';
import SegmentedControl from '../ui/SegmentedControl';

export default function LanguageToggle({ style }) {
  const { t } = useTranslation();
  const language = useSettings((state) => state.language);
  const updateSettings = useSettings((state) => state.updateSettings);
  const options = LANGUAGES.map((value) => ({
    value,
    label: value.toUpperCase(),
    accessibilityLabel: t(`common.languageNames.${value}`),
    testID: `language-${value}`,
  }));
  return (
    <SegmentedControl
      accessibilityLabel={t('shell.title.language')}
      options={options}
      value={language}
      onChange={(value) => updateSettings({ language: value })}
      style={[styles.toggle, style]}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { width: 104, alignSelf: 'flex-end' },
});
