import type { WorkInterval } from '../../redux/api';

/** The length that stands for an interval with only one of its marks. */
const unpairedDurationMs = 40 * 60_000;

export interface TimelineSegment {
  /** Fractions of the bar's width. */
  offset: number;
  width: number;
  isUnpaired: boolean;
}

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

function getSpan({ in: start, out: end }: WorkInterval): TimeSpan {
  const startMs = start
    ? Date.parse(start)
    : Date.parse(end ?? '') - unpairedDurationMs;
  return {
    startMs,
    endMs: end ? Date.parse(end) : startMs + unpairedDurationMs,
  };
}

/** Lays `intervals` out on `defaultSpan`, which grows to hold all of them. */
export function getTimelineSegments(
  intervals: readonly WorkInterval[],
  defaultSpan: TimeSpan,
): TimelineSegment[] {
  const spans = intervals.map(getSpan);
  const allSpans = [defaultSpan, ...spans];
  const barStartMs = Math.min(...allSpans.map(span => span.startMs));
  const barDurationMs =
    Math.max(...allSpans.map(span => span.endMs)) - barStartMs;
  return spans.map(({ startMs, endMs }, index) => ({
    offset: (startMs - barStartMs) / barDurationMs,
    width: (endMs - startMs) / barDurationMs,
    isUnpaired: !intervals[index].in || !intervals[index].out,
  }));
}
