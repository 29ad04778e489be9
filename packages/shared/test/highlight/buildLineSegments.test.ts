import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getClusterBoundaries, lineArbitrary, PROPERTY_PARAMETERS } from './support';
import { buildLineSegments } from '../../src/highlight/buildLineSegments';

function listLabels(text, options = {}) {
  const spans = [{ start: 0, end: text.length }];
  return buildLineSegments(text, { spans, matchSpans: [], showsLabels: true, ...options })
    .map((segment) => segment.label)
    .filter((label) => label !== null);
}

function createSpans(offsets: number[]) {
  const sortedOffsets = [...new Set(offsets)].sort((a, b) => a - b);
  return sortedOffsets.flatMap((end, index) =>
    index % 2 === 1 ? [{ start: sortedOffsets[index - 1], end }] : [],
  );
}

describe('buildLineSegments', () => {
  it('cuts at changed spans and at find matches', () => {
    const spans = [{ start: 4, end: 8 }];
    const matchSpans = [{ start: 6, end: 11 }];
    expect(buildLineSegments('the rent is', { spans, matchSpans, showsLabels: true })).toEqual([
      { text: 'the ', isChanged: false, matchIndex: null, label: null },
      { text: 're', isChanged: true, matchIndex: null, label: null },
      { text: 'nt', isChanged: true, matchIndex: 0, label: null },
      { text: ' is', isChanged: false, matchIndex: 0, label: null },
    ]);
  });

  it.each([
    ['a\tb', ['TAB']],
    ['a\u00a0b', ['NBSP']],
    ['a\u200bb\u00adc', ['ZWSP', 'SHY']],
    ['a\u202eb\u2028', ['RLO', 'LSEP']],
    ['a\u0007', ['U+0007']],
    [' a b   ', ['SP', 'SP×3']],
    ['می\u200cخواهم', ['ZWNJ']],
    ['a\u200db', ['ZWJ']],
    ['a\u200d\ufe0f', ['ZWJ VS']],
  ])('labels %j with %j', (text, expectedLabels) => {
    expect(listLabels(text)).toEqual(expectedLabels);
  });

  it.each(['👩‍💻', '❤️', '1️⃣', '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}'])(
    'does not label the parts of %s',
    (emoji) => {
      expect(listLabels(emoji)).toEqual([]);
    },
  );

  it('labels inner spaces that are the whole change', () => {
    expect(listLabels('a  b', { spans: [{ start: 1, end: 3 }] })).toEqual(['SP×2']);
  });

  it('does not label spaces between changed words', () => {
    expect(listLabels('One.  Two')).toEqual([]);
  });

  it('does not label a character outside the changed spans', () => {
    expect(listLabels('a\tb', { spans: [{ start: 0, end: 1 }] })).toEqual([]);
  });

  it('omits labels when showsLabels is false', () => {
    expect(listLabels('a\tb', { showsLabels: false })).toEqual([]);
  });

  it('bounds the segment count of a line with thousands of changes', () => {
    const spans = Array.from({ length: 5_000 }, (_, i) => ({ start: 2 * i + 1, end: 2 * i + 2 }));
    const options = { spans, matchSpans: [], showsLabels: true };
    expect(buildLineSegments('a\t'.repeat(5_000), options).length).toBeLessThan(1_000);
  });

  it('divides the text at cluster boundaries without changing it', () => {
    const offsetsArbitrary = fc.array(fc.nat(100), { maxLength: 8 });
    fc.assert(
      fc.property(lineArbitrary, offsetsArbitrary, offsetsArbitrary, (text, picks, offsets) => {
        const boundaries = [...getClusterBoundaries(text)];
        const spans = createSpans(picks.map((pick) => boundaries[pick % boundaries.length]));
        const matchSpans = createSpans(offsets.map((offset) => offset % (text.length + 1)));
        let prefix = '';
        for (const segment of buildLineSegments(text, { spans, matchSpans, showsLabels: true })) {
          prefix += segment.text;
          expect(boundaries).toContain(prefix.length);
        }
        expect(prefix).toBe(text);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});
