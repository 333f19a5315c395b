import type { DayFlag, ReportRow } from '../../../redux/api';

/** What a report row and a correction's preview both say about a day. */
export type WorkDay = Pick<
  ReportRow,
  'workDate' | 'workedHours' | 'flags' | 'stillIn' | 'intervals' | 'minutesLate'
>;

/** The day's flags, without a `missing_out` that only means "still in". */
export function getDayFaults({
  flags,
  stillIn,
  intervals,
}: WorkDay): DayFlag[] {
  const openIntervalCount = intervals.filter(({ out }) => out === null).length;
  return stillIn && openIntervalCount === 1
    ? flags.filter(flag => flag !== 'missing_out')
    : flags;
}
