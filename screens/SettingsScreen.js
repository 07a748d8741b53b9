import { useTranslation } from 'react-i18next';

import AboutGroup from '../components/settings/AboutGroup';
import ChoiceSetting from '../components/settings/ChoiceSetting';
import DataGroup from '../components/settings/DataGroup';
import DisclaimerGroup from '../components/settings/DisclaimerGroup';
import LanguageSetting from '../components/settings/LanguageSetting';
import SensitivitySetting from '../components/settings/SensitivitySetting';
import SettingsGroup from '../components/settings/SettingsGroup';
import ToggleSetting from '../components/settings/ToggleSetting';
import Columns from '../components/ui/Columns';
import Screen from '../components/ui/Screen';
import { LEVER_DIRECTIONS, OPERATOR_POSITIONS } from '../storage/schemas/settings';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen testID="settings-screen" title={t('settings.title')} onBack={navigation.goBack}>
      <Columns needsWideColumns>
        <>
          <SettingsGroup title={t('settings.sections.display')}>
            <LanguageSetting />
            <ToggleSetting name="labelsDefault" icon="pricetag" tone="info" />
            <ToggleSetting name="showMiniMap" icon="map" tone="success" />
          </SettingsGroup>
          <SettingsGroup title={t('settings.sections.controls')}>
            <SensitivitySetting />
            <ChoiceSetting
              name="leverDirection"
              values={LEVER_DIRECTIONS}
              icon="swap-vertical"
              tone="violet"
            />
            <ChoiceSetting
              name="operatorPosition"
              values={OPERATOR_POSITIONS}
              icon="person"
              tone="info"
            />
            <ToggleSetting name="haptics" icon="pulse" tone="warning" />
          </SettingsGroup>
        </>
        <>
          <DataGroup />
          <DisclaimerGroup />
          <AboutGroup />
        </>
      </Columns>
    </Screen>
  );
}
