import type { KeyValueStorage } from '../../platform/types';
import type { ReportLockoutRequest } from '../../redux/api';

const reportsKey = 'lockoutReports';

/** The lockouts that the server has not been told about yet. */
export class LockoutReports {
  constructor(private readonly storage: KeyValueStorage) {}

  listReports(): ReportLockoutRequest[] {
    return JSON.parse(this.storage.getString(reportsKey) ?? '[]');
  }

  addReport(report: ReportLockoutRequest): void {
    this.saveReports([...this.listReports(), report]);
  }

  removeReport(reportId: string): void {
    this.saveReports(this.listReports().filter(({ id }) => id !== reportId));
  }

  private saveReports(reports: ReportLockoutRequest[]): void {
    this.storage.setString(reportsKey, JSON.stringify(reports));
  }
}
