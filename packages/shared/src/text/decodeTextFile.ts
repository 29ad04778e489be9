import { LineproofError } from '../errors/LineproofError';

/** Decodes strict UTF-8 without its leading BOM. Throws the `fileNotUtf8` error. */
export function decodeTextFile(bytes: Uint8Array): string {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new LineproofError('fileNotUtf8', 'bytes are not valid UTF-8', error);
  }
  if (text.includes('\0')) throw new LineproofError('fileNotUtf8', 'bytes contain NUL');
  return text;
}
