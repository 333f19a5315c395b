import { get, set, type UseStore } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDatabase, SqlValue } from '../../src/platform/types';

const DATABASE_KEY = 'queue.sqlite';

/** Real SQLite in memory, saved to `store` after every committed write. */
export async function openQueueDatabase(
  store: UseStore,
  assertFreeSpace: () => void,
): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(
    await get<Uint8Array>(DATABASE_KEY, store),
  );

  async function runAndSave(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<void> {
    if (/^\s*INSERT/i.test(sql)) {
      assertFreeSpace();
    }
    database.run(sql, parameters);
    // `export` reopens the database, which would roll back an open transaction.
    if (!isInTransaction(database)) {
      await set(DATABASE_KEY, database.export(), store);
    }
  }

  return {
    execute: runAndSave,
    run: runAndSave,
    async selectAll<Row>(sql: string, parameters?: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
  };
}

/** sql.js does not expose `sqlite3_get_autocommit`; a nested BEGIN fails. */
function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}
