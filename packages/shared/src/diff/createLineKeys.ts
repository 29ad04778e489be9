import { createLineKey } from './createLineKey';
import { processInChunks } from '../scheduling/processInChunks';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions } from '../types/diff';

/** Small, because one line can take 10,000 steps to trim. */
const CHUNK_LINE_COUNT = 32;

export function* createLineKeys(
  lines: readonly string[],
  options: ComparisonOptions,
): SlicedTask<readonly string[]> {
  if (options.caseMode === 'sensitive' && options.whitespaceMode === 'exact') return lines;

  const keys = new Array<string>(lines.length);
  yield* processInChunks(lines.length, CHUNK_LINE_COUNT, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      keys[index] = createLineKey(lines[index], options);
    }
  });
  return keys;
}
