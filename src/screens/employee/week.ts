import { addDays, getWeekRange, type DateRange } from '../../utils/dateRange';

export interface Week extends DateRange {
  dates: string[];
}

/** The week that is `weekOffset` weeks after the week of `date`. `weekStartDay` is an ISO weekday. */
export function getWeek(
  date: string,
  weekStartDay: number,
  weekOffset = 0,
): Week {
  const range = getWeekRange(addDays(date, weekOffset * 7), weekStartDay);
  const dates = Array.from({ length: 7 }, (_, index) =>
    addDays(range.from, index),
  );
  return { ...range, dates };
}
