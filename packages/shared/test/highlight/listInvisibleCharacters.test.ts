import { describe, expect, it } from 'vitest';

import { listInvisibleCharacters } from '../../src/highlight/listInvisibleCharacters';

describe('listInvisibleCharacters', () => {
  it('counts each character in order of first occurrence', () => {
    expect(listInvisibleCharacters('a\u00a0b\tc\u00a0d')).toEqual([
      { label: 'NBSP', nameKey: 'noBreakSpace', codePoint: 0xa0, count: 2 },
      { label: 'TAB', nameKey: 'tab', codePoint: 0x09, count: 1 },
    ]);
  });

  it('counts edge spaces and repeated spaces only', () => {
    expect(listInvisibleCharacters(' a b  c')).toMatchObject([{ label: 'SP', count: 3 }]);
  });

  it('finds nothing in words and emoji', () => {
    expect(listInvisibleCharacters('ask the 👩‍💻 first')).toEqual([]);
  });
});
