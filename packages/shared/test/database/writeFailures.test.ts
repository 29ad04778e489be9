import { beforeEach, describe, expect, it, vi } from 'vitest';

import { buildComparisonRecord, buildSnapshotRecord, FIRST_PAGE, SUMMARY } from './records';
import { createDatabasePath, openSqliteRepositories } from './support';

const LARGE_TEXT = 'x'.repeat(200_000);

let connection, comparisons, snapshots;
beforeEach(async () => {
  ({ connection, comparisons, snapshots } = await openSqliteRepositories(createDatabasePath()));
  await comparisons.create(buildComparisonRecord());
  await snapshots.create(buildSnapshotRecord({ comparisonId: 'comparison' }));
});

async function readAllRecords() {
  const readRecords = async (repository) =>
    Promise.all((await repository.list(FIRST_PAGE)).map((item) => repository.get(item.id)));
  return [await readRecords(comparisons), await readRecords(snapshots)];
}

const GROWING_WRITES = [
  [
    'creating a comparison',
    () => comparisons.create(buildComparisonRecord({ id: 'b', revisedText: LARGE_TEXT })),
  ],
  [
    'updating a comparison',
    () =>
      comparisons.update('comparison', { title: 'B', sourceText: 'b', revisedText: LARGE_TEXT }, 5),
  ],
  ['freezing', () => snapshots.create(buildSnapshotRecord({ id: 'b', diffJson: LARGE_TEXT }))],
];

const ALL_WRITES = [
  ...GROWING_WRITES,
  ['saving a summary', () => comparisons.saveSummary('comparison', SUMMARY, 5)],
  ['deleting a comparison', () => comparisons.delete('comparison')],
  ['deleting a snapshot', () => snapshots.delete('snapshot')],
];

// Each function starts a fault and returns the function that ends it.

async function limitPageCount() {
  // SQLite raises this limit to the current page count.
  await connection.execute('PRAGMA max_page_count = 1');
  return () => connection.execute('PRAGMA max_page_count = 1000000');
}

async function rejectWrites() {
  await connection.execute('PRAGMA query_only = ON');
  return () => connection.execute('PRAGMA query_only = OFF');
}

async function rejectCommits() {
  const { execute } = connection;
  const spy = vi
    .spyOn(connection, 'execute')
    .mockImplementation((sql) =>
      sql === 'COMMIT' ? Promise.reject(new Error('disk I/O error')) : execute(sql),
    );
  return () => spy.mockRestore();
}

describe.each([
  ['a full database', limitPageCount, GROWING_WRITES],
  ['a read-only database', rejectWrites, ALL_WRITES],
  ['a failing commit', rejectCommits, ALL_WRITES],
])('with %s', (_fault, startFault, writes) => {
  describe.each(writes)('%s', (_operation, performWrite) => {
    it('rejects with saveFailed and changes nothing', async () => {
      const originalRecords = await readAllRecords();
      await startFault();
      await expect(performWrite()).rejects.toMatchObject({ code: 'saveFailed' });
      expect(await readAllRecords()).toEqual(originalRecords);
    });

    it('succeeds on a retry after the fault', async () => {
      const originalRecords = await readAllRecords();
      const endFault = await startFault();
      await expect(performWrite()).rejects.toThrow();
      await endFault();
      await performWrite();
      expect(await readAllRecords()).not.toEqual(originalRecords);
    });
  });
});

describe('concurrent operations', () => {
  it('never reads the changes of a transaction that later fails', async () => {
    const { execute } = connection;
    let pendingRead;
    vi.spyOn(connection, 'execute').mockImplementation(async (sql) => {
      if (sql !== 'COMMIT') return execute(sql);
      pendingRead = comparisons.get('comparison');
      await new Promise((resolve) => setTimeout(resolve));
      throw new Error('disk I/O error');
    });
    await expect(comparisons.update('comparison', { title: 'B' }, 5)).rejects.toThrow();
    expect(await pendingRead).toEqual(buildComparisonRecord());
  });

  it('commits a write that was queued behind a failing write', async () => {
    await Promise.allSettled([
      comparisons.create(buildComparisonRecord()),
      comparisons.update('comparison', { title: 'B' }, 5),
    ]);
    expect(await comparisons.get('comparison')).toMatchObject({ title: 'B' });
  });
});

it('rejects a failed read with loadFailed', async () => {
  await connection.close();
  await expect(comparisons.list(FIRST_PAGE)).rejects.toMatchObject({ code: 'loadFailed' });
});
