import { beforeEach, expect, it } from 'vitest';

import { buildComparisonRecord, buildSnapshotRecord, FIRST_PAGE, getIds } from './records';
import { dropTriggers, openSqliteRepositories } from './support';

let repositories, connection;
beforeEach(async () => {
  repositories = await openSqliteRepositories();
  connection = repositories.connection;
  for (const id of ['intact', 'damaged']) {
    await repositories.comparisons.create(buildComparisonRecord({ id }));
    await repositories.snapshots.create(buildSnapshotRecord({ id }));
  }
  await dropTriggers(connection);
});

it.each([
  ['comparisons', "UPDATE comparisons SET last_summary_json = '{' WHERE id = ?"],
  ['comparisons', "UPDATE comparisons SET last_summary_json = '[1]' WHERE id = ?"],
  ['comparisons', "UPDATE comparisons SET case_mode = 'x' WHERE id = ?"],
  ['comparisons', "DELETE FROM comparison_texts WHERE side = 'source' AND record_id = ?"],
  ['comparisons', "UPDATE comparison_texts SET offset_map_json = '{' WHERE record_id = ?"],
  ['comparisons', `UPDATE comparison_texts SET offset_map_json = '["x",{}]' WHERE record_id = ?`],
  ['comparisons', "UPDATE comparison_texts SET text = '' WHERE record_id = ?"],
  ['snapshots', "UPDATE snapshots SET summary_json = 'null' WHERE id = ?"],
  ['snapshots', "UPDATE snapshots SET whitespace_mode = 'x' WHERE id = ?"],
  ['snapshots', "DELETE FROM snapshot_texts WHERE side = 'source' AND record_id = ?"],
  ['snapshots', 'DELETE FROM snapshot_diffs WHERE record_id = ?'],
])('lists, searches and opens %s after: %s', async (repositoryName, sql) => {
  await connection.run(sql, ['damaged']);
  const repository = repositories[repositoryName];
  expect(getIds(await repository.list(FIRST_PAGE))).toEqual(['damaged', 'intact']);
  expect(getIds(await repository.search('new'))).toEqual(['damaged', 'intact']);
  expect(await repository.get('damaged')).toMatchObject({ title: 'Lease' });
});

it('lists an unparsable summary as null', async () => {
  await connection.execute(`UPDATE snapshots SET summary_json = '{"inserted":"2"}'`);
  const [item] = await repositories.snapshots.list(FIRST_PAGE);
  expect(item.summary).toBeNull();
});

it('opens a comparison with valid options in place of invalid ones', async () => {
  await connection.execute("UPDATE comparisons SET case_mode = 'x', whitespace_mode = 'x'");
  expect(await repositories.comparisons.get('damaged')).toMatchObject({
    caseMode: 'sensitive',
    whitespaceMode: 'exact',
  });
});

it('stores an edit to a side whose row is missing', async () => {
  await connection.execute('DELETE FROM comparison_texts');
  await repositories.comparisons.update('damaged', { sourceText: 'typed again' }, 5);
  expect(await repositories.comparisons.get('damaged')).toMatchObject({
    sourceText: 'typed again',
    revisedText: '',
  });
});
