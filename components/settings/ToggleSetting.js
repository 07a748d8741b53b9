import { useTranslation } from 'react-i18next';

import ToggleRow from '../ui/ToggleRow';
import useSetting from './useSetting';

/** A switch for the boolean setting `name`. */
export default function ToggleSetting({ name, icon, tone }) {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(name);
  return (
    <ToggleRow
      icon={icon}
      tone={tone}
      label={t(`settings.${name}.label`)}
      description={t(`settings.${name}.description`)}
      value={value}
      onChange={setValue}
    />
  );
}
