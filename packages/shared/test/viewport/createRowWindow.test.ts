import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { HEADER_INDEX } from '../../src/viewport/types';
import { createRows, createSimulatedList, VIEWPORT_HEIGHT } from './createSimulatedList';

const ROW_COUNT = 60_000;
const TOP = { lineIndex: HEADER_INDEX, inset: 0 };

const getUniformHeight = () => 24;
const getVariedHeight = (rowIndex) => (rowIndex % 7 === 3 ? 420 : 24);

function scrollRepeatedly(list, distance, stepCount) {
  for (let step = 0; step < stepCount; step++) list.scrollBy(distance);
}

test('each jump, near or far, puts its row at the requested inset', () => {
  const lineIndex = fc.oneof(
    fc.integer({ min: 10, max: ROW_COUNT - 50 }),
    fc.integer({ min: 34_000, max: 34_060 }),
  );
  fc.assert(
    fc.property(fc.array(lineIndex), (lineIndexes) => {
      const list = createSimulatedList(createRows(ROW_COUNT), TOP, getVariedHeight);
      for (const index of lineIndexes) {
        list.jumpTo({ lineIndex: index, inset: 72 });
        expect(list.getRowInset(index)).toBe(72);
      }
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('a jump to the last row fills the viewport', () => {
  const list = createSimulatedList(createRows(ROW_COUNT), TOP, getUniformHeight);
  list.jumpTo({ lineIndex: ROW_COUNT - 1, inset: 72 });
  expect(list.getRowInset(ROW_COUNT)).toBe(VIEWPORT_HEIGHT);
});

test('a jump into a very tall row shows the requested part of it', () => {
  const list = createSimulatedList(createRows(100), TOP, () => 4_000);
  list.jumpTo({ lineIndex: 50, inset: 72, rowFraction: 0.5 });
  expect(list.getRowInset(50)).toBe(72 - 2_000);
});

test.each([
  ['down', 240, 31_000],
  ['up', -240, 29_000],
])('scrolling %s moves by exactly the scrolled distance', (_name, distance, expectedIndex) => {
  const start = { lineIndex: 30_000, inset: 0 };
  const list = createSimulatedList(createRows(ROW_COUNT), start, getUniformHeight);
  scrollRepeatedly(list, distance, 100);
  expect(list.rowWindow.getState().visibleRange.startIndex).toBe(expectedIndex);
});

test('a scroll that outruns the window still reaches the header', () => {
  const start = { lineIndex: 600, inset: 0 };
  const list = createSimulatedList(createRows(1_000, { hasHeader: true }), start, getUniformHeight);
  scrollRepeatedly(list, -100_000, 40);
  expect(list.rowWindow.getState().visibleRange.startIndex).toBe(HEADER_INDEX);
});

test('at most 200 rows are mounted during any scroll', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -3_000, max: 3_000 }), { minLength: 20 }),
      (distances) => {
        const start = { lineIndex: 30_000, inset: 0 };
        const list = createSimulatedList(createRows(ROW_COUNT), start, () => 10);
        distances.forEach(list.scrollBy);
        expect(list.getMaxMountedRowCount()).toBeLessThanOrEqual(200);
      },
    ),
    { seed: 5, numRuns: 20 },
  );
});

test('a scroll event from before the window moved is ignored', () => {
  const start = { lineIndex: 30_000, inset: 0 };
  const { rowWindow } = createSimulatedList(createRows(ROW_COUNT), start, getUniformHeight);
  const { window } = rowWindow.getState();
  const contentHeight = (window.endIndex - window.startIndex) * 24;
  rowWindow.handleScroll(24, contentHeight);
  const stateAfterMove = rowWindow.getState();
  rowWindow.handleScroll(20, contentHeight);
  expect(rowWindow.getState()).toBe(stateAfterMove);
});

test('new rows keep the target line at its position', () => {
  const start = { lineIndex: 30_000, inset: 72 };
  const list = createSimulatedList(createRows(ROW_COUNT), start, getUniformHeight);
  list.scrollBy(-100);
  list.setRows(createRows(ROW_COUNT / 10, { lineStep: 10 }));
  expect(list.getRowInset(3_000)).toBe(172);
});
