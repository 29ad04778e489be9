import { findFoldBoundary } from '../text/findFoldBoundary';
import { foldSearchText } from '../text/foldSearchText';

export interface SearchColumns {
  foldedText: string;
  /**
   * A JSON object from UTF-8 offsets in `foldedText` to the corresponding UTF-8 offsets in the
   * original text, with one entry for the end of each block. Folding can change a text's length,
   * so search needs it to read only the blocks around a match.
   */
  offsetMapJson: string;
}

const MIN_BLOCK_LENGTH = 2048;

export function buildSearchColumns(text: string): SearchColumns {
  const encoder = new TextEncoder();
  const foldedBlocks: string[] = [];
  const offsetMap: Record<number, number> = {};
  let byteOffset = 0;
  let foldedByteOffset = 0;
  let start = 0;
  while (start < text.length) {
    const end = findFoldBoundary(text, start + MIN_BLOCK_LENGTH);
    const block = text.slice(start, end);
    const foldedBlock = foldSearchText(block);
    byteOffset += encoder.encode(block).length;
    foldedByteOffset += encoder.encode(foldedBlock).length;
    offsetMap[foldedByteOffset] = byteOffset;
    foldedBlocks.push(foldedBlock);
    start = end;
  }
  return { foldedText: foldedBlocks.join(''), offsetMapJson: JSON.stringify(offsetMap) };
}
