import type { Shift, ShiftDay } from '../redux/api';

export function createShift(overrides: Partial<Shift> = {}): Shift {
  return {
    id: 'shift-1',
    name: 'Day',
    startTime: '09:00',
    endTime: '17:00',
    weekdays: [1, 2, 3, 4, 5],
    graceMinutes: 5,
    employeeCount: 2,
    ...overrides,
  };
}

/** The shift of `createShift` on 14 January 2027, without an arrival. */
export function createShiftDay(overrides: Partial<ShiftDay> = {}): ShiftDay {
  const date = overrides.date ?? '2027-01-14';
  return {
    date,
    name: 'Day',
    isDayOff: false,
    startsAt: `${date}T09:00:00Z`,
    lateFrom: `${date}T09:06:00Z`,
    endsAt: `${date}T17:00:00Z`,
    arrivedAt: null,
    minutesLate: 0,
    ...overrides,
  };
}
