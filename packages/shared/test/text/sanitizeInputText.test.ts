import { describe, expect, test } from 'vitest';

import { limitInputText, sanitizeInputText } from '../../src/text/sanitizeInputText';

describe('sanitizeInputText', () => {
  test.each([
    ['NUL', 'a\0b'],
    ['a lone high surrogate', 'a\ud83db'],
    ['a lone low surrogate', 'a\ude0ab'],
  ])('replaces %s with U+FFFD', (_name, text) => {
    expect(sanitizeInputText(text)).toBe('a\ufffdb');
  });

  test('keeps a surrogate pair', () => {
    expect(sanitizeInputText('a😊b')).toBe('a😊b');
  });
});

describe('limitInputText', () => {
  test('counts code points', () => {
    expect(limitInputText('', '😊😊😊😊', 3)).toBe('😊😊😊');
  });

  test('truncates the inserted text and keeps the end of the field', () => {
    expect(limitInputText('ab', 'a123b', 3)).toBe('a1b');
  });

  test('replaces one emoji with another in a full field', () => {
    expect(limitInputText('a😊', 'a😢', 2)).toBe('a😢');
  });
});
