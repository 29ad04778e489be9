import { runTransaction } from './runTransaction';
import type { SqlConnection } from '../adapters/SqlConnection';
import { LineproofError } from '../errors/LineproofError';

// These must precede the first table. The schema's `padding` columns assume this page size.
const SET_FILE_PRAGMAS = 'PRAGMA page_size = 4096; PRAGMA auto_vacuum = FULL;';

/**
 * Runs the pending `migrations` in one transaction. Writes nothing to a database that is newer
 * than `migrations` or that this app did not create.
 */
export async function upgradeDatabaseSchema(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const version = await readSupportedVersion(connection, migrations.length);
  if (version === migrations.length) return;

  if (version === 0) await connection.execute(SET_FILE_PRAGMAS);
  await runTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execute(migration);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

async function readSupportedVersion(
  connection: SqlConnection,
  latestVersion: number,
): Promise<number> {
  const [{ user_version: version }] = await connection.getRows<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > latestVersion) {
    throw new LineproofError(
      'databaseTooNew',
      `Schema version ${version} exceeds the supported version ${latestVersion}`,
    );
  }

  // This query also makes SQLite parse the schema, which fails if the schema is corrupt.
  const [{ objectCount }] = await connection.getRows<{ objectCount: number }>(
    'SELECT count(*) AS objectCount FROM sqlite_schema',
    [],
  );
  const isConsistent = objectCount === 0 ? version === 0 : version > 0;
  if (!isConsistent) {
    throw new LineproofError(
      'databaseUnreadable',
      `Schema version ${version} is inconsistent with ${objectCount} schema objects`,
    );
  }
  return version;
}
