import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

import { openRepositories } from '../../src/database/openRepositories';
import { createSqliteConnection } from '../fakes/createSqliteConnection';

/** Returns a path in a directory that is deleted after the current test. */
export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'lineproof-database-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return join(directory, 'library.db');
}

export async function openSqliteRepositories(path = ':memory:') {
  const connection = createSqliteConnection(path);
  onTestFinished(() => connection.close());
  return { connection, ...(await openRepositories(async () => connection)) };
}

/** Lets a test modify a snapshot as an external tool could. */
export async function dropTriggers(connection) {
  const triggers = await connection.getRows(
    "SELECT name FROM sqlite_schema WHERE type = 'trigger'",
    [],
  );
  for (const { name } of triggers) await connection.execute(`DROP TRIGGER ${name}`);
}
