import { deepStrictEqual, equal, ok } from 'node:assert/strict';
import { join } from 'node:path';

import { buildComparisonRecord, buildSnapshotRecord, getIds } from './records';
import { MIGRATIONS } from '../../src/database/migrations';
import { openRepositories } from '../../src/database/openRepositories';
import { upgradeDatabaseSchema } from '../../src/database/upgradeDatabaseSchema';
import { createSqliteConnection } from '../fakes/createSqliteConnection';

// A child process calls a scenario's `start`, then the returned function with steps 1, 2, 3 and so
// on until it is killed. `verify` then throws unless the file holds exactly the state after
// `lastStep`, the last step that the child acknowledged, or the state after the next step.

const ALL_RECORDS = { offset: 0, limit: 100_000 };

const getPath = (directory, name = 'library') => join(directory, `${name}.db`);
const buildText = (side, step) => `${side} text of step ${step}\n`.repeat(3000 + (step % 2) * 2000);

const buildChanges = (step) => ({
  title: `Step ${step}`,
  sourceText: buildText('source', step),
  revisedText: buildText('revised', step),
});

const buildComparison = (step) => buildComparisonRecord({ ...buildChanges(step), updatedAt: step });

const buildSnapshot = (step) =>
  buildSnapshotRecord({
    ...buildChanges(step),
    id: String(step),
    diffJson: buildText('diff', step),
    frozenAt: step,
  });

const APPEND_MIGRATION = `
  UPDATE comparison_texts SET text = text || '+';
  UPDATE comparisons SET updated_at = updated_at + 1`;

async function openLibrary(path) {
  const connection = createSqliteConnection(path);
  // A small cache makes SQLite write pages to the file before the commit.
  await connection.execute('PRAGMA cache_size = 10');
  return { connection, ...(await openRepositories(async () => connection)) };
}

async function inspectLibrary(path, inspect) {
  const library = await openLibrary(path);
  try {
    const problems = await library.connection.getRows('PRAGMA integrity_check', []);
    deepStrictEqual(problems, [{ integrity_check: 'ok' }]);
    await inspect(library);
  } finally {
    await library.connection.close();
  }
}

function assertStoredStep(storedStep, lastStep) {
  ok(storedStep === lastStep || storedStep === lastStep + 1, `${storedStep} after ${lastStep}`);
}

export const KILL_SCENARIOS = {
  autosave: {
    async start(directory) {
      const { comparisons } = await openLibrary(getPath(directory));
      await comparisons.create(buildComparison(0));
      return (step) => comparisons.update('comparison', buildChanges(step), step);
    },
    verify: (directory, lastStep) =>
      inspectLibrary(getPath(directory), async ({ comparisons }) => {
        const comparison = await comparisons.get('comparison');
        assertStoredStep(comparison.updatedAt, lastStep);
        deepStrictEqual(comparison, buildComparison(comparison.updatedAt));
      }),
  },

  freeze: {
    async start(directory) {
      const { snapshots } = await openLibrary(getPath(directory));
      return (step) => snapshots.create(buildSnapshot(step));
    },
    verify: (directory, lastStep) =>
      inspectLibrary(getPath(directory), async ({ snapshots }) => {
        const ids = getIds(await snapshots.list(ALL_RECORDS));
        assertStoredStep(ids.length, lastStep);
        for (const id of ids) deepStrictEqual(await snapshots.get(id), buildSnapshot(Number(id)));
      }),
  },

  'the first migration': {
    async start(directory) {
      return async (step) => (await openLibrary(getPath(directory, step))).connection.close();
    },
    verify: (directory, lastStep) =>
      inspectLibrary(getPath(directory, lastStep + 1), async ({ comparisons, snapshots }) => {
        await comparisons.create(buildComparisonRecord());
        await snapshots.create(buildSnapshotRecord());
        deepStrictEqual(await snapshots.get('snapshot'), buildSnapshotRecord());
      }),
  },

  'a migration of stored records': {
    async start(directory) {
      const { connection, comparisons } = await openLibrary(getPath(directory));
      await comparisons.create(buildComparison(0));
      return (step) =>
        upgradeDatabaseSchema(connection, [...MIGRATIONS, ...Array(step).fill(APPEND_MIGRATION)]);
    },
    async verify(directory, lastStep) {
      const connection = createSqliteConnection(getPath(directory));
      const [{ user_version: version }] = await connection.getRows('PRAGMA user_version', []);
      // The added migrations keep the schema, so the current code can read the result.
      await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
      await connection.close();

      const storedStep = version - MIGRATIONS.length;
      assertStoredStep(storedStep, lastStep);
      await inspectLibrary(getPath(directory), async ({ comparisons }) => {
        const comparison = await comparisons.get('comparison');
        equal(comparison.updatedAt, storedStep);
        equal(comparison.sourceText, buildText('source', 0) + '+'.repeat(storedStep));
        equal(comparison.revisedText, buildText('revised', 0) + '+'.repeat(storedStep));
      });
    },
  },
};
