import { current } from '@reduxjs/toolkit';
import type { AppThunk } from '../thunks';
import { api, type Employee, type EmployeeEvent } from '.';
import { applyEmployeeToLive } from './liveApi';

/** Fetches the employee of an `employee:changed` event into the cached directory and Live. */
export function refreshEmployee({
  employeeId,
}: EmployeeEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    if (
      api.util.selectInvalidatedBy(getState(), ['employeeDirectory']).length ===
      0
    ) {
      // A first load in flight has provided no tag yet; the invalidation waits for it.
      dispatch(api.util.invalidateTags(['employeeDirectory']));
      return;
    }
    const employee = employeeId
      ? await http
          .request<Employee>({ url: `/employees/${employeeId}` })
          .catch(() => undefined)
      : undefined;
    if (employee) {
      await Promise.all([
        dispatch(applyEmployeeToList(employee)),
        dispatch(applyEmployeeToLive(employee)),
      ]);
    } else {
      dispatch(api.util.invalidateTags(['employeeDirectory']));
    }
  };
}

function applyEmployeeToList(employee: Employee): AppThunk<Promise<void>> {
  return async dispatch => {
    // An answer still in flight may predate the change and would overwrite it.
    await dispatch(api.util.getRunningQueryThunk('listEmployees', {}));
    dispatch(
      api.util.updateQueryData('listEmployees', {}, ({ items }) => {
        // Searching the draft would create a proxy for each employee.
        const index = current(items).findIndex(({ id }) => id === employee.id);
        items[index < 0 ? items.length : index] = employee;
      }),
    );
  };
}
