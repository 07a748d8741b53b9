import { useEffect } from 'react';

/** Calls `listener` with the current snapshot and each later one. A new `listener` starts again. */
export default function useSnapshotListener(channel, listener) {
  useEffect(() => {
    const snapshot = channel.getSnapshot();
    if (snapshot) listener(snapshot);
    return channel.subscribe(listener);
  }, [channel, listener]);
}
