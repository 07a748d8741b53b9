import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../locales/i18n';
import SegmentedControl from '../ui/SegmentedControl';
import SettingRow from './SettingRow';
import useSetting from './useSetting';

export default function LanguageSetting() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const label = t('settings.language.label');
  return (
    <SettingRow icon="language" label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languageNames.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
    </SettingRow>
  );
}
