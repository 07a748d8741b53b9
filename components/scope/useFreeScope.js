import { useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useHaptics } from '../../store/StoreProvider';
import { createFreeScope } from './freeScope';
import useFrameLoop from './useFrameLoop';

const readStatus = (freeScope) => ({
  nodeId: freeScope.getScope().nodeId,
  isAtEnd: freeScope.getScope().isAtEnd,
  isTouring: freeScope.isTouring(),
});

/**
 * A scope without a patient, for exploration, the quiz and the tutorial. `onStep(scope, outcome)`
 * runs after each frame that the learner controls. Any input, `stopTour` or `setScope` cancels a
 * tour of `playTour(tour, { speed })`.
 */
export default function useFreeScope({
  createInitialScope,
  lesion = null,
  isPaused = false,
  onStep,
}) {
  const haptics = useHaptics();
  const [freeScope] = useState(() => createFreeScope(createInitialScope(), lesion));
  const [statusStore] = useState(() => createStore(() => readStatus(freeScope)));
  const nodeId = useStore(statusStore, (status) => status.nodeId);
  const isAtEnd = useStore(statusStore, (status) => status.isAtEnd);
  const isTouring = useStore(statusStore, (status) => status.isTouring);

  useEffect(() => freeScope.setLesion(lesion), [freeScope, lesion]);

  // A drag that continued during a pause must not apply when the pause ends.
  useEffect(() => freeScope.channel.clearInput(), [freeScope, isPaused]);

  useFrameLoop((deltaMs) => {
    const outcome = freeScope.step(deltaMs);
    statusStore.setState(readStatus(freeScope));
    if (outcome?.hasContactOnset) haptics.playContact();
    if (outcome) onStep?.(freeScope.getScope(), outcome);
  }, !isPaused);

  const actions = useMemo(() => {
    const createAction =
      (method) =>
      (...args) => {
        method(...args);
        statusStore.setState(readStatus(freeScope));
      };
    return {
      setScope: createAction(freeScope.setScope),
      playTour: createAction(freeScope.playTour),
      stopTour: createAction(freeScope.stopTour),
    };
  }, [freeScope, statusStore]);

  return { channel: freeScope.channel, nodeId, isAtEnd, isTouring, ...actions };
}
