import type { SqlDatabase } from '../../platform/types';

/** Append only: the statement at index N upgrades schema version N to N + 1. */
const migrations = [
  `CREATE TABLE queued_marks (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     owner_key TEXT NOT NULL,
     employee_id TEXT NOT NULL,
     employee_name TEXT NOT NULL,
     type TEXT NOT NULL CHECK (type IN ('in', 'out')),
     type_overridden INTEGER NOT NULL,
     at TEXT NOT NULL,
     face_count INTEGER NOT NULL,
     pin_proof TEXT,
     device_id TEXT,
     photo_path TEXT NOT NULL,
     attempts INTEGER NOT NULL DEFAULT 0,
     rejection_code TEXT
   );
   CREATE INDEX queued_marks_by_owner ON queued_marks (owner_key, rejection_code);
   CREATE INDEX queued_marks_by_employee ON queued_marks (employee_id);`,
  'ALTER TABLE queued_marks ADD COLUMN photo_base64 TEXT;',
];

export async function migrateQueueSchema(database: SqlDatabase): Promise<void> {
  // FULL syncs each commit to disk, so a confirmed mark survives a power loss.
  // On iOS only fullfsync reaches the disk itself.
  await database.execute('PRAGMA synchronous = FULL; PRAGMA fullfsync = ON');
  // Without this, a sent mark's photo stays readable in the file's free pages.
  await database.execute('PRAGMA secure_delete = ON');
  const [{ user_version: version }] = await database.selectAll<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new Error(
      `unsupported queue schema version: expected at most ${migrations.length}, got ${version}`,
    );
  }
  for (let index = version; index < migrations.length; index += 1) {
    try {
      await database.execute(
        `BEGIN; ${migrations[index]} PRAGMA user_version = ${
          index + 1
        }; COMMIT;`,
      );
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as on a full disk.
      await database.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
