import { GLView } from 'expo-gl';
import { memo, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { createEndoscopeRenderer } from '../../../rendering/endoscopeRenderer';
import { getCamera } from '../../../simulation/scope';
import { useStores } from '../../../store/StoreProvider';
import useIsScreenActive from '../useIsScreenActive';
import useSnapshotListener from '../useSnapshotListener';

/** The GL surface. Its drawing buffer never resizes, so its parent keys it by `size`. */
function EndoscopeSurface({ channel, size }) {
  const { t } = useTranslation();
  const { clock } = useStores().dependencies;
  const isScreenActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  // A new object draws again: Android replaces the context, and a layout clears a web canvas.
  const [surface, setSurface] = useState({ renderer: null });
  const [error, setError] = useState(null);
  const { renderer } = surface;

  function handleContextCreate(gl) {
    try {
      setSurface({ renderer: createEndoscopeRenderer(gl, clock.getMonotonicMs) });
    } catch (creationError) {
      setError(creationError);
    }
  }

  useEffect(() => () => renderer?.dispose(), [renderer]);

  const drawSnapshot = useCallback(
    ({ scope, timeMs, lesion, effects }) => {
      if (!isScreenActive) return;
      try {
        const camera = getCamera(scope);
        surface.renderer?.render({ camera, timeMs, lesion, effects, isMotionReduced });
      } catch (renderError) {
        setError(renderError);
      }
    },
    [isMotionReduced, isScreenActive, surface],
  );
  useSnapshotListener(channel, drawSnapshot);

  // An error boundary catches only what is thrown while rendering.
  if (error) throw error;

  return (
    <GLView
      accessible
      role="img"
      aria-label={t('scope.view')}
      testID="endoscope-surface"
      msaaSamples={0}
      onContextCreate={handleContextCreate}
      onLayout={() => setSurface((current) => ({ ...current }))}
      style={{ width: size, height: size }}
    />
  );
}

export default memo(EndoscopeSurface);
