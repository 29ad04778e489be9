import { beforeEach, expect, it, vi } from 'vitest';

import { buildComparisonRecord, buildSnapshotRecord, FIRST_PAGE } from './records';
import { openSqliteRepositories } from './support';

let connection, comparisons, snapshots;
beforeEach(async () => {
  ({ connection, comparisons, snapshots } = await openSqliteRepositories());
  await comparisons.create(buildComparisonRecord());
  await snapshots.create(buildSnapshotRecord({ comparisonId: 'comparison' }));
});

it('lists records without reading a text or diff table', async () => {
  await connection.execute(
    'DROP TABLE comparison_texts; DROP TABLE snapshot_texts; DROP TABLE snapshot_diffs',
  );
  expect(await comparisons.list(FIRST_PAGE)).toHaveLength(1);
  expect(await snapshots.list(FIRST_PAGE)).toHaveLength(1);
  expect(await snapshots.listByComparison('comparison')).toHaveLength(1);
});

it.each([
  [{ revisedText: 'edited' }, [{ side: 'revised' }]],
  [{ title: 'Sale', caseMode: 'insensitive' }, []],
])('writes only the changed sides for %j', async (changes, expectedWrites) => {
  await connection.execute(`
    CREATE TABLE writes (side TEXT);
    CREATE TRIGGER record_write BEFORE INSERT ON comparison_texts
    BEGIN INSERT INTO writes VALUES (NEW.side); END`);
  await comparisons.update('comparison', changes, 5);
  expect(await connection.getRows('SELECT side FROM writes', [])).toEqual(expectedWrites);
});

it.each(['a', 'e\u0301'])('reads under 10 KB to excerpt a large text of %j', async (character) => {
  const padding = character.repeat(300_000);
  await comparisons.update('comparison', { sourceText: `${padding}Clause${padding}` }, 5);
  const getRows = vi.spyOn(connection, 'getRows');
  expect(await comparisons.search('clause')).toMatchObject([{ excerpt: { match: 'Clause' } }]);
  expect(JSON.stringify(getRows.mock.settledResults).length).toBeLessThan(10_000);
});
