import { useState } from 'react';

import { getNode } from '../../airway/tree';
import { createScopeAt } from '../../simulation/scope';
import { useHaptics, useSettings } from '../../store/StoreProvider';
import useFreeScope from '../scope/useFreeScope';
import { createTutorialProgress } from './tutorialSteps';

/** The carina is in view from here, with room to advance. */
const START_HEIGHT_ABOVE_CARINA_MM = 40;

/** Runs a scope without a patient in the trachea, and the tutorial's steps on it. */
export default function useTutorial() {
  const haptics = useHaptics();
  const operatorPosition = useSettings((state) => state.operatorPosition);
  const [progress] = useState(createTutorialProgress);
  const [stepIndex, setStepIndex] = useState(0);

  const { channel, nodeId } = useFreeScope({
    createInitialScope() {
      const depthMm = getNode('CARINA').endDepthMm - START_HEIGHT_ABOVE_CARINA_MM;
      return createScopeAt('TRACHEA', depthMm, { operatorPosition });
    },
    onStep(scope) {
      if (!progress.observeScope(scope)) return;
      haptics.playSuccess();
      setStepIndex((index) => index + 1);
    },
  });

  return { channel, nodeId, stepIndex };
}
