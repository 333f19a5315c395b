import { useState } from 'react';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useToday } from '../../../hooks/useToday';
import { useAssignShiftMutation } from '../../../redux/api';

interface ShiftAssignmentState {
  /** The first date of the assignment; today until it is changed. */
  from: string;
  setFrom(date: string): void;
  /** Without `shiftId`, the employees get no shift. Resolves to whether it was saved. */
  saveAssignment(
    shiftId: string | undefined,
    employeeIds: string[],
  ): Promise<boolean>;
  isSaving: boolean;
  errorMessage: string | undefined;
}

export function useShiftAssignment(): ShiftAssignmentState {
  const getErrorMessage = useErrorMessage();
  const [from, setFrom] = useState(useToday());
  const [assignShift, { isLoading, error }] = useAssignShiftMutation();

  return {
    from,
    setFrom,
    saveAssignment: async (shiftId, employeeIds) => {
      const result = await assignShift({
        assignShiftRequest: { shiftId, employeeIds, from },
      });
      return !result.error;
    },
    isSaving: isLoading,
    errorMessage: error && getErrorMessage(error),
  };
}
