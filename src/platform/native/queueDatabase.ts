import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from '../types';

export async function openQueueDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('mark-queue.db');
  return {
    execute: sql => database.execAsync(sql),
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    selectAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
