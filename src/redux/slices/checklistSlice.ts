import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** After this long without a change, a drill's ticks must not mark anyone safe in a later emergency. */
export const checklistLifetimeMs = 2 * 60 * 60_000;

/** When each employee was marked safe, in epoch milliseconds, by employee id. */
export type CheckTimes = Record<string, number>;

export interface ChecklistState {
  checkTimes: CheckTimes;
  changedAtMs: number;
  /** The site last chosen; undefined for all sites. */
  siteId?: string;
}

const initialState: ChecklistState = {
  checkTimes: {},
  changedAtMs: 0,
};

function getCurrentCheckTimes(
  state: ChecklistState,
  nowMs: number,
): CheckTimes {
  return nowMs - state.changedAtMs < checklistLifetimeMs
    ? state.checkTimes
    : initialState.checkTimes;
}

/** The ticks of the roll call on this phone. */
const checklistSlice = createSlice({
  name: 'checklist',
  initialState,
  reducers: {
    checkToggled: (
      state,
      action: PayloadAction<{ employeeId: string; nowMs: number }>,
    ) => {
      const { employeeId, nowMs } = action.payload;
      const checkTimes = { ...getCurrentCheckTimes(state, nowMs) };
      if (employeeId in checkTimes) {
        delete checkTimes[employeeId];
      } else {
        checkTimes[employeeId] = nowMs;
      }
      return { ...state, checkTimes, changedAtMs: nowMs };
    },
    checksCleared: state => ({ ...initialState, siteId: state.siteId }),
    siteSelected: (state, action: PayloadAction<string | undefined>) => {
      state.siteId = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectCheckTimes: getCurrentCheckTimes,
    selectChecklistSiteId: state => state.siteId,
  },
});

export const checklistReducer = checklistSlice.reducer;
export const { checkToggled, checksCleared, siteSelected } =
  checklistSlice.actions;
export const { selectCheckTimes, selectChecklistSiteId } =
  checklistSlice.selectors;
