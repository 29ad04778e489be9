import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import * as fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';

import { buildComparisonRecord, buildSnapshotRecord } from './records';
import { createDatabasePath, openSqliteRepositories } from './support';

const SECRET_TEXT = 'Confidential salary\n'.repeat(5000);

let path, connection, comparisons, snapshots;
beforeEach(async () => {
  path = createDatabasePath();
  ({ connection, comparisons, snapshots } = await openSqliteRepositories(path));
});

/** Reads the database and any journal while the connection is open. */
function readFilesInLowercase() {
  const directory = dirname(path);
  return readdirSync(directory)
    .map((name) => readFileSync(join(directory, name), 'latin1').toLowerCase())
    .join('');
}

function isSecretStored() {
  return readFilesInLowercase().includes('confidential');
}

it('leaves no title or text of a deleted comparison', async () => {
  await comparisons.create(
    buildComparisonRecord({ title: 'Confidential', sourceText: SECRET_TEXT }),
  );
  await comparisons.create(buildComparisonRecord({ id: 'kept' }));
  expect(isSecretStored()).toBe(true);
  await comparisons.delete('comparison');
  expect(isSecretStored()).toBe(false);
});

it('leaves no note, text or diff of a deleted snapshot', async () => {
  await snapshots.create(
    buildSnapshotRecord({ note: 'Confidential', revisedText: SECRET_TEXT, diffJson: SECRET_TEXT }),
  );
  await snapshots.create(buildSnapshotRecord({ id: 'kept' }));
  expect(isSecretStored()).toBe(true);
  await snapshots.delete('snapshot');
  expect(isSecretStored()).toBe(false);
});

it('leaves no replaced text', async () => {
  await comparisons.create(buildComparisonRecord({ sourceText: SECRET_TEXT }));
  await comparisons.update('comparison', { sourceText: 'redacted' }, 5);
  expect(isSecretStored()).toBe(false);
});

it('leaves no text of a deleted record that SQLite had moved between pages', async () => {
  await connection.execute('PRAGMA synchronous = OFF');
  const recordCount = 120;
  const buildMarker = (index) => `<secret-${index}>`;
  const edits = fc.sample(fc.noBias(fc.tuple(fc.nat(recordCount - 1), fc.nat(60))), {
    seed: 1,
    numRuns: 1000,
  });
  for (let index = 0; index < recordCount; index++) {
    await comparisons.create(buildComparisonRecord({ id: String(index) }));
  }
  for (const [index, repeatCount] of edits) {
    const marker = buildMarker(index);
    const changes = {
      title: marker.repeat(repeatCount % 8),
      sourceText: marker.repeat(repeatCount),
    };
    await comparisons.update(String(index), changes, 5);
  }

  const remainingMarkers = [];
  for (let index = 0; index < recordCount; index++) {
    await comparisons.delete(String(index));
    if (readFilesInLowercase().includes(buildMarker(index))) remainingMarkers.push(index);
  }
  expect(remainingMarkers).toEqual([]);
});

it('returns the space of a deleted record to the file system', async () => {
  const emptyByteCount = statSync(path).size;
  await comparisons.create(buildComparisonRecord({ sourceText: SECRET_TEXT }));
  await comparisons.delete('comparison');
  expect(statSync(path).size).toBe(emptyByteCount);
});
