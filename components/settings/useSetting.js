import { useHaptics, useSettings } from '../../store/StoreProvider';

/** Returns `[value, setValue]` for a control of the setting `name`. A change plays a haptic tick. */
export default function useSetting(name) {
  const haptics = useHaptics();
  const value = useSettings((settings) => settings[name]);
  const updateSettings = useSettings((settings) => settings.updateSettings);

  function setValue(nextValue) {
    if (nextValue === value) return;
    updateSettings({ [name]: nextValue });
    haptics.playSelection();
  }

  return [value, setValue];
}
