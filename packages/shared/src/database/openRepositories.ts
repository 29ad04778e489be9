import { createComparisonRepository } from './createComparisonRepository';
import { createSerialDatabase } from './createSerialDatabase';
import { createSnapshotRepository } from './createSnapshotRepository';
import { MIGRATIONS } from './migrations';
import { upgradeDatabaseSchema } from './upgradeDatabaseSchema';
import type { SqlConnection } from '../adapters/SqlConnection';
import { getErrorCode, LineproofError } from '../errors/LineproofError';
import type { Repositories, StorageUsage } from '../types/repositories';

// None of these writes to the file. The journal mode stays DELETE, SQLite's default, because a
// write-ahead log would retain deleted text.
const SET_CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA synchronous = FULL;`;

const SELECT_STORAGE_USAGE = `
  SELECT page_count * page_size AS byteCount,
    (SELECT count(*) FROM comparisons) AS comparisonCount,
    (SELECT count(*) FROM snapshots) AS snapshotCount
  FROM pragma_page_count, pragma_page_size`;

/**
 * Opens and upgrades the database. On failure it closes the connection, leaves the stored data
 * unchanged and rejects with the `databaseTooNew` or `databaseUnreadable` error.
 */
export async function openRepositories(
  openConnection: () => Promise<SqlConnection>,
): Promise<Repositories> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    await connection.execute(SET_CONNECTION_PRAGMAS);
    await upgradeDatabaseSchema(connection, MIGRATIONS);
  } catch (error) {
    // A failure to close must not replace the error that explains the failure to open.
    await connection?.close().catch(() => undefined);
    const code = getErrorCode(error, 'databaseUnreadable');
    throw new LineproofError(code, 'Opening the database failed', error);
  }

  const database = createSerialDatabase(connection);
  return {
    comparisons: createComparisonRepository(database),
    snapshots: createSnapshotRepository(database),
    getStorageUsage: () => database.read(readStorageUsage),
  };
}

async function readStorageUsage(connection: SqlConnection): Promise<StorageUsage> {
  const [usage] = await connection.getRows<StorageUsage>(SELECT_STORAGE_USAGE, []);
  return usage;
}
