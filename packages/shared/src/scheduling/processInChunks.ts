import type { SlicedTask } from './slicedTask';

/**
 * Calls `processChunk` on consecutive ranges that cover `[0, itemCount)`, yielding between them.
 * The per-item loop stays in a plain function, which Hermes runs faster than a generator.
 */
export function* processInChunks(
  itemCount: number,
  chunkItemCount: number,
  processChunk: (startIndex: number, endIndex: number) => void,
): SlicedTask<void> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += chunkItemCount) {
    if (startIndex > 0) yield;
    processChunk(startIndex, Math.min(startIndex + chunkItemCount, itemCount));
  }
}
