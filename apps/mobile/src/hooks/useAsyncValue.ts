import { useCallback, useEffect, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'loaded'; value: Value };

const LOADING = { status: 'loading' } as const;

/** Calls `load` whenever its identity changes, and ignores the results of earlier calls. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [settled, setSettled] = useState<{ load: unknown; result: AsyncValue<Value> } | null>(null);

  const retry = useCallback(() => {
    setSettled(null);
    setAttemptCount((count) => count + 1);
  }, []);

  useEffect(() => {
    let isCurrent = true;
    function settle(result: AsyncValue<Value>): void {
      if (isCurrent) setSettled({ load, result });
    }
    load().then(
      (value) => settle({ status: 'loaded', value }),
      (error: unknown) => settle({ status: 'failed', error, retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount, retry]);

  return settled?.load === load ? settled.result : LOADING;
}
