import type { KeyValueStorage } from '../../platform/types';
import type {
  Roster as RosterPage,
  RosterEmployee,
  LastMark,
} from '../../redux/api';

const cursorKey = 'cursor';

/** Employee codes compare without letter case. */
export function normalizeCode(code: string): string {
  return code.toUpperCase();
}

/**
 * The station's copy of the employees, in encrypted storage. Each has a key of its
 * own, so neither a lookup nor a refresh depends on the size of the roster.
 */
export class Roster {
  constructor(private readonly storage: KeyValueStorage) {}

  getCursor(): string | undefined {
    return this.storage.getString(cursorKey);
  }

  findById(employeeId: string): RosterEmployee | undefined {
    const json = this.storage.getString(`employee:${employeeId}`);
    return json === undefined ? undefined : JSON.parse(json);
  }

  findByCode(code: string): RosterEmployee | undefined {
    const normalizedCode = normalizeCode(code);
    const employeeId = this.storage.getString(`code:${normalizedCode}`);
    const employee = employeeId ? this.findById(employeeId) : undefined;
    // The index keeps an employee's former codes.
    return employee && normalizeCode(employee.code) === normalizedCode
      ? employee
      : undefined;
  }

  /** Writes the cursor last, so that an interrupted page is fetched again. */
  applyPage({
    items,
    nextCursor,
  }: Pick<RosterPage, 'items' | 'nextCursor'>): void {
    for (const employee of items) {
      this.saveEmployee(employee);
      this.storage.setString(
        `code:${normalizeCode(employee.code)}`,
        employee.id,
      );
    }
    this.storage.setString(cursorKey, nextCursor);
  }

  /** Makes `mark` the employee's last mark, unless the roster holds a later one. */
  applyMark(employeeId: string, mark: LastMark): void {
    const employee = this.findById(employeeId);
    if (!employee) {
      return;
    }
    const { lastMark } = employee;
    if (!lastMark || Date.parse(lastMark.at) <= Date.parse(mark.at)) {
      const { id, type, at, workDate, shiftStartedAt } = mark;
      this.saveEmployee({
        ...employee,
        lastMark: { id, type, at, workDate, shiftStartedAt },
      });
    }
  }

  private saveEmployee(employee: RosterEmployee): void {
    this.storage.setString(`employee:${employee.id}`, JSON.stringify(employee));
  }
}
