import { useState } from 'react';

import EndExamDialog from '../components/procedure/EndExamDialog';
import PauseMenu from '../components/procedure/PauseMenu';
import ProcedureLayout from '../components/procedure/ProcedureLayout';
import useProcedureNavigation from '../components/procedure/useProcedureNavigation';
import useFrameLoop from '../components/scope/useFrameLoop';
import KeepAwake from '../components/ui/KeepAwake';
import { useProcedure, useSettings } from '../store/StoreProvider';

export default function ProcedureScreen() {
  const tutorialSeen = useSettings((state) => state.tutorialSeen);
  const isPaused = useProcedure((state) => state.isPaused);
  const stepCase = useProcedure((state) => state.stepCase);
  const pauseCase = useProcedure((state) => state.pauseCase);
  const continueCase = useProcedure((state) => state.continueCase);
  const [isEnding, setIsEnding] = useState(false);

  useProcedureNavigation();
  useFrameLoop(stepCase, tutorialSeen && !isPaused);

  function askToEndExam() {
    setIsEnding(true);
    pauseCase();
  }

  function cancelEndExam() {
    setIsEnding(false);
    continueCase();
  }

  // The tutorial covers the first case, so its view is not built until then.
  if (!tutorialSeen) return null;
  return (
    <>
      <ProcedureLayout onEndExamPress={askToEndExam} />
      {!isPaused && <KeepAwake />}
      {isPaused && (isEnding ? <EndExamDialog onCancel={cancelEndExam} /> : <PauseMenu />)}
    </>
  );
}
