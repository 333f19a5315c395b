import type { ReportRow } from '../redux/api';

/** A complete day, 09:00 to 17:30, of the employee of `createEmployee`. */
export function createReportRow(overrides: Partial<ReportRow> = {}): ReportRow {
  const intervals = overrides.intervals ?? [
    { in: '2027-01-13T09:00:00Z', out: '2027-01-13T17:30:00Z' },
  ];
  return {
    workDate: '2027-01-13',
    employeeId: 'employee-1',
    code: '1042',
    name: 'Amara Okafor',
    siteId: 'site-1',
    firstIn: intervals[0].in,
    lastOut: intervals.at(-1).out,
    workedHours: 8.5,
    workedSeconds: 30_600,
    flags: [],
    stillIn: false,
    intervals,
    ...overrides,
  };
}
