import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type RollCallEntry } from '../api';
import { sessionEnded } from './sessionSlice';

export interface RollCallSnapshot {
  entries: RollCallEntry[];
  /** When the server last sent the whole list, in the phone's epoch milliseconds. */
  loadedAtMs: number;
}

export interface RollCallState {
  snapshot: RollCallSnapshot | null;
  /** The request whose answer may replace the snapshot. A sign-out forgets it. */
  requestId: string | null;
}

/** An employee's new entry, or null when they are no longer clocked in. */
export type EntryChanges = Record<string, RollCallEntry | null>;

const initialState: RollCallState = { snapshot: null, requestId: null };

/** The last known list of everyone clocked in, persisted for use without a network. */
const rollCallSlice = createSlice({
  name: 'rollCall',
  initialState,
  reducers: {
    entriesChanged: (
      { snapshot },
      { payload }: PayloadAction<EntryChanges>,
    ) => {
      if (snapshot) {
        snapshot.entries = [
          ...snapshot.entries.filter(entry => !(entry.employeeId in payload)),
          ...Object.values(payload).filter(entry => entry !== null),
        ];
      }
    },
  },
  extraReducers: builder => {
    const { matchPending, matchFulfilled } = api.endpoints.getRollCall;
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(matchPending, (state, { meta }) => {
        state.requestId = meta.requestId;
      })
      .addMatcher(matchFulfilled, (state, { payload, meta }) => {
        if (meta.requestId === state.requestId) {
          state.snapshot = {
            entries: payload.items,
            loadedAtMs: meta.fulfilledTimeStamp,
          };
        }
      });
  },
  selectors: { selectRollCallSnapshot: state => state.snapshot },
});

export const rollCallReducer = rollCallSlice.reducer;
export const { entriesChanged } = rollCallSlice.actions;
export const { selectRollCallSnapshot } = rollCallSlice.selectors;
