import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { TaskScheduler } from '@lineproof/shared/scheduling/slicedTask';

import { useDependencies } from '../providers/DependenciesProvider';

/** A shorter task shows no progress sheet, which would only flash. */
const PROGRESS_DELAY_MS = 250;
/** Each report renders the screen, which takes time from the task. */
const MIN_PROGRESS_STEP = 0.02;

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
  const [fraction, setFraction] = useState<number | null>(null);
  const [isProgressDue, setIsProgressDue] = useState(false);

  const cancel = useCallback(() => {
    isCancelledRef.current = true;
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function run<Result>(task: (scheduler: TaskScheduler) => Promise<Result>): Promise<Result> {
    isCancelledRef.current = false;
    let reportedFraction = 0;
    setFraction(0);
    const timer = setTimeout(() => setIsProgressDue(true), PROGRESS_DELAY_MS);
    try {
      return await task({
        ...uiScheduler,
        isCancelled: () => isCancelledRef.current,
        reportProgress(nextFraction) {
          if (nextFraction < 1 && nextFraction - reportedFraction < MIN_PROGRESS_STEP) return;
          reportedFraction = nextFraction;
          setFraction(nextFraction);
        },
      });
    } finally {
      clearTimeout(timer);
      setIsProgressDue(false);
      setFraction(null);
    }
  }

  const showsProgress = isProgressDue && fraction !== null && fraction < 1;
  return { isRunning: fraction !== null, progress: showsProgress ? fraction : null, run, cancel };
}
