import type { SlicedTask } from '../scheduling/slicedTask';

/**
 * Returns a function whose tasks all advance one run of `createTask` and return its result. They can
 * be interleaved or abandoned: no work is repeated, and no partial result is visible.
 */
export function memoizeTask<Result>(
  createTask: () => SlicedTask<Result>,
): () => SlicedTask<Result> {
  let task: SlicedTask<Result> | undefined;
  let step: IteratorResult<number | void, Result> | undefined;
  return function* advanceTask() {
    task ??= createTask();
    while (!step?.done) {
      step = task.next();
      if (!step.done) yield;
    }
    return step.value;
  };
}
