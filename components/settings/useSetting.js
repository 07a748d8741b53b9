import { useSettings } from '../../store/StoreProvider';

/** Returns `[value, setValue]` for a control of the setting `name`. */
export default function useSetting(name) {
  const value = useSettings((settings) => settings[name]);
  const updateSettings = useSettings((settings) => settings.updateSettings);
  return [value, (nextValue) => updateSettings({ [name]: nextValue })];
}
