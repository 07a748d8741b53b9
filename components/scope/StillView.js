import { useMemo } from 'react';

import { createScopeChannel } from '../../store/scopeChannel';
import EndoscopeView from './EndoscopeView';

/** One labelled frame from `scope`, which should be memoized. Other props go to `EndoscopeView`. */
export default function StillView({ scope, testID = 'still-view', ...viewProps }) {
  const channel = useMemo(() => {
    const stillChannel = createScopeChannel();
    stillChannel.publish({ scope, timeMs: 0, lesion: null, effects: {} });
    return stillChannel;
  }, [scope]);

  return <EndoscopeView channel={channel} testID={testID} {...viewProps} />;
}
