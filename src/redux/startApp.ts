import { restoreSession } from './slices/sessionSlice';
import { restoreStation } from './slices/stationSlice';
import type { AppThunk } from './thunks';

/** Runs once behind the splash screen, after rehydration. It never waits for the network. */
export function startApp(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(restoreSession());
    await dispatch(restoreStation());
  };
}
