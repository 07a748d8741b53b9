import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { getHintSigns } from '../scope/controls/controlMapping';
import useSnapshotListener from '../scope/useSnapshotListener';
import { computeOpeningAdvice } from './openingAdvice';

/**
 * Returns the steering towards the opening of `nodeId`, or null without a `nodeId`. The value is
 * replaced only when the direction of a correction changes.
 */
export default function useLiveSteeringHint(channel, nodeId) {
  const [latestHint, setLatestHint] = useState(null);
  const hint = nodeId && latestHint?.nodeId === nodeId ? latestHint : null;

  const updateHint = useCallback(
    ({ scope }) => {
      if (!nodeId) return;
      const advice = computeOpeningAdvice(scope, nodeId, hint?.isAligned);
      const isUnchanged = hint && shallow(getHintSigns(hint), getHintSigns(advice));
      if (!isUnchanged) setLatestHint({ ...advice, nodeId });
    },
    [hint, nodeId],
  );
  useSnapshotListener(channel, updateHint);

  return hint;
}
