import type { Mark, ReportRow } from '../../redux/api';
import { isoDatePattern } from '../../utils/dateFormat';
import { moment } from '../../utils/moment';
import {
  resolveMark,
  type MarkType,
  type ResolvedMark,
  type WorkdayRules,
} from '../marks/mark-rules';
import type { NewMark } from '../marks/queue-store';

/** A mark from a station whose clock is this far ahead of the phone's still counts as past. */
const clockToleranceMs = 120_000;

export interface WorkdayMark extends ResolvedMark {
  id: string;
  workDate: string;
  /** Null while the mark is in this phone's queue. */
  siteId: string | null;
}

export interface Workday {
  /** Today, or the date on which a running overnight shift began. */
  workDate: string;
  marks: WorkdayMark[];
  nextType: MarkType;
  /** A running timer for display. The server computes the hours that are reported. */
  elapsedSeconds: number;
}

type UnsentMark = Pick<NewMark, 'id' | 'at' | 'type' | 'typeOverridden'>;

/** The state of an employee's day at `nowMs`, with the marks that the server has yet to receive. */
export function getWorkday(
  storedMarks: readonly Mark[],
  queuedMarks: readonly UnsentMark[],
  nowMs: number,
  rules: WorkdayRules,
): Workday {
  const pastMarks = mergeMarks(storedMarks, queuedMarks, rules).filter(
    mark => Date.parse(mark.at) <= nowMs + clockToleranceMs,
  );
  const lastMark = pastMarks.at(-1) ?? null;
  const endMs = Math.max(nowMs, lastMark ? Date.parse(lastMark.at) : nowMs);
  const next = resolveMark(
    lastMark,
    { at: new Date(endMs).toISOString() },
    rules,
  );
  const workDate = getWorkDate(next, rules);
  const marks = pastMarks.filter(mark => mark.workDate === workDate);
  const ends = next.type === 'out' ? [...marks, next] : marks;
  return {
    workDate,
    marks,
    nextType: next.type,
    elapsedSeconds: sumPairSeconds(ends),
  };
}

/** The server's `day`, with the running timer while it is the workday and still open. */
export function applyWorkday(day: ReportRow, workday: Workday): ReportRow {
  // The phone's copy of the day may date from a workday that has ended since.
  const stillIn = day.stillIn && day.workDate === workday.workDate;
  return stillIn
    ? { ...day, workedSeconds: workday.elapsedSeconds }
    : { ...day, stillIn };
}

/** The non-voided marks in time order, with the type and work date of each queued one resolved. */
function mergeMarks(
  storedMarks: readonly Mark[],
  queuedMarks: readonly UnsentMark[],
  rules: WorkdayRules,
): WorkdayMark[] {
  const storedIds = new Set(storedMarks.map(mark => mark.id));
  const sortedMarks = [
    ...storedMarks.filter(mark => !mark.voided),
    ...queuedMarks.filter(mark => !storedIds.has(mark.id)),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));

  const merged: WorkdayMark[] = [];
  for (const mark of sortedMarks) {
    if ('workDate' in mark) {
      merged.push(mark);
    } else {
      const chosenType = mark.typeOverridden ? mark.type : undefined;
      const resolved = resolveMark(
        merged.at(-1) ?? null,
        { at: mark.at, chosenType },
        rules,
      );
      merged.push({
        ...resolved,
        id: mark.id,
        workDate: getWorkDate(resolved, rules),
        siteId: null,
      });
    }
  }
  return merged;
}

function getWorkDate(mark: ResolvedMark, { timeZone }: WorkdayRules): string {
  return moment.tz(mark.shiftStartedAt, timeZone).format(isoDatePattern);
}

function sumPairSeconds(marks: readonly ResolvedMark[]): number {
  let totalMs = 0;
  marks.forEach((mark, index) => {
    const previous = marks[index - 1];
    if (mark.type === 'out' && previous?.type === 'in') {
      totalMs += Date.parse(mark.at) - Date.parse(previous.at);
    }
  });
  return Math.floor(totalMs / 1000);
}
