import { once } from 'node:events';
import { connect } from 'node:net';
import which from 'which';
import { createDatabaseIfMissing } from './database';

export function assertGoInstalled(): void {
  if (which.sync('go', { nothrow: true }) === null) {
    throw new Error(
      'Go is not on PATH. Install the version named in server/go.mod.',
    );
  }
}

export async function isListening(
  host: string,
  port: number,
): Promise<boolean> {
  const socket = connect({ host, port });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortFree(
  port: number,
  variableName: string,
): Promise<void> {
  if (await isListening('127.0.0.1', port)) {
    throw new Error(
      `Port ${port} is in use. Stop what listens on it, or set ${variableName}.`,
    );
  }
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const { host, username } = new URL(databaseUrl);
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'ECONNREFUSED'
        ? `PostgreSQL is not running at ${host}. Start it, or set DATABASE_URL.`
        : `Cannot use PostgreSQL at ${host} as "${username}": ${message}\n` +
          'Set DATABASE_URL to a role that can create databases, such as ' +
          'postgres://user:password@127.0.0.1:5432/daymark_dev.',
    );
  }
}
