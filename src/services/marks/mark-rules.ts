import { moment } from '../../utils/moment';

export type MarkType = 'in' | 'out';

const hourMs = 3_600_000;
const duplicateWindowMs = 60_000;
const maxChosenOutGapMs = 24 * hourMs;

/** How long a shift stays open, by the type of its latest mark. */
const shiftLimits: Record<MarkType, { gapMs: number; shiftMs: number }> = {
  in: { gapMs: 16 * hourMs, shiftMs: 18 * hourMs },
  out: { gapMs: 6 * hourMs, shiftMs: 12 * hourMs },
};

export interface WorkdayRules {
  timeZone: string;
  overnightEnabled: boolean;
}

export interface ResolvedMark {
  at: string;
  type: MarkType;
  shiftStartedAt: string;
}

export interface UnresolvedMark {
  at: string;
  /** The type that the person chose in place of the resolved one. */
  chosenType?: MarkType;
}

export interface MarkChoice {
  type: MarkType;
  /** The person switched the type in the photo step. */
  typeOverridden: boolean;
}

/** What a phone knows of one employee's marks. */
export interface MarkHistory {
  lastStoredMark: ResolvedMark | null;
  queuedMarks: UnresolvedMark[];
}

export function getOppositeType(type: MarkType): MarkType {
  return type === 'in' ? 'out' : 'in';
}

function getElapsedMs(from: string, to: string): number {
  return Date.parse(to) - Date.parse(from);
}

function continuesWorkday(
  previous: ResolvedMark,
  { at, chosenType }: UnresolvedMark,
  { timeZone, overnightEnabled }: WorkdayRules,
): boolean {
  if (!overnightEnabled) {
    return moment.tz(previous.at, timeZone).isSame(at, 'day');
  }
  const gapMs = getElapsedMs(previous.at, at);
  if (chosenType && previous.type === 'in') {
    return chosenType === 'out' && gapMs <= maxChosenOutGapMs;
  }
  const limits = shiftLimits[previous.type];
  return (
    gapMs <= limits.gapMs &&
    getElapsedMs(previous.shiftStartedAt, at) <= limits.shiftMs
  );
}

/** The server's rule for the type of the mark that follows `previous`. */
export function resolveMark(
  previous: ResolvedMark | null,
  mark: UnresolvedMark,
  rules: WorkdayRules,
): ResolvedMark {
  const { at, chosenType } = mark;
  if (previous && continuesWorkday(previous, mark, rules)) {
    const type = chosenType ?? getOppositeType(previous.type);
    return { at, type, shiftStartedAt: previous.shiftStartedAt };
  }
  return { at, type: chosenType ?? 'in', shiftStartedAt: at };
}

/** Ignores marks after `at`, which exist when a phone's clock was set back. */
export function resolveNextType(
  { lastStoredMark, queuedMarks }: MarkHistory,
  at: string,
  rules: WorkdayRules,
): MarkType {
  const isEarlier = (mark: { at: string }) => getElapsedMs(mark.at, at) > 0;
  const stored =
    lastStoredMark && isEarlier(lastStoredMark) ? lastStoredMark : null;
  const previous = queuedMarks
    .filter(isEarlier)
    .filter(mark => !stored || getElapsedMs(stored.at, mark.at) > 0)
    .sort((first, second) => getElapsedMs(second.at, first.at))
    .reduce((last, mark) => resolveMark(last, mark, rules), stored);
  return resolveMark(previous, { at }, rules).type;
}

export function isDuplicateMark(
  { lastStoredMark, queuedMarks }: MarkHistory,
  at: string,
): boolean {
  return [lastStoredMark, ...queuedMarks].some(
    mark => mark && Math.abs(getElapsedMs(mark.at, at)) <= duplicateWindowMs,
  );
}
