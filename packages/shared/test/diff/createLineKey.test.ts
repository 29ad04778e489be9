import { describe, expect, it } from 'vitest';

import { createLineKey } from '../../src/diff/createLineKey';

describe('createLineKey', () => {
  it.each([
    ['exact', ' \tA  b\t '],
    ['trimLeading', 'A  b\t '],
    ['trimTrailing', ' \tA  b'],
    ['trimBoth', 'A  b'],
  ])('applies the whitespace mode %s', (whitespaceMode, expected) => {
    expect(createLineKey(' \tA  b\t ', { caseMode: 'sensitive', whitespaceMode })).toBe(expected);
  });

  it.each(['trimLeading', 'trimTrailing', 'trimBoth'])('empties a blank line with %s', (mode) => {
    expect(createLineKey(' \t ', { caseMode: 'sensitive', whitespaceMode: mode })).toBe('');
  });

  it('trims no other whitespace', () => {
    const line = '\f\u00a0a\u3000\v';
    expect(createLineKey(line, { caseMode: 'sensitive', whitespaceMode: 'trimBoth' })).toBe(line);
  });

  it('lowercases when the case mode is insensitive', () => {
    expect(createLineKey('AÑO', { caseMode: 'insensitive', whitespaceMode: 'exact' })).toBe('año');
  });
});
