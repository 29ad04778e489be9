import type { ChangeBlock } from './types';
import type { DiffLine } from '../types/diff';

export function findChangeBlocks(lines: readonly DiffLine[]): ChangeBlock[] {
  const blocks: ChangeBlock[] = [];
  const lineCount = lines.length;
  let index = 0;
  while (index < lineCount) {
    while (index < lineCount && lines[index].type === 'equal') index++;
    const startIndex = index;
    while (index < lineCount && lines[index].type === 'delete') index++;
    const insertStartIndex = index;
    while (index < lineCount && lines[index].type === 'insert') index++;
    if (index > startIndex) blocks.push({ startIndex, insertStartIndex, endIndex: index });
    else index++;
  }
  return blocks;
}
