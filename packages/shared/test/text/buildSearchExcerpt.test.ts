import { expect, it } from 'vitest';

import { buildSearchExcerpt } from '../../src/text/buildSearchExcerpt';

it('returns null without a match', () => {
  expect(buildSearchExcerpt('source', 'text', 'rent')).toBeNull();
});

it.each(['\n', '\r', '\r\n'])('limits the context to the line between %j', (lineBreak) => {
  const text = ['first', '  The Rent is due', 'last'].join(lineBreak);
  expect(buildSearchExcerpt('revised', text, 'rent')).toEqual({
    side: 'revised',
    before: 'The ',
    match: 'Rent',
    after: ' is due',
  });
});

it('marks truncated context with an ellipsis', () => {
  const text = `${'x'.repeat(100)}Rent${'y'.repeat(100)}`;
  expect(buildSearchExcerpt('source', text, 'rent')).toMatchObject({
    before: `…${'x'.repeat(24)}`,
    after: `${'y'.repeat(80)}…`,
  });
});

it.each(['', ' '])('does not split a surrogate pair with separator %j', (separator) => {
  const emoji = '😀'.repeat(100);
  const excerpt = buildSearchExcerpt('source', [emoji, 'Rent', emoji].join(separator), 'rent');
  expect(`${excerpt.before}|${excerpt.after}`).toMatch(/^…😀+ ?\| ?😀+…$/u);
});

it('shows a line break inside the match as a space', () => {
  expect(buildSearchExcerpt('source', 'A\r\nB', 'a\r\nb').match).toBe('A B');
});

it('truncates a long match', () => {
  expect(buildSearchExcerpt('source', 'x'.repeat(600), 'x'.repeat(500))).toMatchObject({
    match: 'x'.repeat(120),
    after: '…',
  });
});
