export const MAX_BATCH_ROW_COUNT = 4_000;
export const MAX_BATCH_CHARACTER_COUNT = 1_000_000;

/** A short row counts as this many characters, so that one total bounds rows and characters. */
const MIN_ROW_WEIGHT = MAX_BATCH_CHARACTER_COUNT / MAX_BATCH_ROW_COUNT;

/**
 * Splits `rows` into the fewest batches, at least one, that exceed the limits by no more than
 * their last row. The batches have similar sizes, so the last is never a few rows on their own.
 */
export function splitIntoBatches(rows: string[]): string[][] {
  const totalWeight = rows.reduce((sum, row) => sum + getRowWeight(row), 0);
  const batchWeight = totalWeight / Math.ceil(totalWeight / MAX_BATCH_CHARACTER_COUNT);
  const batches: string[][] = [[]];
  let precedingWeight = 0;
  for (const row of rows) {
    if (precedingWeight >= batches.length * batchWeight) batches.push([]);
    batches[batches.length - 1].push(row);
    precedingWeight += getRowWeight(row);
  }
  return batches;
}

function getRowWeight(row: string): number {
  return Math.max(row.length, MIN_ROW_WEIGHT);
}
