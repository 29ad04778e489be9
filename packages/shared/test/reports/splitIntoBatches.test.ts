import { expect, it } from 'vitest';

import {
  MAX_BATCH_CHARACTER_COUNT,
  MAX_BATCH_ROW_COUNT,
  splitIntoBatches,
} from '../../src/reports/splitIntoBatches';

function getBatchLengths(rowCount, row) {
  return splitIntoBatches(Array(rowCount).fill(row)).map((batch) => batch.length);
}

it('returns one empty batch for no rows', () => {
  expect(splitIntoBatches([])).toEqual([[]]);
});

it('keeps the maximum row count in one batch', () => {
  expect(getBatchLengths(MAX_BATCH_ROW_COUNT, 'a')).toEqual([MAX_BATCH_ROW_COUNT]);
});

it('splits into similar sizes just above the maximum row count', () => {
  const halfCount = MAX_BATCH_ROW_COUNT / 2 + 1;
  expect(getBatchLengths(2 * halfCount, 'a')).toEqual([halfCount, halfCount]);
});

it('splits a few long rows by their character count', () => {
  expect(getBatchLengths(30, 'a'.repeat(MAX_BATCH_CHARACTER_COUNT / 10))).toEqual([10, 10, 10]);
});

it('keeps every row in order', () => {
  const rows = Array.from({ length: 9_001 }, (_, index) => String(index).repeat(index % 200));
  expect(splitIntoBatches(rows).flat()).toEqual(rows);
});
