import { setUpFakeServer } from '../../testing/fakeServer';
import { RealtimeClient } from './realtime-client';

const server = setUpFakeServer();
let client: RealtimeClient;

beforeEach(() => {
  client = new RealtimeClient(server.createConnection().createSocket);
});
afterEach(() => client.disconnect());

function waitForEvent(eventName: string): Promise<unknown> {
  return new Promise(resolve =>
    client.subscribe(({ event, data }) => event === eventName && resolve(data)),
  );
}

function waitForStatus(status: string): Promise<void> {
  return new Promise(resolve =>
    client.subscribeToStatus(() => client.getStatus() === status && resolve()),
  );
}

async function connectAsAdmin() {
  const org = await server.createOrg();
  client.connect(async () => org.session.accessToken);
  await waitForEvent('ready');
  return org;
}

it('receives the events of its organisation', async () => {
  const org = await connectAsAdmin();
  const event = waitForEvent('device:status');

  const { device } = await org.pairStation();

  expect(await event).toEqual(device);
});

it('gets a pong when it checks the connection', async () => {
  await connectAsAdmin();

  client.checkConnection();

  await expect(waitForEvent('pong')).resolves.toBeUndefined();
});

it('reconnects after the server closes the socket', async () => {
  await connectAsAdmin();
  const reconnection = waitForEvent('ready');

  await server.closeSockets();
  await reconnection;

  expect(client.getStatus()).toBe('ready');
});

it.each([
  { kind: 'drop_request' },
  { kind: 'captive_portal' },
  { kind: 'refuse', status: 503, code: 'unavailable' },
] as const)('connects once the fault $kind has ended', async fault => {
  const org = await server.createOrg();
  await server.addFault({ route: 'GET /ws', ...fault });
  client.connect(async () => org.session.accessToken);
  await waitForStatus('reconnecting');
  const connection = waitForEvent('ready');

  await server.clearFaults();
  await connection;

  expect(client.getStatus()).toBe('ready');
});

it('asks for the token again after the server refuses it', async () => {
  const org = await server.createOrg();
  const getToken = jest
    .fn(async () => org.session.accessToken)
    .mockResolvedValueOnce('expired-token');

  client.connect(getToken);
  await waitForEvent('ready');

  expect(getToken).toHaveBeenCalledTimes(2);
});

it('delivers a revocation to the station before its socket closes', async () => {
  const org = await server.createOrg();
  const { device, deviceToken } = await org.pairStation();
  client.connect(async () => deviceToken);
  await waitForEvent('ready');
  const event = waitForEvent('device:status');
  const disconnection = waitForStatus('connecting');

  await org.setDeviceStatus(device.id, 'revoked');
  await disconnection;

  expect(await event).toMatchObject({ status: 'revoked' });
});
