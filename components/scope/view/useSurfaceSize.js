import { useState } from 'react';

import useIsScreenActive from '../useIsScreenActive';

/**
 * Returns the `size` that the screen had when it was last active, or null until it has been active.
 * Each size needs a new GL context, and iOS terminates an app that uses one in the background.
 */
export default function useSurfaceSize(size) {
  const isScreenActive = useIsScreenActive();
  const [surfaceSize, setSurfaceSize] = useState(isScreenActive ? size : null);
  if (isScreenActive && surfaceSize !== size) setSurfaceSize(size);
  return surfaceSize;
}
