import { useLayoutEffect, useState } from 'react';

import { useStores } from '../../store/StoreProvider';
import useIsScreenActive from './useIsScreenActive';
import useLatestCallback from './useLatestCallback';

/**
 * Calls `onFrame(deltaMs)` once a frame while `isRunning` and the screen is active. Time spent
 * stopped is never part of a `deltaMs`. An error in `onFrame` goes to the error boundary.
 */
export default function useFrameLoop(onFrame, isRunning = true) {
  const { clock } = useStores().dependencies;
  const isScreenActive = useIsScreenActive();
  const handleFrame = useLatestCallback(onFrame);
  const [frameError, setFrameError] = useState(null);

  useLayoutEffect(() => {
    if (!isRunning || !isScreenActive) return undefined;
    let previousMs = clock.getMonotonicMs();
    let frameHandle = clock.requestFrame(runFrame);

    function runFrame() {
      const nowMs = clock.getMonotonicMs();
      const deltaMs = nowMs - previousMs;
      previousMs = nowMs;
      // Requested first, so that a cleanup caused by `onFrame` cancels the next frame.
      frameHandle = clock.requestFrame(runFrame);
      try {
        handleFrame(deltaMs);
      } catch (error) {
        setFrameError(error);
      }
    }

    return () => clock.cancelFrame(frameHandle);
  }, [clock, handleFrame, isRunning, isScreenActive]);

  if (frameError) throw frameError;
}
