import { runTransaction } from './runTransaction';
import type { SqlConnection } from '../adapters/SqlConnection';
import { LineproofError, type ErrorCode } from '../errors/LineproofError';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Runs operations one at a time, in call order, so that none observes or joins the transaction of
 * another. An operation must not call `read` or `write`: it would wait for itself.
 */
export interface SerialDatabase {
  /** Rejects with the `loadFailed` error. */
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. Rejects with the `saveFailed` error. */
  write(operation: Operation<void>): Promise<void>;
}

export function createSerialDatabase(connection: SqlConnection): SerialDatabase {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(
    task: () => Promise<Result>,
    errorCode: ErrorCode,
    errorMessage: string,
  ): Promise<Result> {
    const result = queueTail.then(task).catch((error: unknown) => {
      throw new LineproofError(errorCode, errorMessage, error);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (operation) =>
      enqueueTask(() => operation(connection), 'loadFailed', 'Database read failed'),
    write: (operation) =>
      enqueueTask(
        () => runTransaction(connection, () => operation(connection)),
        'saveFailed',
        'Database write failed',
      ),
  };
}
