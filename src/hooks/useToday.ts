import { useEffect, useState } from 'react';
import { useDateFormat } from './useDateFormat';
import { useOnForeground } from './useOnForeground';

const checkIntervalMs = 10_000;

/** The organisation's current date as `YYYY-MM-DD`. It changes at midnight. */
export function useToday(): string {
  const { formatIsoDate } = useDateFormat();
  const [today, setToday] = useState(() => formatIsoDate());

  // Polling, unlike one long timer, survives a suspended app and a changed clock.
  useEffect(() => {
    const updateToday = (): void => setToday(formatIsoDate());
    updateToday();
    const interval = setInterval(updateToday, checkIntervalMs);
    return () => clearInterval(interval);
  }, [formatIsoDate]);
  useOnForeground(() => setToday(formatIsoDate()));

  return today;
}
