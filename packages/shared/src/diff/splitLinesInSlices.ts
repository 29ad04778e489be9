import type { SlicedTask } from '../scheduling/slicedTask';
import { splitLines } from '../text/splitLines';

/** In UTF-16 code units. */
export const CHUNK_LENGTH = 524_288;

/** Returns the same lines as `splitLines`. */
export function* splitLinesInSlices(text: string): SlicedTask<string[]> {
  if (text.length <= CHUNK_LENGTH) return splitLines(text);

  const chunks: string[][] = [];
  let start = 0;
  for (let end = CHUNK_LENGTH; end < text.length; end += CHUNK_LENGTH) {
    if (text.startsWith('\r\n', end - 1)) end++;
    const lines = splitLines(text.slice(start, end));
    // A line that the chunk's end cuts becomes the start of the next chunk.
    const cutLine = text[end - 1] === '\n' || text[end - 1] === '\r' ? undefined : lines.pop();
    start = end - (cutLine?.length ?? 0);
    chunks.push(lines);
    yield;
  }
  // `concat` copies whole arrays, whereas `flat` and `push` copy one element at a time.
  return ([] as string[]).concat(...chunks, splitLines(text.slice(start)));
}
