import type errorMessages from '../i18n/locales/en/errors.json';

/** Each code is the key of a user-facing message in the `errors` catalog. */
export type ErrorCode = keyof typeof errorMessages;

/** `message` is for developers and must not contain user text. Screens translate `code`. */
export class LineproofError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'LineproofError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown, defaultCode: ErrorCode): ErrorCode {
  return error instanceof LineproofError ? error.code : defaultCode;
}
