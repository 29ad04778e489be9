import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { getIds, runComparison } from './records';
import { createDatabasePath, openSqliteRepositories } from './support';
import { createComparison } from '../../src/services/createComparison';
import { freezeSnapshot } from '../../src/services/freezeSnapshot';
import { parseSnapshot } from '../../src/services/parseSnapshot';
import { verifySnapshot } from '../../src/services/verifySnapshot';
import { sanitizeInputText } from '../../src/text/sanitizeInputText';
import { CASE_MODES, WHITESPACE_MODES } from '../../src/types/diff';
import { nodeCryptography as cryptography } from '../fakes/nodeCryptography';

// The model is two plain arrays of records. `library` is a SQLite file.

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom('a', 'A', ' ', '\t', '\n', '\r', '\r\n', '\ufeff', "'", '%', '\u202e', '😀'),
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constant('a long line '.repeat(400)),
    ),
  )
  .map((parts) => sanitizeInputText(parts.join('')));

const FIELD_ARBITRARIES = {
  title: textArbitrary,
  sourceText: textArbitrary,
  revisedText: textArbitrary,
  caseMode: fc.constantFrom(...CASE_MODES),
  whitespaceMode: fc.constantFrom(...WHITESPACE_MODES),
};

/** Runs `apply` on the record of `model[listName]` that the generated index selects. */
function buildRecordCommand(name, listName, argumentArbitrary, apply) {
  return fc.tuple(fc.nat(), argumentArbitrary).map(([index, argument]) => ({
    check: (model) => model[listName].length > 0,
    run: (model, library) =>
      apply(model, library, model[listName][index % model[listName].length], argument),
    toString: () => `${name}(${index}, ${fc.stringify(argument)})`,
  }));
}

const createCommand = fc.record(FIELD_ARBITRARIES).map((fields) => ({
  check: () => true,
  run: async (model, { comparisons }) => {
    const comparison = await createComparison({ comparisons, cryptography }, fields);
    model.comparisons.push({ ...comparison, ...fields });
  },
  toString: () => `create(${fc.stringify(fields)})`,
}));

const editCommand = buildRecordCommand(
  'edit',
  'comparisons',
  fc.record(FIELD_ARBITRARIES, { requiredKeys: [] }),
  async (_model, library, comparison, changes) => {
    Object.assign(comparison, changes, { updatedAt: comparison.updatedAt + 1 });
    await library.comparisons.update(comparison.id, changes, comparison.updatedAt);
  },
);

const compareCommand = buildRecordCommand(
  'compare',
  'comparisons',
  fc.constant(null),
  async (_model, library, comparison) => {
    const { summary } = await runComparison(comparison);
    comparison.lastSummaryJson = JSON.stringify(summary);
    await library.comparisons.saveSummary(comparison.id, summary, comparison.updatedAt);
  },
);

const freezeCommand = buildRecordCommand(
  'freeze',
  'comparisons',
  textArbitrary,
  async (model, { snapshots }, comparison, note) => {
    const run = await runComparison(comparison);
    const snapshot = await freezeSnapshot({ snapshots, cryptography }, run, note);
    model.snapshots.push({ ...snapshot, ...run.input, note });
  },
);

const deleteComparisonCommand = buildRecordCommand(
  'deleteComparison',
  'comparisons',
  fc.constant(null),
  async (model, library, comparison) => {
    model.comparisons.splice(model.comparisons.indexOf(comparison), 1);
    for (const snapshot of model.snapshots) {
      if (snapshot.comparisonId === comparison.id) snapshot.comparisonId = null;
    }
    await library.comparisons.delete(comparison.id);
  },
);

const deleteSnapshotCommand = buildRecordCommand(
  'deleteSnapshot',
  'snapshots',
  fc.constant(null),
  async (model, library, snapshot) => {
    model.snapshots.splice(model.snapshots.indexOf(snapshot), 1);
    await library.snapshots.delete(snapshot.id);
  },
);

const reopenCommand = fc.constant({
  check: () => true,
  run: async (_model, library) => {
    await library.connection.close();
    Object.assign(library, await openSqliteRepositories(library.path));
  },
  toString: () => 'reopen()',
});

async function expectLibraryToMatch(model, library) {
  for (const listName of ['comparisons', 'snapshots']) {
    const items = await library[listName].list({ offset: 0, limit: 1000 });
    expect(getIds(items).sort()).toEqual(getIds(model[listName]).sort());
    for (const record of model[listName]) {
      expect(await library[listName].get(record.id)).toEqual(record);
    }
  }
  for (const snapshot of model.snapshots) {
    expect(await verifySnapshot(cryptography, snapshot, parseSnapshot(snapshot))).toBe('verified');
  }
}

it('matches the model after each step of a random operation sequence', async () => {
  const commandArbitrary = fc.oneof(
    { arbitrary: createCommand, weight: 2 },
    { arbitrary: editCommand, weight: 3 },
    { arbitrary: freezeCommand, weight: 2 },
    compareCommand,
    deleteComparisonCommand,
    deleteSnapshotCommand,
    reopenCommand,
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 40, size: 'max' }),
      async (commands) => {
        const path = createDatabasePath();
        const library = { path, ...(await openSqliteRepositories(path)) };
        const model = { comparisons: [], snapshots: [] };
        for (const command of commands) {
          if (!command.check(model)) continue;
          await command.run(model, library);
          await expectLibraryToMatch(model, library);
        }
      },
    ),
    { seed: 6, numRuns: 40 },
  );
});
