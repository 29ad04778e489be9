import { useEffect, useState } from 'react';

import { runInSlices, type SlicedTask } from '@lineproof/shared/scheduling/slicedTask';

import { useDependencies } from '../providers/DependenciesProvider';

interface CompletedTask<Result> {
  createTask: unknown;
  result: Result;
}

/**
 * Runs a task between frames whenever the identity of `createTask` changes, and cancels the
 * previous one. `result` is that of the last completed task; `isCurrent` tells if it is up to date.
 */
export function useSlicedTask<Result>(createTask: (() => SlicedTask<Result>) | null): {
  result: Result | null;
  isCurrent: boolean;
} {
  const { uiScheduler } = useDependencies();
  const [completedTask, setCompletedTask] = useState<CompletedTask<Result> | null>(null);

  useEffect(() => {
    if (!createTask) return;
    let isCancelled = false;
    const scheduler = { ...uiScheduler, isCancelled: () => isCancelled, reportProgress() {} };
    void runInSlices(createTask(), scheduler).then((outcome) => {
      if (outcome.status === 'completed' && !isCancelled) {
        setCompletedTask({ createTask, result: outcome.result });
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [createTask, uiScheduler]);

  return {
    result: completedTask?.result ?? null,
    isCurrent: completedTask?.createTask === createTask,
  };
}
