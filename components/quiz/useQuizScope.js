import { useCallback, useLayoutEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createTour } from '../../simulation/tour';
import { createViewpointScope } from '../../simulation/viewpoint';
import { useSettings } from '../../store/StoreProvider';
import useFreeScope from '../scope/useFreeScope';

const APPROACH_SPEED = 2;

/**
 * The scope of a question about `nodeId`. "Name it" plays the approach and "Find it" starts at the
 * carina. Once `isAnswered`, both show the opening from its branch point.
 */
export default function useQuizScope({ mode, nodeId, isAnswered }) {
  const operatorPosition = useSettings((settings) => settings.operatorPosition);
  const isMotionReduced = useReducedMotion();
  const freeScope = useFreeScope({
    createInitialScope: () => createViewpointScope('CARINA', { operatorPosition }),
  });
  const { channel, isTouring, setScope, playTour } = freeScope;

  const showViewpoint = useCallback(
    (viewNodeId) => setScope(createViewpointScope(viewNodeId, { operatorPosition })),
    [operatorPosition, setScope],
  );
  const playApproach = useCallback(
    () => playTour(createTour(nodeId, { operatorPosition }), { speed: APPROACH_SPEED }),
    [nodeId, operatorPosition, playTour],
  );

  useLayoutEffect(() => {
    if (mode === 'find' && !isAnswered) showViewpoint('CARINA');
    else if (isAnswered || isMotionReduced) showViewpoint(nodeId);
    else playApproach();
  }, [isAnswered, isMotionReduced, mode, nodeId, playApproach, showViewpoint]);

  return {
    channel,
    tipNodeId: freeScope.nodeId,
    isApproaching: isTouring,
    playApproach,
    skipApproach: () => showViewpoint(nodeId),
    returnToCarina: () => showViewpoint('CARINA'),
  };
}
