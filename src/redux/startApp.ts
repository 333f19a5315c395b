import { restoreSession, sessionEnded } from './slices/sessionSlice';
import { restoreStation } from './slices/stationSlice';
import type { AppThunk } from './thunks';

/**
 * Runs once behind the splash screen, after rehydration. It never waits for the
 * network and never rejects.
 */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    await dispatch(restoreStation());
    try {
      await dispatch(restoreSession());
    } catch (error) {
      // Without its tokens, the cached account could make no request.
      platform.crashReporter.captureError(error);
      dispatch(sessionEnded({ hasExpired: false }));
    }
  };
}
