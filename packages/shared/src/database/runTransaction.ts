import type { SqlConnection } from '../adapters/SqlConnection';

/** Commits all statements of `operation`, or none. Requires exclusive use of `connection`. */
export async function runTransaction(
  connection: SqlConnection,
  operation: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    await operation();
    await connection.execute('COMMIT');
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it can after SQLITE_FULL.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
