import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildReportFileName } from '../../src/reports/buildReportFileName';

const frozenAt = new Date(2027, 0, 5, 4, 7, 59).getTime();

function buildName(title) {
  return buildReportFileName({ title, frozenAt }, '.txt');
}

it.each([
  ['Contract v2', 'Contract-v2'],
  ['my_draft - final', 'my_draft-final'],
  ['../../etc/hosts', 'etc-hosts'],
  ['-rf 50% "a" <b> c:\\d?', 'rf-50-a-b-c-d'],
  ['first\r\nsecond', 'first-second'],
  ['invoice\u202efdp.exe', 'invoicefdp-exe'],
  ['契約書 Договор عقد ٢', '契約書-Договор-عقد-٢'],
  ['अनुबंध cafe\u0301', 'अनुबंध-cafe\u0301'],
  ['Love ❤️ letter', 'Love-letter'],
])('converts the title %j to the stem %j', (title, stem) => {
  expect(buildName(title)).toBe(`${stem}-20270105-0407.txt`);
});

it.each(['', '...', '❤️😀', '\u3164', '\u0301'])('uses the default stem for %j', (title) => {
  expect(buildName(title)).toBe('comparison-20270105-0407.txt');
});

it('shortens the stem to whole characters within 255 bytes', () => {
  expect(buildName('𠮷'.repeat(120))).toBe(`${'𠮷'.repeat(59)}-20270105-0407.txt`);
});

it('returns a safe name of at most 255 bytes for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (title) => {
      const name = buildName(title);
      expect(name).toMatch(/^[\p{L}\p{Nd}_][\p{L}\p{M}\p{Nd}_-]*-20270105-0407\.txt$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
