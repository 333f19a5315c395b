import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/runner/database';
import { CACHE_DIRECTORY } from '../../dev/runner/paths';
import {
  buildServer,
  DEV_SECRETS,
  SERVER_BINARY_PATH,
  waitForUrl,
} from '../../dev/runner/server';
import { buildPreview, servePreview } from './preview';

const LOG_PATH = path.join(CACHE_DIRECTORY, 'e2e-server.log');

/** Starts Redis, the server on a new database and the preview, each on a free port. */
export default async function startServices(): Promise<() => Promise<void>> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await Promise.all([buildServer(), buildPreview()]);

  const cleanups: (() => unknown)[] = [];
  async function stopServices(): Promise<void> {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }

  const logFile = openSync(LOG_PATH, 'w');
  async function startProcess(
    command: string,
    args: string[],
    env = {},
  ): Promise<ChildProcess> {
    const child = spawn(command, args, {
      env: { ...process.env, ...env },
      stdio: ['ignore', logFile, logFile],
    });
    await once(child, 'spawn');
    const exit = once(child, 'exit');
    cleanups.push(() => child.kill() && exit);
    return child;
  }

  try {
    const databaseUrl = replaceDatabaseName(
      getDevDatabaseUrl(),
      `daymark_e2e_${randomBytes(6).toString('hex')}`,
    );
    await createDatabaseIfMissing(databaseUrl);
    cleanups.push(() => dropDatabase(databaseUrl));

    const photoDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-e2e-'));
    cleanups.push(() => rmSync(photoDirectory, { recursive: true }));

    // On a shared Redis, concurrent runs would take each other's jobs.
    const redisPort = await findFreePort();
    await startProcess('redis-server', [
      '--bind',
      '127.0.0.1',
      '--port',
      `${redisPort}`,
      '--save',
      '',
    ]);

    const httpAddress = `127.0.0.1:${await findFreePort()}`;
    const serverUrl = `http://${httpAddress}`;
    const server = await startProcess(SERVER_BINARY_PATH, ['serve'], {
      ...DEV_SECRETS,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '8',
      HTTP_ADDRESS: httpAddress,
      PHOTO_DIRECTORY: photoDirectory,
      REDIS_URL: `redis://127.0.0.1:${redisPort}`,
      SMTP_URL: '',
      TRUSTED_PROXIES: '127.0.0.1/32',
      WEBHOOK_ALLOWED_RANGES: '127.0.0.1/32',
    });
    await waitForUrl(`${serverUrl}/healthz`, () => server.exitCode !== null);

    const preview = await servePreview(serverUrl);
    cleanups.push(preview.close);

    process.env.E2E_DATABASE_URL = databaseUrl;
    process.env.E2E_SERVER_URL = serverUrl;
    process.env.E2E_PREVIEW_URL = preview.url;
  } catch (error) {
    await stopServices();
    throw new Error(`start services (server log: ${LOG_PATH})`, {
      cause: error,
    });
  }
  return stopServices;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
