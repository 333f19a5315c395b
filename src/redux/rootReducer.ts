import { combineReducers } from '@reduxjs/toolkit';
import { api } from './api';
import { ownAttendanceReducer } from './slices/ownAttendanceSlice';
import { checklistReducer } from './slices/checklistSlice';
import { rollCallReducer } from './slices/rollCallSlice';
import { sessionReducer } from './slices/sessionSlice';
import { settingsReducer } from './slices/settingsSlice';
import { stationReducer } from './slices/stationSlice';

export const rootReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  ownAttendance: ownAttendanceReducer,
  checklist: checklistReducer,
  rollCall: rollCallReducer,
  session: sessionReducer,
  settings: settingsReducer,
  station: stationReducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** Written to key-value storage, which is not encrypted: no tokens, keys or PINs. */
export const persistedSlices: (keyof RootState)[] = [
  'ownAttendance',
  'checklist',
  'rollCall',
  'session',
  'settings',
];
