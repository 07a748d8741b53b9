import { quat, vec3 } from 'gl-matrix';
import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { createLabelTracker } from '../../../rendering/labels/labelTracker';
import { getCamera } from '../../../simulation/scope';
import useSnapshotListener from '../useSnapshotListener';

const EMPTY_LAYOUT = { labels: {}, rings: {}, anterior: null };

const isSamePose = (first, second) =>
  vec3.exactEquals(first.position, second.position) &&
  quat.exactEquals(first.orientation, second.orientation);

function createLayoutPublisher(sharedLayout, setShownIds) {
  const tracker = createLabelTracker();
  let previousCamera = null;
  let settledKey = null;

  return function publishLayout({ scope, timeMs, lesion }, scene) {
    const camera = { ...getCamera(scope), position: [...scope.position] };
    const layout = tracker.update({ camera, timeMs, lesion }, scene);
    const isSettled = layout.isExact || isSamePose(camera, previousCamera);
    previousCamera = camera;
    sharedLayout.set(layout);
    if (!isSettled) return;

    const shownIds = Object.keys(layout.labels);
    if (shownIds.join() === settledKey) return;
    settledKey = shownIds.join();
    setShownIds(shownIds);
  };
}

/**
 * Runs the label tracker on `scene` for each snapshot. `layout` is a shared value that follows every
 * frame. `shownIds` is React state for screen readers, which changes only while the scope is still.
 */
export default function useLabelLayout(channel, scene) {
  const layout = useSharedValue(EMPTY_LAYOUT);
  const [shownIds, setShownIds] = useState([]);
  const [publishLayout] = useState(() => createLayoutPublisher(layout, setShownIds));
  useSnapshotListener(
    channel,
    useCallback((snapshot) => publishLayout(snapshot, scene), [publishLayout, scene]),
  );
  return { layout, shownIds };
}
