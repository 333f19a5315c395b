import type { Device } from '../redux/api';

/** An active station at the main site that reported a moment ago. */
export function createDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: 'device-1',
    orgId: 'org-1',
    siteId: 'site-1',
    siteName: 'Main site',
    name: 'Front gate',
    deviceUid: 'test-device-uid',
    model: 'Pixel 8',
    status: 'active',
    pairingCodeId: 'used-pairing-code',
    createdAt: '2026-01-05T09:00:00Z',
    lastSeenAt: new Date().toISOString(),
    queuedMarkCount: 0,
    setAsideMarkCount: 0,
    clockSkewSeconds: 0,
    batteryPercent: 80,
    appVersion: '1.0.0',
    lastLockoutAt: null,
    ...overrides,
  };
}
