import type {
  FileStorage,
  PlatformAdapters,
  SqlDatabase,
  SqlValue,
} from '../../platform/types';
import type { MarkChoice } from './mark-rules';
import { migrateQueueSchema } from './queue-schema';

const photoDirectory = 'queued-photos';

export interface NewMark extends MarkChoice {
  id: string;
  employeeId: string;
  employeeName: string;
  at: string;
  faceCount: number;
  /** Null on an employee's own phone, like `deviceId`. */
  pinProof: string | null;
  deviceId: string | null;
}

export interface QueuedMark extends NewMark {
  photoPath: string;
  attempts: number;
  /** Why the mark is set aside; null while it waits for upload. */
  rejectionCode: string | null;
}

export interface QueueCounts {
  queuedCount: number;
  setAsideCount: number;
}

type QueuedMarkRow = Omit<QueuedMark, 'typeOverridden'> & {
  typeOverridden: number;
};

export function getUserOwnerKey(userId: string): string {
  return `user:${userId}`;
}

/** The phone's unsent marks and their photos, for every owner. */
export class QueueStore {
  private readonly files: FileStorage;
  private database?: Promise<SqlDatabase>;

  constructor(
    private readonly platform: Pick<
      PlatformAdapters,
      'openQueueDatabase' | 'files'
    >,
  ) {
    this.files = platform.files;
  }

  /**
   * Stores the photo's file, then the row with a copy of the photo. The file
   * library cannot sync to disk, so only the copy is sure to survive a power loss.
   */
  async insertMark(
    ownerKey: string,
    mark: NewMark,
    photoUri: string,
  ): Promise<void> {
    const database = await this.getDatabase();
    const photoPath = `${photoDirectory}/${mark.id}.jpg`;
    try {
      await this.files.moveToDocuments(photoUri, photoPath);
      const photoBase64 = await this.files.readBase64(
        this.files.getDocumentUri(photoPath),
      );
      await database.run(
        `INSERT INTO queued_marks (id, owner_key, employee_id, employee_name, type,
           type_overridden, at, face_count, pin_proof, device_id, photo_path, photo_base64)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          mark.id,
          ownerKey,
          mark.employeeId,
          mark.employeeName,
          mark.type,
          Number(mark.typeOverridden),
          mark.at,
          mark.faceCount,
          mark.pinProof,
          mark.deviceId,
          photoPath,
          photoBase64,
        ],
      );
    } catch (error) {
      await this.deletePhoto(photoPath);
      throw error;
    }
  }

  /** Writes the mark's photo again when its file is missing or differs from the row's copy. */
  async restorePhoto({ id, photoPath }: QueuedMark): Promise<void> {
    const database = await this.getDatabase();
    const [row] = await database.selectAll<{ photoBase64: string | null }>(
      'SELECT photo_base64 AS photoBase64 FROM queued_marks WHERE id = ?',
      [id],
    );
    const fileBase64 = await this.files
      .readBase64(this.files.getDocumentUri(photoPath))
      .catch(() => undefined);
    // A row from schema version 1 has no copy.
    if (row?.photoBase64 && row.photoBase64 !== fileBase64) {
      await this.files.writeDocument(photoPath, row.photoBase64);
    }
  }

  async findNextMark(ownerKey: string): Promise<QueuedMark | undefined> {
    const [mark] = await this.selectMarks(
      'owner_key = ? AND rejection_code IS NULL ORDER BY sequence LIMIT 1',
      [ownerKey],
    );
    return mark;
  }

  /** Set-aside marks first, then the newest. */
  listLatestMarks(ownerKey: string, limit: number): Promise<QueuedMark[]> {
    return this.selectMarks(
      'owner_key = ? ORDER BY rejection_code IS NULL, sequence DESC LIMIT ?',
      [ownerKey, limit],
    );
  }

  listEmployeeMarks(
    ownerKey: string,
    employeeId: string,
  ): Promise<QueuedMark[]> {
    return this.selectMarks(
      'owner_key = ? AND employee_id = ? AND rejection_code IS NULL ORDER BY sequence',
      [ownerKey, employeeId],
    );
  }

  async countMarks(ownerKey: string): Promise<QueueCounts> {
    const database = await this.getDatabase();
    const [counts] = await database.selectAll<QueueCounts>(
      `SELECT COUNT(*) - COUNT(rejection_code) AS queuedCount,
         COUNT(rejection_code) AS setAsideCount
       FROM queued_marks WHERE owner_key = ?`,
      [ownerKey],
    );
    return counts;
  }

  incrementAttempts(markId: string): Promise<void> {
    return this.runStatement(
      'UPDATE queued_marks SET attempts = attempts + 1 WHERE id = ?',
      [markId],
    );
  }

  setMarkAside(markId: string, rejectionCode: string): Promise<void> {
    return this.runStatement(
      'UPDATE queued_marks SET rejection_code = ? WHERE id = ?',
      [rejectionCode, markId],
    );
  }

  requeueSetAsideMarks(ownerKey: string): Promise<void> {
    return this.runStatement(
      'UPDATE queued_marks SET rejection_code = NULL WHERE owner_key = ?',
      [ownerKey],
    );
  }

  async deleteMark({ id, photoPath }: QueuedMark): Promise<void> {
    await this.runStatement('DELETE FROM queued_marks WHERE id = ?', [id]);
    await this.deletePhoto(photoPath);
  }

  async deleteOwnerMarks(ownerKey: string): Promise<void> {
    for (const mark of await this.selectMarks('owner_key = ?', [ownerKey])) {
      await this.deleteMark(mark);
    }
  }

  /** Opens the database on first use, and again after a failure to open it. */
  private getDatabase(): Promise<SqlDatabase> {
    this.database ??= this.openDatabase().catch(error => {
      this.database = undefined;
      throw error;
    });
    return this.database;
  }

  private async openDatabase(): Promise<SqlDatabase> {
    const database = await this.platform.openQueueDatabase();
    await migrateQueueSchema(database);
    await this.deleteOrphanPhotos(database);
    return database;
  }

  /** A process that ends between the photo and its row leaves an orphan photo. */
  private async deleteOrphanPhotos(database: SqlDatabase): Promise<void> {
    const rows = await database.selectAll<{ photoPath: string }>(
      'SELECT photo_path AS photoPath FROM queued_marks',
    );
    const referencedPaths = new Set(rows.map(row => row.photoPath));
    for (const fileName of await this.files.listDocuments(photoDirectory)) {
      const photoPath = `${photoDirectory}/${fileName}`;
      if (!referencedPaths.has(photoPath)) {
        await this.deletePhoto(photoPath);
      }
    }
  }

  /** Ignores a failure: the next start deletes the photo as an orphan. */
  private deletePhoto(photoPath: string): Promise<void> {
    const photoUri = this.files.getDocumentUri(photoPath);
    return this.files.deleteFile(photoUri).catch(() => undefined);
  }

  private async runStatement(
    sql: string,
    parameters: SqlValue[],
  ): Promise<void> {
    const database = await this.getDatabase();
    await database.run(sql, parameters);
  }

  private async selectMarks(
    condition: string,
    parameters: SqlValue[],
  ): Promise<QueuedMark[]> {
    const database = await this.getDatabase();
    const rows = await database.selectAll<QueuedMarkRow>(
      `SELECT id, employee_id AS employeeId, employee_name AS employeeName, type,
         type_overridden AS typeOverridden, at, face_count AS faceCount,
         pin_proof AS pinProof, device_id AS deviceId, photo_path AS photoPath,
         attempts, rejection_code AS rejectionCode
       FROM queued_marks WHERE ${condition}`,
      parameters,
    );
    return rows.map(row => ({
      ...row,
      typeOverridden: row.typeOverridden === 1,
    }));
  }
}
