import { useTranslation } from 'react-i18next';

import { SENSITIVITY_RANGE } from '../../storage/schemas/settings';
import AppText from '../ui/AppText';
import useChoiceHandler from '../ui/useChoiceHandler';
import SettingRow from './SettingRow';
import Slider from './Slider';
import useSetting from './useSetting';

export default function SensitivitySetting() {
  const { t } = useTranslation();
  const [sensitivity, setSensitivity] = useSetting('sensitivity');
  const handleChoice = useChoiceHandler(sensitivity, setSensitivity);
  const label = t('settings.sensitivity.label');
  const valueText = t('settings.sensitivity.value', { value: sensitivity.toFixed(1) });
  return (
    <SettingRow
      icon="speedometer"
      label={label}
      description={t('settings.sensitivity.description')}
      accessory={
        <AppText variant="heading" tone="primary">
          {valueText}
        </AppText>
      }
    >
      <Slider
        testID="sensitivity-slider"
        range={SENSITIVITY_RANGE}
        value={sensitivity}
        valueText={valueText}
        labels={{
          slider: label,
          decrement: t('settings.sensitivity.decrease'),
          increment: t('settings.sensitivity.increase'),
        }}
        onChange={handleChoice}
      />
    </SettingRow>
  );
}
