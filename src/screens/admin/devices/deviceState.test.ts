import { createDevice } from '../../../testing/devices';
import { getDeviceState, listDeviceWarnings, sortDevices } from './deviceState';

const lastSeenAt = '2027-01-14T09:00:00Z';
const lastSeenMs = Date.parse(lastSeenAt);
const minuteMs = 60_000;

describe('getDeviceState', () => {
  it.each([
    ['active', 15 * minuteMs, 'active'],
    ['active', 15 * minuteMs + 1, 'offline'],
    ['disabled', 60 * minuteMs, 'disabled'],
  ] as const)('shows %s after %d ms as %s', (status, ageMs, expected) => {
    const device = createDevice({ status, lastSeenAt });

    expect(getDeviceState(device, lastSeenMs + ageMs)).toBe(expected);
  });
});

describe('listDeviceWarnings', () => {
  it.each([
    [{ clockSkewSeconds: 120 }, []],
    [{ clockSkewSeconds: -121 }, ['wrongClock']],
    [{ batteryPercent: null }, []],
    [{ batteryPercent: 0 }, ['lowBattery']],
    [{ lastLockoutAt: '2027-01-13T08:59:00Z' }, []],
    [{ lastLockoutAt: '2027-01-14T08:00:00Z' }, ['lockout']],
    [{ queuedMarkCount: 2, setAsideMarkCount: 1 }, ['setAside', 'queued']],
    [{ queuedMarkCount: 2, status: 'revoked' }, []],
  ] as const)('gives %j the warnings %j', (fields, expected) => {
    expect(listDeviceWarnings(createDevice(fields), lastSeenMs)).toEqual(
      expected,
    );
  });
});

it('sorts by name, with unconfirmed devices first and revoked ones last', () => {
  const sorted = sortDevices([
    createDevice({ name: 'Annex', status: 'revoked' }),
    createDevice({ name: 'Till' }),
    createDevice({ name: 'dock', status: 'disabled' }),
    createDevice({ name: 'Yard', status: 'pairing' }),
  ]);

  expect(sorted.map(({ name }) => name)).toEqual([
    'Yard',
    'dock',
    'Till',
    'Annex',
  ]);
});
