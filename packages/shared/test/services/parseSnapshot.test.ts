import { expect, it } from 'vitest';

import { parseSnapshot } from '../../src/services/parseSnapshot';
import { buildSnapshotRecord, SUMMARY } from '../database/records';

const LINE = { type: 'equal', sourceLineNo: 1, revisedLineNo: 2, text: 'a' };

it.each([[[]], [[LINE]]])('parses the summary and the diff %j', (lines) => {
  const snapshot = buildSnapshotRecord({ diffJson: JSON.stringify(lines) });
  expect(parseSnapshot(snapshot)).toEqual({ lines, summary: SUMMARY });
});

it.each([
  '',
  '[{',
  '{}',
  '[null]',
  ...[
    { type: 'move' },
    { type: 'insert' },
    { type: 'delete' },
    { text: 1 },
    { sourceLineNo: null },
    { sourceLineNo: 0 },
    { revisedLineNo: 1.5 },
    { revisedLineNo: '2' },
  ].map((changes) => JSON.stringify([{ ...LINE, ...changes }])),
])('returns only the summary for the diff %j', (diffJson) => {
  expect(parseSnapshot(buildSnapshotRecord({ diffJson }))).toEqual({
    lines: null,
    summary: SUMMARY,
  });
});

it.each([
  '',
  'null',
  '{}',
  ...[{ inserted: -1 }, { equal: 0.5 }, { deleted: '1' }, { similarityPct: 101 }].map((changes) =>
    JSON.stringify({ ...SUMMARY, ...changes }),
  ),
])('returns only the lines for the summary %j', (summaryJson) => {
  expect(parseSnapshot(buildSnapshotRecord({ summaryJson, diffJson: '[]' }))).toEqual({
    lines: [],
    summary: null,
  });
});
