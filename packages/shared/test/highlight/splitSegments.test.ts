import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getClusterBoundaries, lineArbitrary, PROPERTY_PARAMETERS } from './support';
import { MAX_SEGMENT_BLOCK_LENGTH, splitSegments } from '../../src/highlight/splitSegments';

function createSegment(text, label = null) {
  return { text, isChanged: true, matchIndex: null, label };
}

function splitTexts(texts) {
  return splitSegments(texts.map((text) => createSegment(text))).map((block) =>
    block.map((segment) => segment.text).join(''),
  );
}

describe('splitSegments', () => {
  it('keeps a short line in one block', () => {
    const segments = [createSegment('a'), createSegment('\t', 'TAB')];
    expect(splitSegments(segments)).toEqual([segments]);
  });

  it('cuts after a space', () => {
    expect(splitTexts(['payable '.repeat(200)])).toEqual([
      'payable '.repeat(187),
      'payable '.repeat(13),
    ]);
  });

  it('keeps a label on the last part of its segment', () => {
    const blocks = splitSegments([createSegment('\t'.repeat(2_000), 'TAB×2000')]);
    expect(blocks.flat().map((segment) => segment.label)).toEqual([null, 'TAB×2000']);
  });

  it('keeps an oversized cluster whole', () => {
    const cluster = `e${'\u0301'.repeat(2_000)}`;
    expect(splitTexts([`${cluster}x`])).toEqual([cluster, 'x']);
  });

  it('divides the text into bounded blocks at cluster boundaries', () => {
    fc.assert(
      fc.property(fc.array(lineArbitrary, { maxLength: 4 }), (parts) => {
        const texts = parts.map((part) => `${part}x`.repeat(60));
        const boundaries = getClusterBoundaries(texts.join(''));
        let prefix = '';
        for (const blockText of splitTexts(texts)) {
          prefix += blockText;
          expect(blockText.length).toBeLessThanOrEqual(MAX_SEGMENT_BLOCK_LENGTH);
          expect(boundaries.has(prefix.length)).toBe(true);
        }
        expect(prefix).toBe(texts.join(''));
      }),
      { ...PROPERTY_PARAMETERS, numRuns: 50 },
    );
  });
});
