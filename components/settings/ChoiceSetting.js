import { useTranslation } from 'react-i18next';

import SegmentedControl from '../ui/SegmentedControl';
import SettingRow from './SettingRow';
import useSetting from './useSetting';

/** A choice among `values` for the setting `name`, described by the selected value. */
export default function ChoiceSetting({ name, values, icon, tone }) {
  const { t } = useTranslation();
  const [selectedValue, setValue] = useSetting(name);
  const label = t(`settings.${name}.label`);
  return (
    <SettingRow
      icon={icon}
      tone={tone}
      label={label}
      description={t(`settings.${name}.descriptions.${selectedValue}`)}
    >
      <SegmentedControl
        accessibilityLabel={label}
        options={values.map((value) => ({ value, label: t(`settings.${name}.options.${value}`) }))}
        value={selectedValue}
        onChange={setValue}
      />
    </SettingRow>
  );
}
