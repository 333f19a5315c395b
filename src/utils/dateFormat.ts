import type { Language } from '../i18n/languages';
import { moment, type Moment } from './moment';

/** An RFC 3339 instant, a `YYYY-MM-DD` date, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

export const isoDatePattern = 'YYYY-MM-DD';

export interface DateFormatOptions {
  timeZone: string;
  language: Language;
  uses24HourClock: boolean;
}

export interface DateFormat {
  timeZone: string;
  /** `value`, or now, in the time zone and language. */
  toMoment(value?: DateInput): Moment;
  /** 09:05, or 9:05 AM */
  formatTime(value: DateInput): string;
  /** 09:05:42, or 9:05:42 AM */
  formatTimeWithSeconds(value: DateInput): string;
  /** Thursday, 14 January */
  formatLongDate(value: DateInput): string;
  /** 14 Jan */
  formatShortDate(value: DateInput): string;
  /** 14 Jan 2027 */
  formatDate(value: DateInput): string;
  /** 14 Jan, 09:05 */
  formatDateTime(value: DateInput): string;
  /** Thu */
  formatWeekday(value: DateInput): string;
  /** Thu, for the ISO weekday 4 */
  formatWeekdayNumber(weekday: number): string;
  /** An instant whose local time is `time`, given as `HH:mm`. Its date has no meaning. */
  parseTimeOfDay(time: string): Date;
  /** 1 – 14 Jan, or 28 Dec – 3 Jan */
  formatDateRange(from: DateInput, to: DateInput): string;
  /** 5 minutes ago */
  formatRelativeTime(value: DateInput, now?: DateInput): string;
  /** The local date of `value`, or of now, as the API takes it: 2027-01-14 */
  formatIsoDate(value?: DateInput): string;
}

const longDatePatterns: Record<Language, string> = {
  en: 'dddd, D MMMM',
  es: 'dddd, D [de] MMMM',
};

export function createDateFormat({
  timeZone,
  language,
  uses24HourClock,
}: DateFormatOptions): DateFormat {
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm A';
  const secondsPattern = uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss A';
  const toMoment = (value: DateInput = Date.now()): Moment =>
    moment.tz(value, timeZone).locale(language);
  const formatShortDate = (value: DateInput): string =>
    toMoment(value).format('D MMM');

  return {
    timeZone,
    toMoment,
    formatShortDate,
    formatTime: value => toMoment(value).format(timePattern),
    formatTimeWithSeconds: value => toMoment(value).format(secondsPattern),
    formatLongDate: value =>
      capitalizeFirstLetter(toMoment(value).format(longDatePatterns[language])),
    formatDate: value => toMoment(value).format('D MMM YYYY'),
    formatDateTime: value => toMoment(value).format(`D MMM, ${timePattern}`),
    formatWeekday: value =>
      capitalizeFirstLetter(toMoment(value).format('ddd')),
    formatWeekdayNumber: weekday =>
      capitalizeFirstLetter(toMoment().isoWeekday(weekday).format('ddd')),
    // Clocks do not change in mid-January, so every time exists on that date.
    parseTimeOfDay: time =>
      toMoment(`${toMoment().year()}-01-15T${time}`).toDate(),
    formatDateRange: (from, to) => {
      const start = toMoment(from);
      if (start.isSame(toMoment(to), 'day')) {
        return formatShortDate(from);
      }
      const isOneMonth = start.isSame(toMoment(to), 'month');
      const startText = isOneMonth ? start.format('D') : formatShortDate(from);
      return `${startText} – ${formatShortDate(to)}`;
    },
    formatRelativeTime: (value, now) => toMoment(value).from(toMoment(now)),
    formatIsoDate: value => toMoment(value).format(isoDatePattern),
  };
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
