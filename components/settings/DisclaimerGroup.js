import { useTranslation } from 'react-i18next';

import AppText from '../ui/AppText';
import SettingRow from './SettingRow';
import SettingsGroup from './SettingsGroup';

export default function DisclaimerGroup() {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.sections.disclaimer')}>
      <SettingRow icon="school" tone="warning" label={t('common.disclaimer.title')}>
        <AppText variant="caption" isSecondary>
          {t('common.disclaimer.body')}
        </AppText>
        <AppText variant="caption" isSecondary>
          {t('common.disclaimer.drugs')}
        </AppText>
      </SettingRow>
    </SettingsGroup>
  );
}
