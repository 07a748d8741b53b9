/** Returns a copy of `haptics` that does nothing while the setting in the `settings` store is off. */
export function guardHaptics(haptics, settings) {
  const createGuardedEffect = (name) => () => {
    if (settings.getState().haptics) haptics[name]();
  };
  return {
    playContact: createGuardedEffect('playContact'),
    playSelection: createGuardedEffect('playSelection'),
    playSuccess: createGuardedEffect('playSuccess'),
    playWarning: createGuardedEffect('playWarning'),
  };
}
