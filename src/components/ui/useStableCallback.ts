import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes identity, so that memoised cells stay put when their grid renders. */
export function useStableCallback<Arguments extends unknown[]>(
  handler: (...values: Arguments) => void,
): (...values: Arguments) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
}
