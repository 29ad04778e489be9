import { describe, expect, it, vi } from 'vitest';

import { runInSlices, runToCompletion } from '../../src/scheduling/slicedTask';

/** Each step of the task takes `stepDurationMs` and yields the next of `fractions`. */
function createFixture(fractions, stepDurationMs) {
  let timeMs = 0;
  function* runSteps() {
    for (const fraction of fractions) {
      timeMs += stepDurationMs;
      yield fraction;
    }
    return 'result';
  }
  const scheduler = {
    getTimeMs: () => timeMs,
    yieldToUi: vi.fn(async () => {}),
    isCancelled: () => false,
    reportProgress: vi.fn(),
  };
  return { task: runSteps(), scheduler };
}

describe('runInSlices', () => {
  it('resolves with the result of the task', async () => {
    const { task, scheduler } = createFixture([0.5], 1);
    expect(await runInSlices(task, scheduler)).toEqual({ status: 'completed', result: 'result' });
  });

  it('yields to the UI once per slice', async () => {
    const { task, scheduler } = createFixture(Array(25).fill(undefined), 1);
    await runInSlices(task, scheduler);
    expect(scheduler.yieldToUi).toHaveBeenCalledTimes(2);
  });

  it('reports the last yielded fraction', async () => {
    const { task, scheduler } = createFixture([undefined, 0.25, undefined], 10);
    await runInSlices(task, scheduler);
    expect(scheduler.reportProgress.mock.calls).toEqual([[0], [0.25], [0.25]]);
  });

  it('does not resume the task after cancellation', async () => {
    const { task, scheduler } = createFixture([0.1, 0.2, 0.3], 10);
    scheduler.isCancelled = () => scheduler.yieldToUi.mock.calls.length > 0;
    expect(await runInSlices(task, scheduler)).toEqual({ status: 'cancelled' });
    expect(task.next().value).toBe(0.2);
  });

  it('stops after the timeout', async () => {
    const { task, scheduler } = createFixture([0.1, 0.2, 0.3], 10);
    expect(await runInSlices(task, scheduler, 29)).toEqual({ status: 'timedOut' });
  });
});

describe('runToCompletion', () => {
  it('returns the result of the task', () => {
    expect(runToCompletion(createFixture([0.1, 0.2], 1).task)).toBe('result');
  });
});
