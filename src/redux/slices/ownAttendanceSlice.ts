import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Mark } from '../api';
import type { OwnAttendance } from '../api/employeeApi';
import { sessionEnded, sessionStarted } from './sessionSlice';

export interface OwnAttendanceState {
  /** This week and the last; null until the first answer. */
  recent: OwnAttendance | null;
  /** Marks that left the queue and that no answer has listed yet. */
  uploadedMarks: Mark[];
}

const initialState: OwnAttendanceState = { recent: null, uploadedMarks: [] };

/** The signed-in employee's attendance, persisted so that their home opens offline. */
const ownAttendanceSlice = createSlice({
  name: 'ownAttendance',
  initialState,
  reducers: {
    recentAttendanceLoaded(state, { payload }: PayloadAction<OwnAttendance>) {
      const listedIds = new Set(payload.marks.map(mark => mark.id));
      state.recent = payload;
      state.uploadedMarks = state.uploadedMarks.filter(
        mark => !listedIds.has(mark.id) && mark.workDate >= payload.from,
      );
    },
    markUploaded(state, { payload }: PayloadAction<Mark>) {
      const knownMarks = [
        ...(state.recent?.marks ?? []),
        ...state.uploadedMarks,
      ];
      if (!knownMarks.some(mark => mark.id === payload.id)) {
        state.uploadedMarks.push(payload);
      }
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(sessionStarted, sessionEnded),
      () => initialState,
    );
  },
  selectors: { selectOwnAttendance: state => state },
});

export const ownAttendanceReducer = ownAttendanceSlice.reducer;
export const { recentAttendanceLoaded, markUploaded } =
  ownAttendanceSlice.actions;
export const { selectOwnAttendance } = ownAttendanceSlice.selectors;
