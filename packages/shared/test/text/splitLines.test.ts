import { describe, expect, it } from 'vitest';

import { countLines, splitLines } from '../../src/text/splitLines';

const EXAMPLES = [
  { text: '', lines: [] },
  { text: 'a', lines: ['a'] },
  { text: 'a\n', lines: ['a'] },
  { text: 'a\r', lines: ['a'] },
  { text: 'a\r\n', lines: ['a'] },
  { text: '\n', lines: [''] },
  { text: 'a\n\n', lines: ['a', ''] },
  { text: 'a\r\nb\rc\nd', lines: ['a', 'b', 'c', 'd'] },
  { text: 'a\n\rb', lines: ['a', '', 'b'] },
  { text: 'a\r\r\nb', lines: ['a', '', 'b'] },
  { text: 'a\u2028b\u0085c\fd', lines: ['a\u2028b\u0085c\fd'] },
];

describe.each(EXAMPLES)('the text $text', ({ text, lines }) => {
  it('is split into its lines', () => {
    expect(splitLines(text)).toEqual(lines);
  });

  it('has their count', () => {
    expect(countLines(text)).toBe(lines.length);
  });
});
