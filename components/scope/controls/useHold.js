import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useHaptics, useStores } from '../../../store/StoreProvider';

/** A screen reader cannot hold a button, so its activation holds for this long: 3 mm of travel. */
const TIMED_HOLD_MS = 600;

/** Holds `motion` on `channel`, and releases it when `isEnabled` turns false or on unmount. */
export default function useHold(channel, motion, isEnabled) {
  const { clock } = useStores().dependencies;
  const haptics = useHaptics();
  const isHeld = useSharedValue(false);
  const [isTimed, setIsTimed] = useState(false);

  const endHold = useCallback(() => {
    channel.release(motion);
    isHeld.set(false);
  }, [channel, isHeld, motion]);

  function beginHold() {
    channel.hold(motion);
    isHeld.set(true);
    haptics.playSelection();
  }

  function beginTimedHold() {
    beginHold();
    setIsTimed(true);
  }

  useEffect(() => (isEnabled ? endHold : undefined), [endHold, isEnabled]);

  useEffect(() => {
    if (!isTimed) return undefined;
    const timerHandle = clock.setTimer(() => {
      endHold();
      setIsTimed(false);
    }, TIMED_HOLD_MS);
    return () => clock.clearTimer(timerHandle);
  }, [clock, endHold, isTimed]);

  return { isHeld, beginHold, beginTimedHold, endHold };
}
