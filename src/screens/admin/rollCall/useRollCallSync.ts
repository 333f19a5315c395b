import { useEffect, useRef } from 'react';
import { useMarkEvents } from '../../../hooks/useMarkEvents';
import { useAppDispatch } from '../../../hooks/useStore';
import { useGetRollCallQuery, type MarkEvent } from '../../../redux/api';
import { applyRollCallEvents } from '../../../redux/api/applyRollCallEvents';

/** Each change rewrites the stored list, so events are applied together. */
export const batchIntervalMs = 1000;
export const backgroundPollingIntervalMs = 5 * 60_000;

/** Keeps the stored roll call current, so that it is there when the network is not. */
export function useRollCallSync(): void {
  const dispatch = useAppDispatch();
  useGetRollCallQuery(undefined, {
    pollingInterval: backgroundPollingIntervalMs,
    selectFromResult: () => ({}),
  });

  const pendingEvents = useRef<MarkEvent[]>([]);
  const batchTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(batchTimer.current), []);

  function handleMarkEvent(event: MarkEvent): void {
    pendingEvents.current.push(event);
    batchTimer.current ??= setTimeout(() => {
      batchTimer.current = undefined;
      dispatch(applyRollCallEvents(pendingEvents.current.splice(0)));
    }, batchIntervalMs);
  }
  useMarkEvents(handleMarkEvent);
}
