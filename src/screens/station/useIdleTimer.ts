import { useCallback, useEffect, useRef } from 'react';

export const idleTimeoutMs = 20_000;

/** Returns a function that restarts the countdown to `onIdle`, which must be stable. */
export function useIdleTimer(onIdle: () => void): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(onIdle, idleTimeoutMs);
  }, [onIdle]);
}
