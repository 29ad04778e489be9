import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';

import { buildComparisonRecord } from './records';
import { createDatabasePath, openSqliteRepositories } from './support';
import { MIGRATIONS } from '../../src/database/migrations';
import { openRepositories } from '../../src/database/openRepositories';
import { createSqliteConnection } from '../fakes/createSqliteConnection';

async function writeLibrary(path, sql = '') {
  const { connection, comparisons } = await openSqliteRepositories(path);
  await comparisons.create(buildComparisonRecord({ sourceText: 'x'.repeat(50_000) }));
  await connection.execute(sql);
  await connection.close();
}

async function writeForeignDatabase(path) {
  const connection = createSqliteConnection(path);
  await connection.execute('CREATE TABLE recipes (name TEXT)');
  await connection.close();
}

async function writeTruncatedLibrary(path) {
  await writeLibrary(path);
  truncateSync(path, 8192);
}

async function writeLibraryWithCorruptSchema(path) {
  await writeLibrary(path);
  writeFileSync(path, readFileSync(path).fill(0xff, 100, 4096));
}

describe('openRepositories', () => {
  it('does not write to a current database', async () => {
    const path = createDatabasePath();
    await writeLibrary(path);
    const originalBytes = readFileSync(path);
    await openSqliteRepositories(path);
    expect(readFileSync(path).equals(originalBytes)).toBe(true);
  });

  it('reports a connection that cannot be opened as unreadable', async () => {
    await expect(openRepositories(() => Promise.reject(new Error('I/O')))).rejects.toMatchObject({
      code: 'databaseUnreadable',
    });
  });

  describe.each([
    [
      'a newer schema',
      'databaseTooNew',
      (path) => writeLibrary(path, `PRAGMA user_version = ${MIGRATIONS.length + 1}`),
    ],
    [
      'a negative version',
      'databaseUnreadable',
      (path) => writeLibrary(path, 'PRAGMA user_version = -1'),
    ],
    ['a text file', 'databaseUnreadable', (path) => writeFileSync(path, 'text '.repeat(1000))],
    ['a database of another app', 'databaseUnreadable', writeForeignDatabase],
    ['a truncated file', 'databaseUnreadable', writeTruncatedLibrary],
    ['a corrupt schema', 'databaseUnreadable', writeLibraryWithCorruptSchema],
  ])('with %s', (_kind, code, writeFile) => {
    async function attemptOpen() {
      const path = createDatabasePath();
      await writeFile(path);
      const originalBytes = readFileSync(path);
      const close = vi.fn();
      const error = await openRepositories(async () => {
        const connection = createSqliteConnection(path);
        return { ...connection, close: close.mockImplementation(connection.close) };
      }).catch((reason) => reason);
      return { error, close, isFileUnchanged: readFileSync(path).equals(originalBytes) };
    }

    it(`rejects with ${code}`, async () => {
      expect((await attemptOpen()).error).toMatchObject({ code });
    });

    it('does not modify the file', async () => {
      expect((await attemptOpen()).isFileUnchanged).toBe(true);
    });

    it('closes the connection', async () => {
      expect((await attemptOpen()).close).toHaveBeenCalledOnce();
    });
  });
});
