import * as fc from 'fast-check';

export const PROPERTY_PARAMETERS = { seed: 1986, numRuns: 1000 };

/** Few distinct keys give many equally short scripts; many give keys that occur on one side. */
export const keyPairArbitrary = fc
  .record({
    distinctKeyCount: fc.constantFrom(2, 3, 8, 60),
    maxLength: fc.constantFrom(5, 20, 120),
  })
  .chain(({ distinctKeyCount, maxLength }) => {
    const key = fc.nat(distinctKeyCount - 1).map((value) => (value === 0 ? '' : `k${value}`));
    const keys = fc.array(key, { maxLength, size: 'max' });
    return fc.tuple(keys, keys);
  });

/** The number of insertions and deletions, from the dynamic-programming LCS. */
export function calculateEditDistance(sourceKeys, revisedKeys) {
  let previousRow = new Array(revisedKeys.length + 1).fill(0);
  for (const sourceKey of sourceKeys) {
    const row = [0];
    revisedKeys.forEach((revisedKey, index) => {
      const skipLength = Math.max(row[index], previousRow[index + 1]);
      row.push(sourceKey === revisedKey ? previousRow[index] + 1 : skipLength);
    });
    previousRow = row;
  }
  return sourceKeys.length + revisedKeys.length - 2 * previousRow[revisedKeys.length];
}
