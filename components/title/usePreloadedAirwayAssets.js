import { useEffect } from 'react';

import { decodeAirwayAssetSlice } from '../../rendering/airwayAssets';
import { useStores } from '../../store/StoreProvider';

const PRELOAD_DELAY_MS = 400;
const SLICE_INTERVAL_MS = 16;

/** Decodes the mesh and textures after the first screen shows, in slices that let taps through. */
export default function usePreloadedAirwayAssets() {
  const { clock } = useStores().dependencies;
  useEffect(() => {
    let timer = clock.setTimer(decodeSlice, PRELOAD_DELAY_MS);
    function decodeSlice() {
      if (!decodeAirwayAssetSlice()) timer = clock.setTimer(decodeSlice, SLICE_INTERVAL_MS);
    }
    return () => clock.clearTimer(timer);
  }, [clock]);
}
