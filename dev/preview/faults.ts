import { type ErrorCode, LineproofError } from '@lineproof/shared/errors/LineproofError';

export type FaultName = 'open' | 'read' | 'write' | 'fileRead' | 'print' | 'share' | 'yieldToUi';

/**
 * `fail` rejects the operation. `pending` suspends it until the fault is changed or removed.
 * `tooNew` makes `open` reject as it does for the database of a newer version.
 */
export type FaultMode = 'fail' | 'pending' | 'tooNew';

/** The other operations reject with a plain error, as their native modules do. */
const FAILURE_CODES: Partial<Record<FaultName, ErrorCode>> = {
  open: 'databaseUnreadable',
  write: 'saveFailed',
};

const suspendedOperations: (() => void)[] = [];

/** A fault is kept in `sessionStorage`, so it survives a reload. A null `mode` removes it. */
export function setFault(name: FaultName, mode: FaultMode | null): void {
  if (mode === null) sessionStorage.removeItem(getStorageKey(name));
  else sessionStorage.setItem(getStorageKey(name), mode);
  suspendedOperations.splice(0).forEach((resumeOperation) => resumeOperation());
}

/** Resolves when the operation `name` may proceed, and rejects when it must fail. */
export async function applyFault(name: FaultName): Promise<void> {
  while (getFaultMode(name) === 'pending') {
    await new Promise<void>((resolve) => suspendedOperations.push(resolve));
  }
  const mode = getFaultMode(name);
  if (mode === null) return;
  const code = mode === 'tooNew' ? 'databaseTooNew' : FAILURE_CODES[name];
  const message = `Injected fault: name is ${name}, mode is ${mode}.`;
  throw code ? new LineproofError(code, message) : new Error(message);
}

function getFaultMode(name: FaultName): FaultMode | null {
  return sessionStorage.getItem(getStorageKey(name)) as FaultMode | null;
}

function getStorageKey(name: FaultName): string {
  return `lineproofPreview.fault.${name}`;
}
