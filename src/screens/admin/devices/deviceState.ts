import type { Device, DeviceStatus } from '../../../redux/api';
import type { Tone } from '../../../themes';

const offlineAfterMs = 15 * 60_000;
const maxClockSkewSeconds = 120;
const lowBatteryPercent = 20;
const recentLockoutMs = 24 * 3_600_000;

export type DeviceState = DeviceStatus | 'offline';

export type DeviceWarning =
  | 'setAside'
  | 'wrongClock'
  | 'queued'
  | 'lowBattery'
  | 'lockout';

export const deviceStateTones: Record<DeviceState, Tone> = {
  pairing: 'warning',
  active: 'success',
  offline: 'warning',
  disabled: 'danger',
  revoked: 'neutral',
};

/** The device's status, or `offline` for an active one not seen for over 15 minutes. */
export function getDeviceState(device: Device, nowMs: number): DeviceState {
  const lastSeenMs = Date.parse(device.lastSeenAt ?? device.createdAt);
  return device.status === 'active' && nowMs - lastSeenMs > offlineAfterMs
    ? 'offline'
    : device.status;
}

/** What the device's last report asks the administrator to look at, most serious first. */
export function listDeviceWarnings(
  device: Device,
  nowMs: number,
): DeviceWarning[] {
  if (device.status === 'revoked') {
    return [];
  }
  const { clockSkewSeconds, batteryPercent, lastLockoutAt } = device;
  const conditions: [DeviceWarning, boolean][] = [
    ['setAside', device.setAsideMarkCount > 0],
    ['wrongClock', Math.abs(clockSkewSeconds ?? 0) > maxClockSkewSeconds],
    ['queued', device.queuedMarkCount > 0],
    ['lowBattery', (batteryPercent ?? 100) <= lowBatteryPercent],
    [
      'lockout',
      lastLockoutAt !== null &&
        nowMs - Date.parse(lastLockoutAt) <= recentLockoutMs,
    ],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([warning]) => warning);
}

const statusRanks: Record<DeviceStatus, number> = {
  pairing: 0,
  active: 1,
  disabled: 1,
  revoked: 2,
};

/** By name, with unconfirmed devices first and revoked ones last. */
export function sortDevices(devices: readonly Device[]): Device[] {
  return [...devices].sort(
    (first, second) =>
      statusRanks[first.status] - statusRanks[second.status] ||
      first.name.localeCompare(second.name),
  );
}
