import { GLView } from 'expo-gl';
import { memo, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { createEndoscopeRenderer } from '../../../rendering/endoscopeRenderer';
import { isContextDestroyed } from '../../../rendering/glRenderer';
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
  const [surface, setSurface] = useState({ gl: null, renderer: null });
  const [error, setError] = useState(null);
  const { renderer } = surface;

  // three.js can throw on a destroyed context. Its replacement arrives in `onContextCreate`.
  const reportError = useCallback((glError, gl) => {
    if (!isContextDestroyed(gl)) setError(glError);
  }, []);

  function handleContextCreate(gl) {
    try {
      setSurface({ gl, renderer: createEndoscopeRenderer(gl, clock.getMonotonicMs) });
    } catch (creationError) {
      reportError(creationError, gl);
    }
  }

  useEffect(() => () => renderer?.dispose(), [renderer]);

  const drawSnapshot = useCallback(
    ({ scope, timeMs, lesion, effects }) => {
      if (!isScreenActive || !surface.renderer) return;
      try {
        const camera = getCamera(scope);
        surface.renderer.render({ camera, timeMs, lesion, effects, isMotionReduced });
      } catch (renderError) {
        reportError(renderError, surface.gl);
      }
    },
    [isMotionReduced, isScreenActive, reportError, surface],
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
