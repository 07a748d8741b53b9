import { useHaptics } from '../../store/StoreProvider';

/** Returns a handler that passes a value other than `value` to `onChange`, with a haptic tick. */
export default function useChoiceHandler(value, onChange) {
  const haptics = useHaptics();
  return (nextValue) => {
    if (nextValue === value) return;
    onChange(nextValue);
    haptics.playSelection();
  };
}
