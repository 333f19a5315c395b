import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './database';
import { describeMailInbox, type MailInbox } from './mailInbox';
import { DEV_SECRETS, SERVER_BINARY_PATH, waitForUrl } from './server';

interface RunningServer {
  serverUrl: string;
  databaseUrl: string;
  pid: number;
}

/** The databases, directories and processes of one run, which `stop` removes. */
export class TemporaryServices {
  private readonly cleanups: (() => unknown)[] = [];
  private readonly logFile: number;

  constructor(
    private readonly name: string,
    logPath: string,
    private readonly parentDirectory = tmpdir(),
  ) {
    this.logFile = openSync(logPath, 'w');
  }

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  async stop(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }

  async createDatabase(): Promise<string> {
    const databaseUrl = replaceDatabaseName(
      getDevDatabaseUrl(),
      `daymark_${this.name}_${randomBytes(6).toString('hex')}`,
    );
    await createDatabaseIfMissing(databaseUrl);
    this.addCleanup(() => dropDatabase(databaseUrl));
    return databaseUrl;
  }

  createDirectory(): string {
    const directory = mkdtempSync(
      path.join(this.parentDirectory, `daymark-${this.name}-`),
    );
    this.addCleanup(() => rmSync(directory, { recursive: true }));
    return directory;
  }

  async startMailInbox(): Promise<MailInbox> {
    const inbox = describeMailInbox(await findFreePort(), await findFreePort());
    const child = await this.startProcess(inbox.command, inbox.args);
    await waitForUrl(inbox.webUrl, () => child.exitCode !== null);
    return inbox;
  }

  /** Starts the built server with a new database, photo directory and Redis, on free ports. */
  async startServer(env: Record<string, string>): Promise<RunningServer> {
    const databaseUrl = await this.createDatabase();
    const photoDirectory = this.createDirectory();
    // On a shared Redis, concurrent runs would take each other's jobs.
    const redisPort = await findFreePort();
    await this.startProcess('redis-server', [
      '--bind',
      '127.0.0.1',
      '--port',
      `${redisPort}`,
      '--save',
      '',
    ]);

    const httpAddress = `127.0.0.1:${await findFreePort()}`;
    const serverUrl = `http://${httpAddress}`;
    const server = await this.startProcess(SERVER_BINARY_PATH, ['serve'], {
      ...DEV_SECRETS,
      DATABASE_URL: databaseUrl,
      HTTP_ADDRESS: httpAddress,
      PHOTO_DIRECTORY: photoDirectory,
      REDIS_URL: `redis://127.0.0.1:${redisPort}`,
      SMTP_URL: '',
      ...env,
    });
    await waitForUrl(`${serverUrl}/healthz`, () => server.exitCode !== null);
    return { serverUrl, databaseUrl, pid: server.pid! };
  }

  private async startProcess(
    command: string,
    args: string[],
    env = {},
  ): Promise<ChildProcess> {
    const child = spawn(command, args, {
      env: { ...process.env, ...env },
      stdio: ['ignore', this.logFile, this.logFile],
    });
    await once(child, 'spawn');
    const exit = once(child, 'exit');
    this.addCleanup(() => child.kill() && exit);
    return child;
  }
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
