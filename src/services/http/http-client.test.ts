import { randomUUID } from 'node:crypto';
import { createServices } from '..';
import { createFakeAdapters } from '../../testing/fakeAdapters';
import { FakeServer, setUpFakeServer } from '../../testing/fakeServer';

const server = setUpFakeServer();

async function createSignedInClient() {
  const org = await server.createOrg();
  const { http, session } = createServices(
    createFakeAdapters(),
    server.createConnection(),
  );
  await session.saveTokens(org.session);
  return { org, http, session };
}

describe('with a working server', () => {
  it('sends the access token and resolves to the body', async () => {
    const { org, http } = await createSignedInClient();

    const account = await http.request({ url: '/me' });

    expect(account.user.email).toBe(org.credentials.email);
  });

  it('renews an expired access token and repeats the request', async () => {
    const { org, http, session } = await createSignedInClient();
    await server.expireAccessTokens();

    const { status } = await http.send({ url: '/me' });

    expect(status).toBe(200);
    expect(session.getAccessToken()).not.toBe(org.session.accessToken);
  });

  it('uploads fields and a file as a multipart form', async () => {
    const { org, http } = await createSignedInClient();
    const employee = await org.createEmployee({
      code: '1',
      name: 'Mei Tanaka',
      pin: '4821',
    });
    const { deviceToken } = await org.pairStation();
    const fields = {
      id: randomUUID(),
      employeeId: employee.id,
      at: '2027-01-14T09:00:00Z',
      offline: true,
    };
    const photo = { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' };

    await http.request({
      method: 'POST',
      url: '/marks',
      credential: { token: deviceToken },
      form: { fields, files: { photo } },
    });

    expect(await org.listMarks()).toMatchObject([fields]);
  });
});

describe('with a slow server', () => {
  it('waits for an answer that arrives before the timeout', async () => {
    const { http } = await createSignedInClient();
    await server.addFault({ route: 'GET /me', kind: 'slow', delayMs: 200 });

    expect((await http.send({ url: '/me' })).status).toBe(200);
  });

  it('reports a timeout', async () => {
    const { http } = await createSignedInClient();
    await server.addFault({ route: 'GET /me', kind: 'slow', delayMs: 60_000 });

    await expect(
      http.request({ url: '/me', timeoutMs: 100 }),
    ).rejects.toMatchObject({ kind: 'timeout' });
  });
});

describe('with an unreachable server', () => {
  it('reports no connection when the server has stopped', async () => {
    const stoppedServer = new FakeServer();
    await stoppedServer.start();
    await stoppedServer.stop();
    const { http } = createServices(
      createFakeAdapters(),
      stoppedServer.createConnection(),
    );

    await expect(http.request({ url: '/me' })).rejects.toMatchObject({
      kind: 'no_connection',
    });
  });

  it.each(['drop_request', 'drop_response', 'captive_portal'] as const)(
    'reports no connection for the fault %s',
    async kind => {
      const { http } = await createSignedInClient();
      await server.addFault({ route: 'GET /me', kind });

      await expect(http.request({ url: '/me' })).rejects.toMatchObject({
        kind: 'no_connection',
      });
    },
  );

  it('keeps the session when the answer to a refresh is lost', async () => {
    const { http } = await createSignedInClient();
    await server.expireAccessTokens();
    await server.addFault({
      route: 'POST /auth/refresh',
      kind: 'drop_response',
      requestCount: 1,
    });

    await expect(http.request({ url: '/me' })).rejects.toMatchObject({
      kind: 'no_connection',
    });

    expect((await http.send({ url: '/me' })).status).toBe(200);
  });
});

describe('with a refusing server', () => {
  it('reports the status and code of a wrong password', async () => {
    const { org, http } = await createSignedInClient();

    const login = http.request({
      method: 'POST',
      url: '/auth/login',
      credential: 'none',
      body: { email: org.credentials.email, password: 'wrong' },
    });

    await expect(login).rejects.toMatchObject({
      kind: 'refused',
      status: 401,
      code: 'invalid_credentials',
    });
  });

  it('reports the fields of a refusal', async () => {
    const { org, http } = await createSignedInClient();
    const { deviceToken, device } = await org.pairStation();
    await org.setDeviceStatus(device.id, 'revoked');

    await expect(
      http.request({
        url: '/devices/roster',
        credential: { token: deviceToken },
      }),
    ).rejects.toMatchObject({
      code: 'station_disabled',
      fields: { status: 'revoked' },
    });
  });

  it('ends the session when the refresh token is refused', async () => {
    const { org, http, session } = await createSignedInClient();
    await server.request('POST', '/auth/logout', org.session);
    await server.expireAccessTokens();

    await expect(http.request({ url: '/me' })).rejects.toMatchObject({
      code: 'session_expired',
    });

    expect(session.getAccessToken()).toBeUndefined();
  });
});
