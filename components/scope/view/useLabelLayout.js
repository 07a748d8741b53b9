import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { createLabelTracker } from '../../../rendering/labels/labelTracker';
import { getCamera } from '../../../simulation/scope';
import { useStores } from '../../../store/StoreProvider';
import useSnapshotListener from '../useSnapshotListener';

const EMPTY_LAYOUT = { labels: {}, rings: {}, anterior: null };
/** With no snapshot for this long, the simulation has been paused. */
const PAUSE_DETECTION_MS = 250;

function createLayoutPublisher(clock, sharedLayout, setShownIds) {
  const tracker = createLabelTracker();
  let movingFrame = null;
  let timerHandle = null;
  let restingLayoutJson = null;
  let shownIdsKey = null;

  /** A moving frame may use stale lines of sight, so one that a pause leaves on screen is redone. */
  function watchForPause() {
    const watchedFrame = movingFrame;
    timerHandle = clock.setTimer(() => {
      timerHandle = null;
      if (movingFrame === watchedFrame) publishLayout(movingFrame.snapshot, movingFrame.scene);
      else if (movingFrame) watchForPause();
    }, PAUSE_DETECTION_MS);
  }

  function publishRestingLayout(layout) {
    // At rest the layout repeats, and setting it again would restyle every label on the UI thread.
    const layoutJson = JSON.stringify(layout);
    if (layoutJson !== restingLayoutJson) sharedLayout.set(layout);
    restingLayoutJson = layoutJson;

    const shownIds = Object.keys(layout.labels);
    if (shownIds.join() !== shownIdsKey) setShownIds(shownIds);
    shownIdsKey = shownIds.join();
  }

  function publishLayout(snapshot, scene) {
    const { scope, timeMs, lesion } = snapshot;
    const layout = tracker.update({ camera: getCamera(scope), timeMs, lesion }, scene);
    movingFrame = layout.isMoving ? { snapshot, scene } : null;
    if (!layout.isMoving) {
      publishRestingLayout(layout);
      return;
    }
    restingLayoutJson = null;
    sharedLayout.set(layout);
    if (timerHandle === null) watchForPause();
  }

  function stopWatching() {
    if (timerHandle !== null) clock.clearTimer(timerHandle);
    timerHandle = null;
  }

  return { publishLayout, stopWatching };
}

/**
 * Runs the label tracker on `scene` for each snapshot. `layout` is a shared value that follows every
 * frame. `shownIds` is React state for screen readers, which changes only while the scope is still.
 */
export default function useLabelLayout(channel, scene) {
  const { clock } = useStores().dependencies;
  const layout = useSharedValue(EMPTY_LAYOUT);
  const [shownIds, setShownIds] = useState([]);
  const [{ publishLayout, stopWatching }] = useState(() =>
    createLayoutPublisher(clock, layout, setShownIds),
  );

  useEffect(() => stopWatching, [stopWatching]);
  useSnapshotListener(
    channel,
    useCallback((snapshot) => publishLayout(snapshot, scene), [publishLayout, scene]),
  );
  return { layout, shownIds };
}
