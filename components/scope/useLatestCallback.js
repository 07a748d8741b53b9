import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the `callback` of the latest render. */
export default function useLatestCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current?.(...args), []);
}
