import { memo, useDeferredValue, useMemo } from 'react';

import { reviewRun } from '../../simulation/review';
import DebriefDetail from './DebriefDetail';
import DebriefSummary from './DebriefSummary';

function Debrief({ run }) {
  const review = useMemo(() => reviewRun(run), [run]);
  // The detail mounts in a later, interruptible render, so it does not delay the transition.
  const isDetailMounted = useDeferredValue(true, false);
  return (
    <>
      <DebriefSummary run={run} review={review} />
      {isDetailMounted && <DebriefDetail run={run} review={review} />}
    </>
  );
}

export default memo(Debrief);
