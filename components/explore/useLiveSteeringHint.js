import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { getNode } from '../../airway/tree';
import { computeSteering } from '../../simulation/steering';
import { getHintSigns } from '../scope/controls/controlMapping';
import useSnapshotListener from '../scope/useSnapshotListener';

/**
 * Returns the steering towards the opening of `nodeId`, or null without a `nodeId`. The value is
 * replaced only when the direction of a correction changes.
 */
export default function useLiveSteeringHint(channel, nodeId) {
  const [hint, setHint] = useState(null);

  const updateHint = useCallback(
    ({ scope }) => {
      if (!nodeId) return;
      const nextHint = computeSteering(scope, getNode(nodeId).opening.center, nodeId);
      if (!hint || !shallow(getHintSigns(hint), getHintSigns(nextHint))) setHint(nextHint);
    },
    [hint, nodeId],
  );
  useSnapshotListener(channel, updateHint);

  return nodeId ? hint : null;
}
