import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LANGUAGES } from '../../locales/i18n';
import useSetting from '../settings/useSetting';
import SegmentedControl from '../ui/SegmentedControl';

export default function LanguageToggle() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const options = LANGUAGES.map((value) => ({
    value,
    label: value.toUpperCase(),
    accessibilityLabel: t(`common.languageNames.${value}`),
    testID: `language-${value}`,
  }));
  return (
    <SegmentedControl
      accessibilityLabel={t('settings.language.label')}
      options={options}
      value={language}
      onChange={setLanguage}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { width: 104, alignSelf: 'flex-end' },
});
