import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { TaskScheduler } from '@lineproof/shared/scheduling/slicedTask';

import { useDependencies } from '../providers/DependenciesProvider';

/**
 * Progress is sampled, because each render takes time from the task. A task that ends within the
 * first interval shows no progress sheet, which would only flash.
 */
const PROGRESS_INTERVAL_MS = 250;

export interface CancellableTask {
  isRunning: boolean;
  /** The completed fraction, or null while no progress is to be shown. */
  progress: number | null;
  run<Result>(task: (scheduler: TaskScheduler) => Promise<Result>): Promise<Result>;
  cancel(): void;
}

/** Runs one long task at a time. Leaving the screen cancels it. */
export function useCancellableTask(): CancellableTask {
  const { uiScheduler } = useDependencies();
  const isCancelledRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);

  const cancel = useCallback(() => {
    isCancelledRef.current = true;
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function run<Result>(task: (scheduler: TaskScheduler) => Promise<Result>): Promise<Result> {
    let fraction = 0;
    // At 1, an export is waiting for its share sheet to close.
    const timer = setInterval(
      () => setProgress(fraction < 1 ? fraction : null),
      PROGRESS_INTERVAL_MS,
    );
    isCancelledRef.current = false;
    setIsRunning(true);
    try {
      return await task({
        ...uiScheduler,
        isCancelled: () => isCancelledRef.current,
        reportProgress(reportedFraction) {
          fraction = reportedFraction;
        },
      });
    } finally {
      clearInterval(timer);
      setProgress(null);
      setIsRunning(false);
    }
  }

  return { isRunning, progress, run, cancel };
}
