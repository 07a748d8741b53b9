import { useEffect } from 'react';

import EndoscopeView from '../components/scope/EndoscopeView';
import MiniMap from '../components/scope/MiniMap';
import ScopeLayout from '../components/scope/ScopeLayout';
import TutorialHeader from '../components/tutorial/TutorialHeader';
import TutorialStatus from '../components/tutorial/TutorialStatus';
import { EXERCISE_COUNT, TUTORIAL_STEPS } from '../components/tutorial/tutorialSteps';
import useTutorial from '../components/tutorial/useTutorial';
import { useSettings } from '../store/StoreProvider';

export default function TutorialScreen({ navigation, route }) {
  const updateSettings = useSettings((state) => state.updateSettings);
  const showMiniMap = useSettings((state) => state.showMiniMap);
  const { channel, nodeId, stepIndex } = useTutorial();

  // Finishing, skipping and Android's back button all count as seen.
  useEffect(
    () => navigation.addListener('beforeRemove', () => updateSettings({ tutorialSeen: true })),
    [navigation, updateSettings],
  );

  function closeTutorial() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScopeLayout
      testID="tutorial-screen"
      channel={channel}
      header={
        <TutorialHeader
          isFinished={stepIndex === EXERCISE_COUNT}
          isReplay={route.params?.isReplay}
          onClose={closeTutorial}
        />
      }
      renderView={(size) => (
        <EndoscopeView channel={channel} size={size} isSteerable labelMode="all" />
      )}
      status={<TutorialStatus stepIndex={stepIndex} />}
      map={showMiniMap && <MiniMap colorBy="visited" currentNodeId={nodeId} />}
      highlightedControl={TUTORIAL_STEPS[stepIndex].control}
    />
  );
}
