import { beforeEach, expect, it } from 'vitest';

import { freezeSnapshot } from '../../src/services/freezeSnapshot';
import { parseSnapshot } from '../../src/services/parseSnapshot';
import { verifySnapshot } from '../../src/services/verifySnapshot';
import { buildComparisonRecord, runComparison } from '../database/records';
import { dropTriggers, openSqliteRepositories } from '../database/support';
import { nodeCryptography as cryptography } from '../fakes/nodeCryptography';

let connection, comparisons, snapshots, snapshotId;
beforeEach(async () => {
  ({ connection, comparisons, snapshots } = await openSqliteRepositories());
  const comparison = buildComparisonRecord({ sourceText: 'a\nb\nc', revisedText: 'a\nB\nc\nd' });
  await comparisons.create(comparison);
  const run = await runComparison(comparison);
  snapshotId = (await freezeSnapshot({ snapshots, cryptography }, run, 'Note')).id;
  await dropTriggers(connection);
});

async function verifyStoredSnapshot() {
  const snapshot = await snapshots.get(snapshotId);
  return verifySnapshot(cryptography, snapshot, parseSnapshot(snapshot));
}

it('verifies an unchanged snapshot', async () => {
  expect(await verifyStoredSnapshot()).toBe('verified');
});

it('verifies a snapshot whose comparison was edited and deleted', async () => {
  await comparisons.update('comparison', { sourceText: 'edited' }, 5);
  await comparisons.delete('comparison');
  expect(await verifyStoredSnapshot()).toBe('verified');
});

it('does not cover the title, note or date', async () => {
  await connection.execute("UPDATE snapshots SET title = 'x', note = 'x', frozen_at = 1");
  expect(await verifyStoredSnapshot()).toBe('verified');
});

it.each([
  "UPDATE snapshot_texts SET text = text || ' ' WHERE side = 'source'",
  "UPDATE snapshot_texts SET text = lower(text) WHERE side = 'revised'",
  "UPDATE snapshot_texts SET text = char(65279) || text WHERE side = 'source'",
  "DELETE FROM snapshot_texts WHERE side = 'revised'",
  "UPDATE snapshots SET case_mode = 'insensitive'",
  "UPDATE snapshots SET case_mode = 'invalid'",
  "UPDATE snapshots SET whitespace_mode = 'trimBoth'",
  "UPDATE snapshots SET whitespace_mode = 'invalid'",
  "UPDATE snapshot_diffs SET diff_json = json_set(diff_json, '$[0].text', 'z')",
  "UPDATE snapshot_diffs SET diff_json = diff_json || ' '",
  "UPDATE snapshot_diffs SET diff_json = '[{'",
  'DELETE FROM snapshot_diffs',
  "UPDATE snapshots SET summary_json = '{'",
  'UPDATE snapshots SET content_hash = lower(hex(zeroblob(32)))',
])('reports a mismatch after: %s', async (sql) => {
  await connection.execute(sql);
  expect(await verifyStoredSnapshot()).toBe('mismatch');
});

it.each(['sourceLines', 'revisedLines', 'inserted', 'deleted', 'equal', 'similarityPct'])(
  'reports a mismatch after a change to %s in the summary',
  async (key) => {
    await connection.run(
      'UPDATE snapshots SET summary_json = json_set(summary_json, ?, (summary_json ->> ?) + 1)',
      [`$.${key}`, `$.${key}`],
    );
    expect(await verifyStoredSnapshot()).toBe('mismatch');
  },
);
