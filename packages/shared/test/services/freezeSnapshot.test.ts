import { describe, expect, it } from 'vitest';

import { buildSnapshot, freezeSnapshot } from '../../src/services/freezeSnapshot';
import { buildComparisonRecord, SUMMARY } from '../database/records';
import { createInMemoryRepositories } from '../fakes/createInMemoryRepositories';
import { nodeCryptography as cryptography } from '../fakes/nodeCryptography';

const RUN = {
  comparisonId: 'comparison',
  title: 'Title of the run',
  input: { whitespaceMode: 'exact', caseMode: 'sensitive', sourceText: 'é', revisedText: 'b' },
  lines: [
    { text: 'é', revisedLineNo: null, sourceLineNo: 1, type: 'delete' },
    { text: 'b', revisedLineNo: 1, sourceLineNo: null, type: 'insert' },
  ],
  summary: SUMMARY,
};

describe('buildSnapshot', () => {
  it('writes compact diff JSON in the fixed key order', async () => {
    const { diffJson } = await buildSnapshot(cryptography, RUN, '', 5);
    expect(diffJson).toBe(
      '[{"type":"delete","sourceLineNo":1,"revisedLineNo":null,"text":"é"},' +
        '{"type":"insert","sourceLineNo":null,"revisedLineNo":1,"text":"b"}]',
    );
  });

  it('computes the hash that sha256sum prints for the content', async () => {
    // printf 'é\0b\0%s\0%s' '{"caseMode":"sensitive","whitespaceMode":"exact"}' "$DIFF" | sha256sum
    const { contentHash } = await buildSnapshot(cryptography, RUN, 'Note', 5);
    expect(contentHash).toBe('a502f7050155af3041e509762e93ae430124750449c8a4973206f35ae80d1667');
  });

  it('replaces the characters of a note that storage cannot preserve', async () => {
    const { note } = await buildSnapshot(cryptography, RUN, 'a\0b\ud800😀', 5);
    expect(note).toBe('a\ufffdb\ufffd😀');
  });
});

describe('freezeSnapshot', () => {
  it('stores the run and not the current draft', async () => {
    const { comparisons, snapshots } = createInMemoryRepositories();
    await comparisons.create(buildComparisonRecord({ sourceText: 'edited after the run' }));

    const { id } = await freezeSnapshot({ snapshots, cryptography }, RUN, 'Note');

    expect(await snapshots.get(id)).toMatchObject({
      ...RUN.input,
      comparisonId: 'comparison',
      title: RUN.title,
      note: 'Note',
      summaryJson: JSON.stringify(SUMMARY),
      algorithmVersion: 'myers-1',
    });
  });
});
