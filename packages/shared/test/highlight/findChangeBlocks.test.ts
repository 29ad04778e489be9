import { expect, it } from 'vitest';

import { createDiff } from './support';
import { findBlockIndex } from '../../src/highlight/findBlockIndex';
import { findChangeBlocks } from '../../src/highlight/findChangeBlocks';

const { lines, blocks } = await createDiff('a\nb\nc\ne', 'a\nB\nc\nd\ne');

it('findChangeBlocks returns each run of changed lines', () => {
  expect(findChangeBlocks(lines)).toEqual([
    { startIndex: 1, insertStartIndex: 2, endIndex: 3 },
    { startIndex: 4, insertStartIndex: 4, endIndex: 5 },
  ]);
});

it('findBlockIndex returns the block that contains or follows a line', () => {
  expect(lines.map((_, lineIndex) => findBlockIndex(blocks, lineIndex))).toEqual([
    0, 0, 0, 1, 1, 2,
  ]);
});
