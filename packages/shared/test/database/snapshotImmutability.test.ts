import { beforeEach, expect, it } from 'vitest';

import { buildComparisonRecord, buildSnapshotRecord } from './records';
import { openSqliteRepositories } from './support';

let connection;
beforeEach(async () => {
  const repositories = await openSqliteRepositories();
  await repositories.comparisons.create(buildComparisonRecord());
  await repositories.comparisons.create(buildComparisonRecord({ id: 'other' }));
  await repositories.snapshots.create(buildSnapshotRecord({ comparisonId: 'comparison' }));
  connection = repositories.connection;
});

it.each(['snapshots', 'snapshot_texts', 'snapshot_diffs'])(
  'refuses an update of each column of %s',
  async (table) => {
    const columns = await connection.getRows('SELECT name FROM pragma_table_info(?)', [table]);
    expect(columns).not.toHaveLength(0);
    for (const { name } of columns) {
      const update = connection.execute(`UPDATE ${table} SET ${name} = ${name}`);
      await expect(update, name).rejects.toThrow('immutable');
    }
  },
);

it('refuses to move a snapshot to another comparison', async () => {
  const update = connection.execute("UPDATE snapshots SET comparison_id = 'other'");
  await expect(update).rejects.toThrow('immutable');
});

it('refuses another change that accompanies a null comparison_id', async () => {
  const update = connection.execute("UPDATE snapshots SET comparison_id = NULL, note = ''");
  await expect(update).rejects.toThrow('immutable');
});

it('allows setting comparison_id to null', async () => {
  const result = await connection.run('UPDATE snapshots SET comparison_id = NULL', []);
  expect(result.changedRowCount).toBe(1);
});
