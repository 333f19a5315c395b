import type { Employee, Mark } from '../redux/api';

/** An active employee at the site of `createAccount`. */
export function createEmployee(overrides: Partial<Employee> = {}): Employee {
  return {
    id: 'employee-1',
    orgId: 'org-1',
    code: '1042',
    name: 'Amara Okafor',
    email: null,
    siteId: 'site-1',
    photoRef: null,
    status: 'active',
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
}

/** A station's IN for the employee of `createEmployee`. */
export function createMark(overrides: Partial<Mark> = {}): Mark {
  const at = overrides.at ?? '2027-01-13T09:00:07Z';
  return {
    id: `mark-${at}`,
    orgId: 'org-1',
    employeeId: 'employee-1',
    employeeName: 'Amara Okafor',
    employeeCode: '1042',
    siteId: 'site-1',
    type: 'in',
    reportedType: 'in',
    at,
    receivedAt: at,
    workDate: at.slice(0, 10),
    shiftStartedAt: at,
    source: 'station',
    deviceId: 'device-1',
    deviceName: 'Front gate',
    photoRef: null,
    faceCount: 1,
    offline: false,
    voided: false,
    reason: null,
    createdBy: 'device-1',
    correctedBy: null,
    correctedAt: null,
    flags: [],
    needsReview: false,
    clockSkewSeconds: null,
    ...overrides,
  };
}

/** The last page of a list. */
export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}
