import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { createLabelTracker } from '../../../rendering/labels/labelTracker';
import { getCamera } from '../../../simulation/scope';
import useSnapshotListener from '../useSnapshotListener';

const EMPTY_LAYOUT = { labels: {}, rings: {}, anterior: null };

function createLayoutPublisher(sharedLayout, setShownIds) {
  const tracker = createLabelTracker();
  let restingLayoutJson = null;
  let shownIdsKey = null;

  return function publishLayout({ scope, timeMs, lesion }, scene) {
    const layout = tracker.update({ camera: getCamera(scope), timeMs, lesion }, scene);
    // At rest the layout repeats, and setting it again would restyle every label on the UI thread.
    const layoutJson = layout.isMoving ? null : JSON.stringify(layout);
    if (layout.isMoving || layoutJson !== restingLayoutJson) sharedLayout.set(layout);
    restingLayoutJson = layoutJson;

    const shownIds = Object.keys(layout.labels);
    if (layout.isMoving || shownIds.join() === shownIdsKey) return;
    shownIdsKey = shownIds.join();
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
