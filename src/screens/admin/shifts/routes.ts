import type { ScreenMap } from '../../../navigation/types';
import type { Shift } from '../../../redux/api';
import { AssignShiftScreen } from './AssignShiftScreen';
import { ShiftFormScreen } from './ShiftFormScreen';
import { ShiftsScreen } from './ShiftsScreen';

export type ShiftsParamList = {
  Shifts: undefined;
  ShiftForm: { shift: Shift } | undefined;
  /** Without a shift, the screen takes employees off theirs. */
  AssignShift: { shift: Shift } | undefined;
};

export const shiftsScreens: ScreenMap<ShiftsParamList> = {
  Shifts: ShiftsScreen,
  ShiftForm: ShiftFormScreen,
  AssignShift: AssignShiftScreen,
};
