import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useStores } from '../../../store/StoreProvider';
import useSnapshotListener from '../useSnapshotListener';
import { createLayoutPublisher } from './layoutPublisher';

const EMPTY_LAYOUT = { labels: {}, rings: {}, anterior: null };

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
