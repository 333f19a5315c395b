import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

/** The current time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  useOnForeground(() => setNowMs(Date.now()));

  return nowMs;
}
