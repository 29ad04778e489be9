import { runInSlices, type SlicedTask, type TaskScheduler } from '../scheduling/slicedTask';

export class StepCancelledError extends Error {}

/**
 * Runs the consecutive steps of one job. Each step advances the job's progress to `endFraction`,
 * and rejects with `StepCancelledError` once the scheduler is cancelled.
 */
export interface StepRunner {
  runTask<Result>(task: SlicedTask<Result>, endFraction: number): Promise<Result>;
  /**
   * Runs an operation that cannot be interrupted. Cancellation and `STEP_TIMEOUT_MS` of foreground
   * time end the wait, and the operation's eventual outcome is discarded.
   */
  runOperation<Result>(operation: () => Promise<Result>, endFraction: number): Promise<Result>;
}

export const STEP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export function createStepRunner(scheduler: TaskScheduler): StepRunner {
  let completedFraction = 0;

  function throwIfCancelled(): void {
    if (scheduler.isCancelled()) throw new StepCancelledError();
  }

  function completeStep(endFraction: number): void {
    throwIfCancelled();
    completedFraction = endFraction;
    scheduler.reportProgress(endFraction);
  }

  return {
    async runTask(task, endFraction) {
      let stepFraction = 0;
      const outcome = await runInSlices(task, {
        getTimeMs: () => scheduler.getTimeMs(),
        yieldToUi: () => scheduler.yieldToUi(),
        isCancelled: () => scheduler.isCancelled(),
        reportProgress(fraction) {
          // A nested task can yield fractions of its own, which restart from 0.
          stepFraction = Math.max(stepFraction, fraction);
          scheduler.reportProgress(
            completedFraction + stepFraction * (endFraction - completedFraction),
          );
        },
      });
      if (outcome.status !== 'completed') throw new StepCancelledError();
      completeStep(endFraction);
      return outcome.result;
    },

    async runOperation(operation, endFraction) {
      await scheduler.yieldToUi();
      throwIfCancelled();
      const result = await waitForResult(operation(), scheduler);
      completeStep(endFraction);
      return result;
    },
  };
}

function waitForResult<Result>(
  promise: Promise<Result>,
  scheduler: TaskScheduler,
): Promise<Result> {
  const startTimeMs = scheduler.getTimeMs();
  let pollTimer: ReturnType<typeof setInterval>;
  return new Promise<Result>((resolve, reject) => {
    promise.then(resolve, reject);
    pollTimer = setInterval(() => {
      if (scheduler.isCancelled()) {
        reject(new StepCancelledError());
      } else if (scheduler.getTimeMs() - startTimeMs > STEP_TIMEOUT_MS) {
        reject(new Error(`operation exceeded the timeout of ${STEP_TIMEOUT_MS} ms`));
      }
    }, POLL_INTERVAL_MS);
  }).finally(() => clearInterval(pollTimer));
}
