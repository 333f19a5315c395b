import { useTranslation } from 'react-i18next';
import type { Shift } from '../redux/api';
import { joinDetails } from '../utils/joinDetails';
import { groupConsecutiveWeekdays } from '../utils/weekdays';
import { useAccount } from './useAccount';
import { useDateFormat } from './useDateFormat';

const minutesPerHour = 60;

interface ShiftText {
  /** 22:00 – 06:00 */
  formatShiftTimes(shift: Shift): string;
  /** Mon – Wed, Sat */
  formatWeekdays(weekdays: number[]): string;
  /** 09:00 – 17:00 · Mon – Fri */
  describeShift(shift: Shift): string;
  /** 12 min late, or 2 h 10 min late */
  formatMinutesLate(minutesLate: number): string;
}

export function useShiftText(): ShiftText {
  const { t } = useTranslation('shifts');
  const { formatTime, parseTimeOfDay, formatWeekdayNumber } = useDateFormat();
  const { weekStartDay } = useAccount().org;

  function formatShiftTimes({ startTime, endTime }: Shift): string {
    return [startTime, endTime]
      .map(time => formatTime(parseTimeOfDay(time)))
      .join(' – ');
  }

  function formatWeekdays(weekdays: number[]): string {
    if (weekdays.length === 7) {
      return t('everyDay');
    }
    return groupConsecutiveWeekdays(weekdays, weekStartDay)
      .map(group => group.map(weekday => formatWeekdayNumber(weekday)))
      .map(names =>
        names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names.join(', '),
      )
      .join(', ');
  }

  function formatMinutesLate(minutesLate: number): string {
    const hours = Math.floor(minutesLate / minutesPerHour);
    const minutes = minutesLate % minutesPerHour;
    return t(hours > 0 ? 'hoursLate' : 'minutesLate', { hours, minutes });
  }

  return {
    formatShiftTimes,
    formatWeekdays,
    formatMinutesLate,
    describeShift: shift =>
      joinDetails(formatShiftTimes(shift), formatWeekdays(shift.weekdays)),
  };
}
