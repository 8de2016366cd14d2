import {useEffect, useReducer} from 'react';

/** Returns the current time and renders again every `intervalMs`; null pauses the updates. */
export function useCurrentTime(intervalMs: number | null) {
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    const timer =
      intervalMs === null ? undefined : setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return new Date();
}
