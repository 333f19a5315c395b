import type { DateRange } from '../../redux/api/employeeApi';
import { isoDatePattern } from '../../utils/dateFormat';
import { moment } from '../../utils/moment';

export interface Week extends DateRange {
  /** Monday to Sunday. */
  dates: string[];
}

/** The week that is `weekOffset` weeks after the week of `date`. */
export function getWeek(date: string, weekOffset = 0): Week {
  const monday = moment.utc(date).startOf('isoWeek').add(weekOffset, 'weeks');
  const dates = Array.from({ length: 7 }, (_, index) =>
    monday.clone().add(index, 'days').format(isoDatePattern),
  );
  return { from: dates[0], to: dates[6], dates };
}
