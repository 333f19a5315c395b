import type { MarkEvent } from '../redux/api';
import { useRealtimeEvent } from './useRealtimeEvent';

/** Calls the latest `handler` for each mark that is created or voided. */
export function useMarkEvents(handler: (event: MarkEvent) => void): void {
  useRealtimeEvent('mark:created', handler);
  useRealtimeEvent('mark:voided', handler);
}
