import { useEffect, useRef } from 'react';
import { useRealtimeEvent } from '../../../hooks/useRealtimeEvent';
import { useAppDispatch } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { api, type LiveEntry, type MarkEvent } from '../../../redux/api';
import {
  applyMarkEvent,
  sortLiveBoard,
  useGetLiveBoardQuery,
} from '../../../redux/api/liveApi';

/** However many events arrive, the list is reordered once in this time. */
export const sortIntervalMs = 2000;
/** An overnight shift lapses with time, which no event announces. */
const pollingIntervalMs = 5 * 60_000;

interface LiveBoardState {
  date: string;
  /** Undefined until the first answer. Rows read their current entry themselves. */
  sortedEntries: LiveEntry[] | undefined;
  error: unknown;
  refetch(): PromiseLike<unknown>;
}

/** Loads Live and keeps it current. An event does not re-render the caller. */
export function useLiveBoard(): LiveBoardState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { date, sortedEntries, error, refetch } = useGetLiveBoardQuery(
    undefined,
    {
      pollingInterval: pollingIntervalMs,
      selectFromResult: result => ({
        date: result.data?.date,
        sortedEntries: result.data?.sortedEntries,
        error: result.isError ? result.error : undefined,
      }),
    },
  );

  const isOutdated = date !== undefined && date !== today;
  useEffect(() => {
    if (isOutdated) {
      refetch();
    }
  }, [isOutdated, refetch]);

  const sortTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(sortTimer.current), []);

  async function handleMarkEvent(event: MarkEvent): Promise<void> {
    if (event.needsReview) {
      dispatch(api.util.invalidateTags(['review']));
    }
    await dispatch(applyMarkEvent(event));
    sortTimer.current ??= setTimeout(() => {
      sortTimer.current = undefined;
      dispatch(sortLiveBoard());
    }, sortIntervalMs);
  }
  useRealtimeEvent('mark:created', handleMarkEvent);
  useRealtimeEvent('mark:voided', handleMarkEvent);

  return { date: date ?? today, sortedEntries, error, refetch };
}
