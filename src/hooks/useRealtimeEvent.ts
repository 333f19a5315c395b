import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type {
  RealtimeEventName,
  RealtimeEvents,
} from '../services/realtime/events';
import type { RealtimeStatus } from '../services/realtime/realtime-client';
import { useServices } from './useServices';

/** Calls the latest `handler` for each `eventName` while the component is mounted. */
export function useRealtimeEvent<Name extends RealtimeEventName>(
  eventName: Name,
  handler: (data: RealtimeEvents[Name]) => void,
): void {
  const { realtime } = useServices();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () =>
      realtime.subscribe(({ event, data }) => {
        if (event === eventName) {
          handleEvent(data as RealtimeEvents[Name]);
        }
      }),
    [realtime, eventName],
  );
}

export function useRealtimeStatus(): RealtimeStatus {
  const { realtime } = useServices();
  return useSyncExternalStore(realtime.subscribeToStatus, realtime.getStatus);
}
