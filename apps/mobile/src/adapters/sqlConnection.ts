import type { SqlConnection } from '@lineproof/shared/adapters/SqlConnection';
import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_FILE_NAME = 'lineproof.db';

/**
 * The file is in `Documents/SQLite` on iOS and `files/SQLite` on Android, which system backups
 * include. expo-sqlite leaves a corrupt file intact and rejects the first statement that reads it.
 */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      const { changes } = await database.runAsync(sql, parameters);
      return { changedRowCount: changes };
    },
    getRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
