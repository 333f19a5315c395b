import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

/** `DATABASE_URL`, or the development database of the local PostgreSQL. */
export function getDevDatabaseUrl(): string {
  const url = new URL(
    process.env.DATABASE_URL ??
      'postgres://127.0.0.1:5432/daymark_dev?sslmode=disable',
  );
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runQuery(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const { rowCount } = await runQuery(
    maintenanceUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runQuery(
      maintenanceUrl,
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(
      getDatabaseName(databaseUrl),
    )} WITH (FORCE)`,
  );
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}
