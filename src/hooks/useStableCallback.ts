import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function of constant identity that calls the latest `callback`, for memoized rows. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args) => latestCallback.current(...args), []);
}
