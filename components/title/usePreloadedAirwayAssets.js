import { useEffect } from 'react';

import { preloadAirwayAssets } from '../../rendering/airwayAssets';
import { useStores } from '../../store/StoreProvider';

const PRELOAD_DELAY_MS = 400;

/** Decodes the mesh and texture once the first screen is visible, so that neither waits. */
export default function usePreloadedAirwayAssets() {
  const { clock } = useStores().dependencies;
  useEffect(() => {
    const timer = clock.setTimer(preloadAirwayAssets, PRELOAD_DELAY_MS);
    return () => clock.clearTimer(timer);
  }, [clock]);
}
