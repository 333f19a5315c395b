import type { MarkType, ReportRow } from '../../redux/api';
import { moment, type Moment } from '../../utils/moment';
import type { WorkdayRules } from '../marks/mark-rules';

const defaultShiftHours = 8;
const defaultStartTime = '09:00';

/**
 * The starting values of "Add mark" on a day: never in the future, and within that
 * day unless the mark can pair across midnight.
 */
export function proposeNextMark(
  { workDate, intervals }: Pick<ReportRow, 'workDate' | 'intervals'>,
  { timeZone, overnightEnabled }: WorkdayRules,
  now: Date,
): { type: MarkType; at: string } {
  const date = moment.tz(workDate, timeZone);

  function createProposal(
    type: MarkType,
    at: Moment,
  ): { type: MarkType; at: string } {
    const earliest = date.clone().startOf('day');
    const latest =
      overnightEnabled && type === 'out'
        ? moment(now)
        : moment.min(date.clone().endOf('day'), moment(now));
    const boundedAt = moment.max(earliest, moment.min(at, latest));
    return { type, at: boundedAt.startOf('minute').toISOString() };
  }

  const unpaired = intervals.find(interval => !interval.in || !interval.out);
  if (unpaired?.in) {
    return createProposal(
      'out',
      moment(unpaired.in).add(defaultShiftHours, 'hours'),
    );
  }
  if (unpaired?.out) {
    return createProposal(
      'in',
      moment(unpaired.out).subtract(defaultShiftHours, 'hours'),
    );
  }
  const lastOut = intervals.at(-1)?.out;
  return createProposal(
    'in',
    lastOut
      ? moment(lastOut).add(1, 'hour')
      : moment.tz(`${workDate}T${defaultStartTime}`, timeZone),
  );
}
