import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useStore } from 'react-redux';
import { useMarkEvents } from '../../../hooks/useMarkEvents';
import { useAppDispatch } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { api, type LiveEntry, type MarkEvent } from '../../../redux/api';
import {
  applyMarkEvent,
  selectLiveEntries,
  selectLiveEntry,
  useGetLiveBoardQuery,
} from '../../../redux/api/liveApi';
import type { RootState } from '../../../redux/rootReducer';
import { isLatenessStale } from './shiftState';

/** However many events arrive, the list is reordered once in this time. */
export const sortIntervalMs = 2000;
/** However many late arrivals there are, Live is refetched for them once in this time. */
export const latenessRefetchDelayMs = 3000;
/** An overnight shift lapses with time, which no event announces. */
const pollingIntervalMs = 5 * 60_000;

interface LiveBoardState {
  date: string;
  /** As of the last sort, and undefined until loaded. Rows select their current entry. */
  sortedEntries: LiveEntry[] | undefined;
  error: unknown;
  refetch(): PromiseLike<unknown>;
}

/** The sort is stable, so absent employees keep the server's order by name. */
function sortByLatestMark(entries: LiveEntry[]): LiveEntry[] {
  return entries
    .map(entry => ({
      entry,
      markTime: entry.lastMarkAt ? Date.parse(entry.lastMarkAt) : 0,
    }))
    .sort((first, second) => second.markTime - first.markTime)
    .map(({ entry }) => entry);
}

/** Loads Live and keeps it current. An event does not re-render the caller. */
export function useLiveBoard(): LiveBoardState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { date, loadedAt, error, refetch } = useGetLiveBoardQuery(undefined, {
    pollingInterval: pollingIntervalMs,
    selectFromResult: result => ({
      date: result.data?.date,
      loadedAt: result.fulfilledTimeStamp,
      error: result.isError ? result.error : undefined,
    }),
  });

  const isOutdated = date !== undefined && date !== today;
  useEffect(() => {
    if (isOutdated) {
      refetch();
    }
  }, [isOutdated, refetch]);

  // The entries are read on demand, because subscribing would re-render on each event.
  const store = useStore<RootState>();
  const [sortedEntries, setSortedEntries] = useState<LiveEntry[]>();
  const sortEntries = useCallback(() => {
    const entries = selectLiveEntries(store.getState());
    setSortedEntries(entries && sortByLatestMark(entries));
  }, [store]);
  useLayoutEffect(sortEntries, [sortEntries, loadedAt]);

  const sortTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const refetchTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(
    () => () => {
      clearTimeout(sortTimer.current);
      clearTimeout(refetchTimer.current);
    },
    [],
  );

  async function handleMarkEvent(event: MarkEvent): Promise<void> {
    if (event.needsReview) {
      dispatch(api.util.invalidateTags(['review']));
    }
    if (
      isLatenessStale(
        selectLiveEntry(store.getState(), event.employeeId),
        event,
      )
    ) {
      refetchTimer.current ??= setTimeout(() => {
        refetchTimer.current = undefined;
        refetch();
      }, latenessRefetchDelayMs);
    }
    await dispatch(applyMarkEvent(event));
    sortTimer.current ??= setTimeout(() => {
      sortTimer.current = undefined;
      sortEntries();
    }, sortIntervalMs);
  }
  useMarkEvents(handleMarkEvent);

  return { date: date ?? today, sortedEntries, error, refetch };
}
