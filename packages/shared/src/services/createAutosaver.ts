import debounce from 'lodash.debounce';

import { AUTOSAVE_DEBOUNCE_MS } from '../constants/limits';

export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface Autosaver<Field> {
  /** Saves `fields` `AUTOSAVE_DEBOUNCE_MS` after the last call. */
  schedule(fields: readonly Field[]): void;
  /** Saves now. Resolves with true when every field scheduled before the call is stored. */
  flush(): Promise<boolean>;
  /** True when `field` is scheduled, or its last save failed. */
  isUnsaved(field: Field): boolean;
}

/**
 * `saveFields` must read the current values when it is called. Calls never overlap, so saves cannot
 * land out of order. The fields of a failed save stay scheduled.
 */
export function createAutosaver<Field>(
  saveFields: (fields: ReadonlySet<Field>) => Promise<void>,
  onStatusChange: (status: SaveStatus) => void,
): Autosaver<Field> {
  let unsavedFields = new Set<Field>();
  let lastSave = Promise.resolve(true);
  let hasFailed = false;

  async function saveUnsavedFields(): Promise<boolean> {
    const fields = unsavedFields;
    if (fields.size === 0) return true;
    unsavedFields = new Set();
    try {
      await saveFields(fields);
      hasFailed = false;
      onStatusChange(unsavedFields.size === 0 ? 'saved' : 'saving');
    } catch {
      fields.forEach((field) => unsavedFields.add(field));
      hasFailed = true;
      onStatusChange('failed');
    }
    return !hasFailed;
  }

  function flush(): Promise<boolean> {
    flushAfterDelay.cancel();
    lastSave = lastSave.then(saveUnsavedFields);
    return lastSave;
  }

  const flushAfterDelay = debounce(flush, AUTOSAVE_DEBOUNCE_MS);

  function schedule(fields: readonly Field[]): void {
    fields.forEach((field) => unsavedFields.add(field));
    // A failure stays visible until a save succeeds.
    if (!hasFailed) onStatusChange('saving');
    void flushAfterDelay();
  }

  return { schedule, flush, isUnsaved: (field) => unsavedFields.has(field) };
}
