import { createServices } from '../services';
import { computePinHash, computePinProof } from '../services/station/pin-proof';
import { createAccount } from './accounts';
import { createFakeAdapters } from './fakeAdapters';
import { createMarkServer } from './markServer';
import { mockApi } from './mockApi';

const pinKey = 'ab'.repeat(32);

export const testPin = '2468';

export function createRosterEmployee({ pin = testPin, ...overrides } = {}) {
  const employee = {
    id: 'employee-1',
    code: '1042',
    name: 'Amara Okafor',
    status: 'active',
    lastMark: null,
    ...overrides,
  };
  const pinHash = computePinHash(computePinProof(pinKey, employee.id, pin));
  return { ...employee, pinHash };
}

/** A `mockApi` for one station. Later answers follow changes to `api.state`. */
export function mockStationApi(employees = [createRosterEmployee()]) {
  const markServer = createMarkServer();
  const state = {
    employees,
    org: createAccount().org,
    device: {
      id: 'device-1',
      orgId: 'org-1',
      name: 'Front desk',
      siteName: 'North Warehouse',
      status: 'active',
      clockSkewSeconds: 0,
    },
  };
  const api = mockApi({
    'POST /devices/pair': () => ({
      deviceToken: `token-of-${state.device.id}`,
      pinKey: state.device.status === 'active' ? pinKey : undefined,
      device: { ...state.device },
    }),
    'POST /devices/complete-pairing': () => ({ pinKey }),
    'POST /devices/heartbeat': () => ({ device: { ...state.device } }),
    'GET /devices/roster': () => ({
      org: state.org,
      device: state.device,
      items: state.employees,
      nextCursor: 'cursor-1',
      hasMore: false,
    }),
    'POST /devices/lockouts': undefined,
    'POST /devices/verify-admin': undefined,
    'POST /devices/change-pin': undefined,
    'POST /marks': markServer.receiveMark,
  });
  return { ...api, state, listStoredMarks: markServer.listMarks };
}

/** Starts the station service on `adapters`, as a launch of the app does. */
export async function launchStation({
  api = mockStationApi(),
  adapters = createFakeAdapters(),
} = {}) {
  // SQLite loads outside Jest's fake timers.
  await adapters.openQueueDatabase();
  const { station } = createServices(adapters, api);
  await station.restore();
  return { station, api, adapters };
}

/** Pairs `station` and waits for its roster. */
export async function pairAndLoadRoster(station) {
  await station.pairDevice('123456');
  await station.getSession().sync.synchronize();
}

/** Launches and pairs a station. Needs Jest's fake timers. */
export async function startStation() {
  const context = await launchStation();
  await pairAndLoadRoster(context.station);
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

export async function startStationWithQueuedMark() {
  const context = await startStation();
  context.adapters.network.setConnected(false);
  const { clocking } = context.station.getSession();
  const { employee } = await clocking.verifyPin('1042', testPin);
  const choice = { type: 'in', typeOverridden: false };
  await clocking.recordMark(employee, choice, 'file:///cache/photo.jpg');
  return context;
}

export async function reconnectNetwork({ adapters }) {
  adapters.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);
}
