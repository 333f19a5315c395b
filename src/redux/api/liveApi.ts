import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunks';
import {
  api,
  type Employee,
  type Live,
  type LiveEntry,
  type MarkEvent,
} from '.';

/** `GET /live`, arranged so that an event replaces one entry and nothing else. */
export interface LiveBoard {
  date: string;
  entries: LiveEntry[];
  indexByEmployeeId: Record<string, number>;
}

function createLiveBoard({ date, items }: Live): LiveBoard {
  return {
    date,
    entries: items,
    indexByEmployeeId: Object.fromEntries(
      items.map(({ employeeId }, index) => [employeeId, index]),
    ),
  };
}

export const liveApi = api.injectEndpoints({
  endpoints: build => ({
    getLiveBoard: build.query<LiveBoard, void>({
      query: () => ({ url: '/live' }),
      transformResponse: createLiveBoard,
      providesTags: ['live', 'employeeDirectory'],
    }),
  }),
});

export const { useGetLiveBoardQuery } = liveApi;

const selectLiveBoard = createSelector(
  liveApi.endpoints.getLiveBoard.select(),
  result => result.data,
);

export function selectLiveEntries(state: RootState): LiveEntry[] | undefined {
  return selectLiveBoard(state)?.entries;
}

export function selectLiveEntry(
  state: RootState,
  employeeId: string,
): LiveEntry | undefined {
  const board = selectLiveBoard(state);
  return board?.entries[board.indexByEmployeeId[employeeId]];
}

export function applyMarkEvent({
  employeeId,
  status,
  lastMarkAt,
}: MarkEvent): AppThunk<Promise<void>> {
  return async dispatch => {
    // An answer still in flight may predate the event and would overwrite it.
    await dispatch(
      liveApi.util.getRunningQueryThunk('getLiveBoard', undefined),
    );
    dispatch(
      liveApi.util.updateQueryData('getLiveBoard', undefined, board => {
        const entry = board.entries[board.indexByEmployeeId[employeeId]];
        if (entry) {
          entry.status = status;
          entry.lastMarkAt = lastMarkAt;
          if (entry.shift && status === 'in') {
            entry.shift.arrivedAt ??= lastMarkAt;
          }
        }
      }),
    );
  };
}

/** Patches a listed employee. One who joins, leaves or changes site alters the list, which is refetched. */
export function applyEmployeeToLive({
  id,
  status,
  code,
  name,
  siteId,
  photoRef,
}: Employee): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      liveApi.util.getRunningQueryThunk('getLiveBoard', undefined),
    );
    const listedSiteId = selectLiveEntry(getState(), id)?.siteId;
    if (listedSiteId !== (status === 'active' ? siteId : undefined)) {
      dispatch(api.util.invalidateTags(['live']));
    } else if (listedSiteId) {
      dispatch(
        liveApi.util.updateQueryData('getLiveBoard', undefined, board => {
          const entry = board.entries[board.indexByEmployeeId[id]];
          Object.assign(entry, { code, name, photoRef });
        }),
      );
    }
  };
}
