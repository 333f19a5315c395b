import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import WebSocket from 'ws';
import type { FileStorage } from '../platform/types';
import { createTransport } from '../services/http';
import { createFakeFileStorage } from './fakeAdapters';

const serverDirectory = path.join(__dirname, '../../server');
/** The first run on a machine compiles the server and its dependencies. */
const startTimeoutMs = 600_000;

/** See `fault` in server/cmd/fakeserver/faults.go. */
export interface Fault {
  route: string;
  kind: 'slow' | 'refuse' | 'drop_request' | 'drop_response' | 'captive_portal';
  delayMs?: number;
  status?: number;
  code?: string;
  requestCount?: number;
}

export class FakeServer {
  url = '';
  private process;

  async start() {
    this.process = spawn('go', ['run', './cmd/fakeserver'], {
      cwd: serverDirectory,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.url = await new Promise((resolve, reject) => {
      createInterface(this.process.stdout).once('line', resolve);
      this.process.once('error', reject);
      this.process.once('exit', exitCode =>
        reject(new Error(`fakeserver exited with code ${exitCode}`)),
      );
    });
  }

  async stop() {
    if (this.process.exitCode === null) {
      this.process.stdin.end();
      await once(this.process, 'exit');
    }
  }

  /** The second argument of `createServices`: real HTTP and a real socket. */
  createConnection(files: FileStorage = createFakeFileStorage()) {
    return {
      transport: createTransport(this.url, files),
      createSocket: () =>
        // Node throws an error event that has no listener; a phone does not.
        new WebSocket(`${this.url.replace('http', 'ws')}/ws`).on(
          'error',
          () => {},
        ),
    };
  }

  async request(method: string, url: string, body?: unknown, token?: string) {
    const { transport } = this.createConnection();
    return (await transport({ method, url, body }, token)).data;
  }

  addFault(fault: Fault) {
    return this.request('POST', '/control/faults', fault);
  }

  clearFaults() {
    return this.request('DELETE', '/control/faults');
  }

  expireAccessTokens() {
    return this.request('POST', '/control/expire-access-tokens');
  }

  closeSockets() {
    return this.request('POST', '/control/close-sockets');
  }

  /** A new organisation, with calls made as its administrator. */
  async createOrg(timeZone = 'UTC') {
    const credentials = {
      email: `${randomUUID()}@example.com`,
      password: 'correct horse battery',
    };
    const session = await this.request('POST', '/auth/register-org', {
      ...credentials,
      orgName: 'Harbour Foods',
      timeZone,
    });
    const request = (method: string, url: string, body?: unknown) =>
      this.request(method, url, body, session.accessToken);
    const siteId = (await request('GET', '/me')).sites[0].id;
    const createPairingCode = async (): Promise<string> =>
      (
        await request('POST', '/devices/pairing-codes', {
          siteId,
          name: 'Till',
        })
      ).code;

    return {
      credentials,
      session,
      createPairingCode,
      pairStation: async () =>
        this.request('POST', '/devices/pair', {
          code: await createPairingCode(),
          deviceUid: randomUUID(),
          model: 'Test phone',
        }),
      createEmployee: async (fields: {
        code: string;
        name: string;
        pin: string;
      }) =>
        (await request('POST', '/employees', { siteId, ...fields })).employee,
      setDeviceStatus: (deviceId: string, status: string) =>
        request('PATCH', `/devices/${deviceId}`, { status }),
      listMarks: async () => (await request('GET', '/marks')).items,
    };
  }
}

/** Runs server/cmd/fakeserver for the tests of this file, and clears its faults after each. */
export function setUpFakeServer(): FakeServer {
  const server = new FakeServer();
  beforeAll(() => server.start(), startTimeoutMs);
  afterEach(() => server.clearFaults());
  afterAll(() => server.stop());
  return server;
}
