import { describe, expect, it } from 'vitest';

import { isComparisonSlow } from '../../src/diff/isComparisonSlow';

describe('isComparisonSlow', () => {
  it('is false at an estimate of 100,000,000', () => {
    expect(isComparisonSlow(15_000, 5_000)).toBe(false);
  });

  it('is true above that estimate', () => {
    expect(isComparisonSlow(15_000, 5_001)).toBe(true);
  });
});
