import { useMarkEvents } from '../../../hooks/useMarkEvents';
import {
  useListCorrectionsQuery,
  useListMarksQuery,
  useListReportRowsQuery,
  type Correction,
  type Mark,
  type MarkEvent,
} from '../../../redux/api';
import type { WorkDay } from './dayFaults';

export interface WorkDayDetails {
  day: WorkDay;
  marks: Mark[];
  corrections: Correction[];
}

interface WorkDayState {
  /** Undefined until every part has loaded. */
  details: WorkDayDetails | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

// Mark events that arrive while the day is closed do not invalidate the cache.
const queryOptions = { refetchOnMountOrArgChange: true };

/** A day without a valid mark has no report row. */
const emptyDay = { workedHours: 0, flags: [], stillIn: false, intervals: [] };

export function useWorkDay(employeeId: string, workDate: string): WorkDayState {
  const filter = { employeeId, from: workDate, to: workDate };
  const rowsQuery = useListReportRowsQuery(filter, queryOptions);
  const marksQuery = useListMarksQuery(filter, queryOptions);
  const correctionsQuery = useListCorrectionsQuery(
    { employeeId, workDate },
    queryOptions,
  );
  const queries = [rowsQuery, marksQuery, correctionsQuery];

  function refetch(): Promise<unknown> {
    return Promise.all(queries.map(query => query.refetch()));
  }

  function handleMarkEvent(event: MarkEvent): void {
    if (event.employeeId === employeeId) {
      refetch();
    }
  }
  useMarkEvents(handleMarkEvent);

  const rows = rowsQuery.currentData?.items;
  const marks = marksQuery.currentData?.items;
  const corrections = correctionsQuery.currentData?.items;
  return {
    details: rows &&
      marks &&
      corrections && {
        day: rows.at(0) ?? { ...emptyDay, workDate },
        marks,
        corrections,
      },
    error: queries.find(query => query.error)?.error,
    refetch,
  };
}
