import { useMemo } from 'react';
import { useMarkEvents } from '../../../../hooks/useMarkEvents';
import {
  useListMarksQuery,
  useListReportRowsQuery,
  type Mark,
  type MarkEvent,
} from '../../../../redux/api';

export interface HistoryDay {
  workDate: string;
  /** Newest first. */
  marks: Mark[];
  /** Undefined when every mark is voided, or until the hours have loaded. */
  workedHours: number | undefined;
}

interface MarkHistoryResult {
  /** Newest first; undefined until the marks have loaded. */
  days: HistoryDay[] | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

// Mark events that arrive while no history is open do not invalidate the cache.
const queryOptions = { refetchOnMountOrArgChange: true };

/** An employee's marks and hours by work date, for a range of 31 days at most. */
export function useMarkHistory(
  employeeId: string,
  from: string,
  to: string,
): MarkHistoryResult {
  const marksQuery = useListMarksQuery(
    { employeeId, from, to, order: 'desc' },
    queryOptions,
  );
  const hoursQuery = useListReportRowsQuery(
    { employeeId, from, to },
    queryOptions,
  );
  const marks = marksQuery.currentData?.items;
  const reportRows = hoursQuery.currentData?.items;

  const days = useMemo(
    () =>
      marks &&
      [...new Set(marks.map(({ workDate }) => workDate))].map(workDate => ({
        workDate,
        marks: marks.filter(mark => mark.workDate === workDate),
        workedHours: reportRows?.find(row => row.workDate === workDate)
          ?.workedHours,
      })),
    [marks, reportRows],
  );

  function refetch(): Promise<unknown> {
    return Promise.all([marksQuery.refetch(), hoursQuery.refetch()]);
  }

  function handleMarkEvent(event: MarkEvent): void {
    if (event.employeeId === employeeId) {
      refetch();
    }
  }

  useMarkEvents(handleMarkEvent);

  return { days, error: marksQuery.error ?? hoursQuery.error, refetch };
}
