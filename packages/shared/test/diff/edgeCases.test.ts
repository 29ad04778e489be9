import { expect, it } from 'vitest';

import { compare } from './support';

const EDGE_CASES = [
  {
    name: 'no-break space is not a space',
    texts: ['pay 30 days', 'pay 30\u00a0days'],
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'trimming keeps a no-break space',
    texts: ['fee\u00a0', 'fee'],
    options: { whitespaceMode: 'trimBoth' },
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'zero-width space is a difference',
    texts: ['net total', 'net\u200b total'],
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'composed and decomposed accents differ',
    texts: ['café', 'cafe\u0301'],
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'straight and curly apostrophes differ',
    texts: ["it's due", 'it’s due'],
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'lowercasing covers non-ASCII letters',
    texts: ['AÑO\nДОГОВОР', 'año\nдоговор'],
    options: { caseMode: 'insensitive' },
    expected: { inserted: 0, deleted: 0, equal: 2 },
  },
  {
    name: 'lowercasing ignores the Turkish locale',
    texts: ['KIRIK', 'kırık'],
    options: { caseMode: 'insensitive' },
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'lowercasing is not case folding',
    texts: ['MASSE', 'maße'],
    options: { caseMode: 'insensitive' },
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'mixed line endings are equal',
    texts: ['a\r\nb\rc\n', 'a\nb\nc\n'],
    expected: { inserted: 0, deleted: 0, equal: 3 },
  },
  {
    name: 'appending a line keeps the last line equal',
    texts: ['one\ntwo', 'one\ntwo\nthree'],
    expected: { inserted: 1, deleted: 0, equal: 2 },
  },
  {
    name: 'a final newline adds no line',
    texts: ['one', 'one\n'],
    expected: { inserted: 0, deleted: 0, equal: 1 },
  },
  {
    name: 'a second final newline adds a line',
    texts: ['one\n', 'one\n\n'],
    expected: { inserted: 1, deleted: 0, equal: 1 },
  },
  {
    name: 'a lone newline is one empty line',
    texts: ['', '\n'],
    expected: { inserted: 1, deleted: 0, equal: 0 },
  },
  {
    name: 'two empty texts',
    texts: ['', ''],
    expected: { inserted: 0, deleted: 0, equal: 0 },
  },
  {
    name: 'U+2028 does not split a line',
    texts: ['a\u2028b\nc', 'a\nb\nc'],
    expected: { inserted: 2, deleted: 1, equal: 1 },
  },
  {
    name: 'Object.prototype member names are ordinary lines',
    texts: ['__proto__\nconstructor', '__proto__\ntoString\nconstructor'],
    expected: { inserted: 1, deleted: 0, equal: 2 },
  },
  {
    name: 'a paragraph is inserted between similar ones',
    texts: ['Clause\nA\n\nClause\nC', 'Clause\nA\n\nClause\nB\n\nClause\nC'],
    expected: { inserted: 3, deleted: 0, equal: 5 },
  },
  {
    name: 'a changed number changes its line',
    texts: ['built in the 1960s by hand', 'built in the 1990s by hand'],
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'emoji that share a high surrogate differ',
    texts: ['all is ok 😊', 'all is ok 😢'],
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'one CJK character changes its line',
    texts: ['支払は三十日以内', '支払は六十日以内'],
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'a number in right-to-left text changes its line',
    texts: ['מחיר 100 USD', 'מחיר 200 USD'],
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
  {
    name: 'an edited line follows an inserted line',
    texts: ['The rent is 5 a week', 'Preamble\nThe rent is 6 a week'],
    expected: { inserted: 2, deleted: 1, equal: 0 },
  },
  {
    name: 'ignoring case keeps other differences',
    texts: ['The Rent is 5', 'the rent is 6'],
    options: { caseMode: 'insensitive' },
    expected: { inserted: 1, deleted: 1, equal: 0 },
  },
];

it.each(EDGE_CASES)('$name', async ({ texts: [sourceText, revisedText], options, expected }) => {
  const { summary } = await compare(sourceText, revisedText, options);
  expect(summary).toMatchObject(expected);
});
