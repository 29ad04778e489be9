import { describe, expect, it } from 'vitest';

import { scaleProgress } from '../../src/scheduling/scaleProgress';
import { runToCompletion } from '../../src/scheduling/slicedTask';

function* runSteps() {
  yield;
  yield 0.5;
  yield;
  yield 1;
  return 'result';
}

describe('scaleProgress', () => {
  it('maps each fraction into the given range', () => {
    expect([...scaleProgress(runSteps(), 0.25, 0.75)]).toEqual([0.25, 0.5, 0.5, 0.75]);
  });

  it('returns the result of the task', () => {
    expect(runToCompletion(scaleProgress(runSteps(), 0, 1))).toBe('result');
  });
});
