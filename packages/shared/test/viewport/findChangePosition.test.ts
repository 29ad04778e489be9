import { expect, test } from 'vitest';

import { findChangePosition } from '../../src/viewport/findChangePosition';

const BLOCKS = [10, 14, 100].map((startIndex) => ({
  startIndex,
  insertStartIndex: startIndex + 1,
  endIndex: startIndex + 2,
}));

function showLinesFrom(first) {
  return { first, middle: first + 10, last: first + 20 };
}

test('the selected block is current while it is visible', () => {
  expect(findChangePosition(BLOCKS, 14, showLinesFrom(8)).currentIndex).toBe(1);
});

test('a block in the upper half becomes current once the selected one is out of view', () => {
  expect(findChangePosition(BLOCKS, 10, showLinesFrom(95)).currentIndex).toBe(2);
});

test('between two blocks, the steps lead to those two', () => {
  expect(findChangePosition(BLOCKS, 10, showLinesFrom(50))).toEqual({
    currentIndex: null,
    previousIndex: 1,
    nextIndex: 2,
  });
});

test('the step after the last block wraps to the first', () => {
  expect(findChangePosition(BLOCKS, 100, showLinesFrom(95)).nextIndex).toBe(0);
});

test('the step before the first block wraps to the last', () => {
  expect(findChangePosition(BLOCKS, 10, showLinesFrom(8)).previousIndex).toBe(2);
});
