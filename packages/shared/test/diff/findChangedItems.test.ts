import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateEditDistance, keyPairArbitrary, PROPERTY_PARAMETERS } from './support';
import { findChangedItems } from '../../src/diff/findChangedItems';
import { runToCompletion } from '../../src/scheduling/slicedTask';

function findChanges(sourceKeys, revisedKeys, maxEditDistance = Infinity) {
  return runToCompletion(findChangedItems(sourceKeys, revisedKeys, maxEditDistance));
}

function countChanges({ sourceChanged, revisedChanged }) {
  return [...sourceChanged, ...revisedChanged].filter((flag) => flag === 1).length;
}

function assertForKeyPairs(assertion) {
  fc.assert(
    fc.property(keyPairArbitrary, ([sourceKeys, revisedKeys]) => {
      assertion(sourceKeys, revisedKeys);
    }),
    PROPERTY_PARAMETERS,
  );
}

describe('findChangedItems', () => {
  it('marks as few items as a dynamic-programming LCS', () => {
    assertForKeyPairs((sourceKeys, revisedKeys) => {
      expect(countChanges(findChanges(sourceKeys, revisedKeys))).toBe(
        calculateEditDistance(sourceKeys, revisedKeys),
      );
    });
  });

  it('leaves the same subsequence unmarked on both sides', () => {
    assertForKeyPairs((sourceKeys, revisedKeys) => {
      const { sourceChanged, revisedChanged } = findChanges(sourceKeys, revisedKeys);
      expect(sourceKeys.filter((_, index) => sourceChanged[index] === 0)).toEqual(
        revisedKeys.filter((_, index) => revisedChanged[index] === 0),
      );
    });
  });

  it('completes when the edit distance equals maxEditDistance', () => {
    assertForKeyPairs((sourceKeys, revisedKeys) => {
      const editDistance = calculateEditDistance(sourceKeys, revisedKeys);
      expect(countChanges(findChanges(sourceKeys, revisedKeys, editDistance))).toBe(editDistance);
    });
  });

  it('returns null when the edit distance exceeds maxEditDistance', () => {
    assertForKeyPairs((sourceKeys, revisedKeys) => {
      const editDistance = calculateEditDistance(sourceKeys, revisedKeys);
      fc.pre(editDistance > 0);
      expect(findChanges(sourceKeys, revisedKeys, editDistance - 1)).toBeNull();
    });
  });

  it.each([2, 20, 400])('is minimal on long sequences of %i distinct keys', (distinctKeyCount) => {
    const keys = fc.array(fc.nat(distinctKeyCount - 1).map(String), {
      minLength: 1_500,
      maxLength: 2_500,
      size: 'max',
    });
    fc.assert(
      fc.property(fc.noBias(keys), fc.noBias(keys), (sourceKeys, revisedKeys) => {
        expect(countChanges(findChanges(sourceKeys, revisedKeys))).toBe(
          calculateEditDistance(sourceKeys, revisedKeys),
        );
      }),
      { ...PROPERTY_PARAMETERS, numRuns: 4, endOnFailure: true },
    );
  });
});
