import { expect, test } from 'vitest';

import { createTranslator } from '../../src/i18n/createTranslator';
import { describeLimitViolation, findLimitViolation } from '../../src/text/limitViolations';
import { measureText } from '../../src/text/measureText';

const { t } = createTranslator('en');
const TWO_MEGABYTES = `${'x'.repeat(1023)}\n`.repeat(2048);

test.each([
  ['2,097,152 bytes', TWO_MEGABYTES],
  ['50,000 lines', 'a\n'.repeat(50_000)],
  ['a line of 10,000 characters', 'x'.repeat(10_000)],
])('allows %s', (_name, text) => {
  expect(findLimitViolation('source', measureText(text))).toBeNull();
});

test.each([
  ['Source exceeds 2 MB', 'source', `${TWO_MEGABYTES}x`],
  ['Revised exceeds 50,000 lines', 'revised', 'a\n'.repeat(50_001)],
  ['Source line 812 exceeds 10,000 characters', 'source', '\n'.repeat(811) + 'x'.repeat(10_001)],
])('reports "%s" one above the limit', (expectedMessage, side, text) => {
  const violation = findLimitViolation(side, measureText(text));
  expect(describeLimitViolation(violation, t)).toBe(expectedMessage);
});
