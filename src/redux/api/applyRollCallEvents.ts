import { entriesChanged, type EntryChanges } from '../slices/rollCallSlice';
import type { AppThunk } from '../thunks';
import { api, type MarkEvent } from '.';
import { selectLiveEntry } from './liveApi';

/**
 * Brings the stored roll call up to date. A plain clock-in or clock-out needs no
 * request; after any other event, such as a void, the list is loaded again.
 */
export function applyRollCallEvents(
  events: MarkEvent[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // An answer still in flight may predate the events and would overwrite them.
    await dispatch(api.util.getRunningQueryThunk('getRollCall', undefined));

    const changes: EntryChanges = {};
    let isReloadNeeded = false;
    for (const { employeeId, siteId, at, ...event } of events) {
      const employee = selectLiveEntry(getState(), employeeId);
      if (!employee || event.voided || event.lastMarkAt !== at) {
        isReloadNeeded = true;
        continue;
      }
      const { name, code } = employee;
      changes[employeeId] =
        event.status === 'in'
          ? { employeeId, name, code, siteId, clockedInAt: at }
          : null;
    }
    dispatch(entriesChanged(changes));
    if (isReloadNeeded) {
      dispatch(api.util.invalidateTags(['rollCall']));
    }
  };
}
