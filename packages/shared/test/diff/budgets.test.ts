import { describe, expect, it } from 'vitest';

import {
  compare,
  compareLines,
  createNumberedLines,
  createScheduler,
  createSteppingClock,
  joinLines,
} from './support';

const SLICE_DURATION_MS = 10;

/** Swapping two blocks keeps every line on both sides, so only the search finds the distance. */
function createSwappedBlocks(blockLineCount) {
  const firstBlock = createNumberedLines('first', blockLineCount);
  const secondBlock = createNumberedLines('second', blockLineCount + 1);
  return [
    [...firstBlock, ...secondBlock],
    [...secondBlock, ...firstBlock],
  ];
}

/** Makes every stage yield, and ends a slice at each yield. */
function compareInSmallestSlices(schedulerOverrides) {
  const [sourceLines, revisedLines] = createSwappedBlocks(400);
  const longLines = createNumberedLines('x'.repeat(150), 4_000);
  const editedLines = longLines.map((line, index) => (index % 10 === 0 ? `${line}!` : line));
  const getTimeMs = createSteppingClock(SLICE_DURATION_MS);
  return compare(
    joinLines([...sourceLines, ...longLines]),
    joinLines([...revisedLines, ...editedLines]),
    { caseMode: 'insensitive' },
    createScheduler({ getTimeMs, ...schedulerOverrides }),
  );
}

describe('the edit distance limit', () => {
  it('allows 20,000 one-sided lines', async () => {
    const { summary } = await compareLines(
      createNumberedLines('old', 10_000),
      createNumberedLines('new', 10_000),
    );
    expect(summary).toMatchObject({ deleted: 10_000, inserted: 10_000 });
  });

  it('refuses 20,001 one-sided lines', async () => {
    const outcome = await compareLines(
      createNumberedLines('old', 10_000),
      createNumberedLines('new', 10_001),
    );
    expect(outcome).toEqual({ status: 'tooLarge' });
  });

  it('allows 20,000 lines against an empty text', async () => {
    const { summary } = await compareLines([], createNumberedLines('new', 20_000));
    expect(summary.inserted).toBe(20_000);
  });

  it('refuses 20,001 lines against an empty text', async () => {
    const outcome = await compareLines([], createNumberedLines('new', 20_001));
    expect(outcome).toEqual({ status: 'tooLarge' });
  });

  it('allows moved lines with a distance of 20,000', async () => {
    const { summary } = await compareLines(...createSwappedBlocks(10_000));
    expect(summary).toMatchObject({ deleted: 10_000, inserted: 10_000 });
  });

  it('refuses moved lines and one new line with a distance of 20,001', async () => {
    const [sourceLines, revisedLines] = createSwappedBlocks(10_000);
    const outcome = await compareLines(sourceLines, [...revisedLines, 'new']);
    expect(outcome).toEqual({ status: 'tooLarge' });
  });

  it('refuses texts whose line frequencies differ too much, without searching', async () => {
    const fractions = [];
    const outcome = await compareLines(
      [...Array(30_000).fill('a'), ...Array(10_000).fill('b')],
      [...Array(30_000).fill('b'), ...Array(10_000).fill('a')],
      createScheduler({
        getTimeMs: createSteppingClock(SLICE_DURATION_MS),
        reportProgress: (fraction) => fractions.push(fraction),
      }),
    );
    expect(outcome).toEqual({ status: 'tooLarge' });
    expect(fractions.length).toBeLessThan(200);
  });
});

describe('the time limit', () => {
  function compareWithPause(pauseMs) {
    const readings = [0, 0];
    const getTimeMs = () => readings.pop() ?? pauseMs;
    return compare('a', 'b', {}, createScheduler({ getTimeMs }));
  }

  it('allows a run of 10 s', async () => {
    expect((await compareWithPause(10_000)).status).toBe('completed');
  });

  it('refuses a longer run', async () => {
    expect(await compareWithPause(10_001)).toEqual({ status: 'tooLarge' });
  });

  it('reports the elapsed time as an integer', async () => {
    expect((await compareWithPause(12.6)).summary.elapsedMs).toBe(13);
  });
});

describe('slices', () => {
  async function collectProgress() {
    const fractions = [];
    await compareInSmallestSlices({ reportProgress: (fraction) => fractions.push(fraction) });
    return fractions;
  }

  it('reports progress that never decreases', async () => {
    const fractions = await collectProgress();
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  });

  it('reports progress from 0 to nearly 1', async () => {
    const fractions = await collectProgress();
    expect(fractions.at(0)).toBe(0);
    expect(fractions.at(-1)).toBeGreaterThan(0.9);
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  });

  it('stops at the slice in which it is cancelled, in every stage', async () => {
    const sliceCount = (await collectProgress()).length;
    for (let cancelledSlice = 0; cancelledSlice <= sliceCount; cancelledSlice++) {
      let yieldCount = 0;
      const outcome = await compareInSmallestSlices({
        yieldToUi: async () => void yieldCount++,
        isCancelled: () => yieldCount >= cancelledSlice,
      });
      expect({ ...outcome, yieldCount }).toEqual({
        status: 'cancelled',
        yieldCount: cancelledSlice,
      });
    }
  });
});
