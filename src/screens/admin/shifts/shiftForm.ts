import Joi from 'joi';
import type { Shift, ShiftRequest } from '../../../redux/api';

export interface ShiftFormValues extends Omit<ShiftRequest, 'graceMinutes'> {
  /** As typed. */
  graceMinutes: string;
}

export const shiftSchema = Joi.object<ShiftFormValues>({
  name: Joi.string().trim().max(60).required(),
  startTime: Joi.string().required(),
  endTime: Joi.string().invalid(Joi.ref('startTime')).required(),
  weekdays: Joi.array().min(1),
  graceMinutes: Joi.number().integer().min(0).max(120).required(),
});

const newShift: ShiftRequest = {
  name: '',
  startTime: '09:00',
  endTime: '17:00',
  weekdays: [1, 2, 3, 4, 5],
  graceMinutes: 5,
};

export function createFormValues(shift: Shift | undefined): ShiftFormValues {
  const { name, startTime, endTime, weekdays, graceMinutes } =
    shift ?? newShift;
  return {
    name,
    startTime,
    endTime,
    weekdays,
    graceMinutes: String(graceMinutes),
  };
}
