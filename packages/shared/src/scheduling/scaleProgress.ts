import type { SlicedTask } from './slicedTask';

/** Runs `task` as the part of a larger task from `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(
  task: SlicedTask<Result>,
  startFraction: number,
  endFraction: number,
): SlicedTask<Result> {
  let fraction = 0;
  let step = task.next();
  for (; !step.done; step = task.next()) {
    if (typeof step.value === 'number') fraction = step.value;
    yield startFraction + fraction * (endFraction - startFraction);
  }
  return step.value;
}
