import { waitFor } from '@testing-library/react-native';
import { createServices } from '..';
import { createFakeAdapters } from '../../testing/fakeAdapters';
import { setUpFakeServer } from '../../testing/fakeServer';

const server = setUpFakeServer();
const route = 'POST /marks';
let station;

afterEach(() => station.unbindDevice());

/** A paired station with a verified employee, talking to the fake server over HTTP. */
async function startStation() {
  const org = await server.createOrg();
  await org.createEmployee({ code: '1042', name: 'Amara Okafor', pin: '2468' });
  const adapters = createFakeAdapters();
  ({ station } = createServices(
    adapters,
    server.createConnection(adapters.files),
  ));
  await station.pairDevice(await org.createPairingCode());
  const { sync, clocking, queue } = station.getSession();
  await sync.synchronize();
  const { employee } = await clocking.verifyPin('1042', '2468');
  const choice = { type: 'in', typeOverridden: false };
  return {
    org,
    queue,
    recordMark: () =>
      clocking.recordMark(employee, choice, 'file:///photo.jpg'),
  };
}

function waitForEmptyQueue(queue) {
  return waitFor(async () =>
    expect(await queue.countMarks()).toEqual({
      queuedCount: 0,
      setAsideCount: 0,
    }),
  );
}

it.each([
  ['a dropped request', { kind: 'drop_request' }],
  ['a lost answer', { kind: 'drop_response' }],
  ['a captive portal', { kind: 'captive_portal' }],
  ['a 503', { kind: 'refuse', status: 503, code: 'unavailable' }],
  ['a slow answer', { kind: 'slow', delayMs: 3_000 }],
])('confirms a mark and stores it once despite %s', async (_name, fault) => {
  const { org, queue, recordMark } = await startStation();
  await server.addFault({ ...fault, route, requestCount: 1 });

  expect(await recordMark()).toMatchObject({ kind: 'confirmed' });

  await waitForEmptyQueue(queue);
  expect(await org.listMarks()).toHaveLength(1);
});

it('flags a mark as offline when the server was unreachable', async () => {
  const { org, queue, recordMark } = await startStation();
  await server.addFault({ route, kind: 'drop_request', requestCount: 1 });

  await recordMark();

  await waitForEmptyQueue(queue);
  expect(await org.listMarks()).toMatchObject([{ offline: true }]);
});

it('learns of its revocation through the socket', async () => {
  const { org } = await startStation();

  await org.setDeviceStatus(station.profile.getValue().deviceId, 'revoked');

  await waitFor(() =>
    expect(station.profile.getValue().status).toBe('revoked'),
  );
});
