import { readFileSync } from 'node:fs';
import { beforeEach, expect, it } from 'vitest';

import { FIRST_PAGE } from './records';
import { createDatabasePath, openSqliteRepositories } from './support';
import { parseSnapshot } from '../../src/services/parseSnapshot';
import { loadSettings } from '../../src/services/settings';
import { verifySnapshot } from '../../src/services/verifySnapshot';
import { createInMemoryKeyValueStore } from '../fakes/createInMemoryKeyValueStore';
import { createSqliteConnection } from '../fakes/createSqliteConnection';
import { nodeCryptography } from '../fakes/nodeCryptography';
import expected from '../fixtures/schemaVersion1/expected.json';
import storedSettings from '../fixtures/schemaVersion1/settingsStore.json';

const DUMP_URL = new URL('../fixtures/schemaVersion1/database.sql', import.meta.url);

let library;
beforeEach(async () => {
  const path = createDatabasePath();
  const connection = createSqliteConnection(path);
  await connection.execute(readFileSync(DUMP_URL, 'utf8'));
  await connection.close();
  library = await openSqliteRepositories(path);
});

async function readRecords(repository) {
  const items = await repository.list(FIRST_PAGE);
  return Promise.all(items.map((item) => repository.get(item.id)));
}

function readSchema(connection) {
  return connection.getRows('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

it.each(['comparisons', 'snapshots'])('reads all %s whole', async (repositoryName) => {
  expect(await readRecords(library[repositoryName])).toEqual(expected[repositoryName]);
});

it('verifies every snapshot', async () => {
  const statuses = await Promise.all(
    (await readRecords(library.snapshots)).map((snapshot) =>
      verifySnapshot(nodeCryptography, snapshot, parseSnapshot(snapshot)),
    ),
  );
  expect(statuses).toEqual(['verified', 'verified', 'verified']);
});

it('searches the stored folded texts', async () => {
  expect(await library.comparisons.search("it's café")).toMatchObject([
    { excerpt: { side: 'source', match: 'It’s Cafe\u0301' } },
  ]);
});

it('upgrades to the schema of a new database', async () => {
  const newLibrary = await openSqliteRepositories();
  expect(await readSchema(library.connection)).toEqual(await readSchema(newLibrary.connection));
});

it('loads every setting', async () => {
  const settings = await loadSettings(createInMemoryKeyValueStore(storedSettings));
  expect(settings).toMatchObject(expected.settings);
});
