import { isoDatePattern } from './dateFormat';
import { moment, type Moment } from './moment';

/** Two `YYYY-MM-DD` dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

export const maxRangeDayCount = 31;

export const rangePresets = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'last14Days',
  'thisMonth',
  'lastMonth',
] as const;

export type RangePreset = (typeof rangePresets)[number];

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(isoDatePattern);
}

/** The week that holds `date`. `weekStartDay` is an ISO weekday, 1 for Monday. */
export function getWeekRange(date: string, weekStartDay: number): DateRange {
  const from = addDays(
    date,
    -((moment.utc(date).isoWeekday() - weekStartDay + 7) % 7),
  );
  return { from, to: addDays(from, 6) };
}

/** No preset ends after `today`. */
export function getPresetRange(
  preset: RangePreset,
  today: string,
  weekStartDay: number,
): DateRange {
  const date = moment.utc(today);
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return getEnclosingRange(date.subtract(1, 'day'), 'day');
    case 'thisWeek':
      return { ...getWeekRange(today, weekStartDay), to: today };
    case 'lastWeek':
      return getWeekRange(addDays(today, -7), weekStartDay);
    case 'last14Days':
      return { from: addDays(today, -13), to: today };
    case 'thisMonth':
      return { ...getEnclosingRange(date, 'month'), to: today };
    case 'lastMonth':
      return getEnclosingRange(date.subtract(1, 'month'), 'month');
  }
}

function getEnclosingRange(date: Moment, unit: 'day' | 'month'): DateRange {
  return {
    from: date.clone().startOf(unit).format(isoDatePattern),
    to: date.clone().endOf(unit).format(isoDatePattern),
  };
}

/** The error code with which the server would refuse the range, if any. */
export function findRangeError({
  from,
  to,
}: DateRange): 'range_reversed' | 'range_too_long' | undefined {
  if (to < from) {
    return 'range_reversed';
  }
  return to >= addDays(from, maxRangeDayCount) ? 'range_too_long' : undefined;
}
