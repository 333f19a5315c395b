import type { Me } from '../redux/api';

export const testTokens = {
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
};

/** An administrator of an organisation in Europe/London with one site. */
export function createAccount(overrides: Partial<Me> = {}): Me {
  return {
    user: {
      id: 'user-1',
      orgId: 'org-1',
      role: 'admin',
      employeeId: null,
      email: 'admin@example.com',
    },
    org: {
      id: 'org-1',
      name: 'Harbour Foods',
      timeZone: 'Europe/London',
      employeeModeAllowed: false,
      overnightEnabled: false,
      photoRetentionDays: 0,
      weekStartDay: 1,
      overtimeThresholdHours: 0,
    },
    sites: [{ id: 'site-1', name: 'Main site' }],
    employee: null,
    enrollment: null,
    ...overrides,
  };
}
