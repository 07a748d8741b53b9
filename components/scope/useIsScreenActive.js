import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from '../../store/StoreProvider';

// AppState can report null or 'unknown' at launch, so the inactive states are the ones listed.
const INACTIVE_APP_STATES = ['inactive', 'background'];

/** Returns whether the enclosing screen is focused and the app is in the foreground. */
export default function useIsScreenActive() {
  const { appState } = useStores().dependencies;
  const subscribe = useCallback(
    (onChange) => {
      const subscription = appState.addEventListener('change', onChange);
      return () => subscription.remove();
    },
    [appState],
  );
  const isAppActive = useSyncExternalStore(
    subscribe,
    () => !INACTIVE_APP_STATES.includes(appState.currentState),
  );
  return useIsFocused() && isAppActive;
}
