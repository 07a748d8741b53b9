import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useStores } from '../../../store/StoreProvider';

const SETTLE_INTERVAL_MS = 400;

/**
 * Follows `scope[angleKey]`. `angleDeg` is a shared value that changes every frame; `settledDeg`
 * is React state for screen readers, which changes only after the angle has stopped changing.
 */
export default function useScopeAngle(channel, angleKey) {
  const { clock } = useStores().dependencies;
  const [settledDeg, setSettledDeg] = useState(() =>
    Math.round(channel.getSnapshot()?.scope[angleKey] ?? 0),
  );
  const angleDeg = useSharedValue(settledDeg);

  useEffect(() => {
    let latestDeg = null;
    let timerHandle = null;

    function waitUntilSettled() {
      const startDeg = latestDeg;
      timerHandle = clock.setTimer(() => {
        timerHandle = null;
        if (latestDeg === startDeg) setSettledDeg(Math.round(latestDeg));
        else waitUntilSettled();
      }, SETTLE_INTERVAL_MS);
    }

    function handleSnapshot({ scope }) {
      if (scope[angleKey] === latestDeg) return;
      latestDeg = scope[angleKey];
      angleDeg.set(latestDeg);
      if (timerHandle === null) waitUntilSettled();
    }

    if (channel.getSnapshot()) handleSnapshot(channel.getSnapshot());
    const unsubscribe = channel.subscribe(handleSnapshot);
    return () => {
      unsubscribe();
      if (timerHandle !== null) clock.clearTimer(timerHandle);
    };
  }, [angleDeg, angleKey, channel, clock]);

  return { angleDeg, settledDeg };
}
