import * as fc from 'fast-check';

import { compareTexts } from '../../src/diff/compareTexts';

export const PROPERTY_PARAMETERS = { seed: 1986, numRuns: 1000 };

/** Few distinct keys give many equally short scripts; many give keys that occur on one side. */
export const keyPairArbitrary = fc
  .record({
    distinctKeyCount: fc.constantFrom(2, 3, 8, 60),
    maxLength: fc.constantFrom(5, 20, 120),
  })
  .chain(({ distinctKeyCount, maxLength }) => {
    const key = fc.nat(distinctKeyCount - 1).map((value) => (value === 0 ? '' : `k${value}`));
    const keys = fc.array(key, { maxLength, size: 'max' });
    return fc.tuple(keys, keys);
  });

/** The number of insertions and deletions, from the dynamic-programming LCS. */
export function calculateEditDistance(sourceKeys, revisedKeys) {
  let previousRow = new Array(revisedKeys.length + 1).fill(0);
  for (const sourceKey of sourceKeys) {
    const row = [0];
    revisedKeys.forEach((revisedKey, index) => {
      const skipLength = Math.max(row[index], previousRow[index + 1]);
      row.push(sourceKey === revisedKey ? previousRow[index] + 1 : skipLength);
    });
    previousRow = row;
  }
  return sourceKeys.length + revisedKeys.length - 2 * previousRow[revisedKeys.length];
}

export function createScheduler(overrides = {}) {
  return {
    getTimeMs: () => 0,
    yieldToUi: async () => {},
    isCancelled: () => false,
    reportProgress: () => {},
    ...overrides,
  };
}

/** A clock that advances by `stepMs` on each reading. */
export function createSteppingClock(stepMs) {
  let timeMs = 0;
  return () => (timeMs += stepMs);
}

export function joinLines(lines) {
  return lines.map((line) => `${line}\n`).join('');
}

export function createNumberedLines(prefix, lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `${prefix} ${index}`);
}

export function compare(sourceText, revisedText, options = {}, scheduler = createScheduler()) {
  const input = { sourceText, revisedText, caseMode: 'sensitive', whitespaceMode: 'exact' };
  return compareTexts({ ...input, ...options }, scheduler);
}

export function compareLines(sourceLines, revisedLines, scheduler = createScheduler()) {
  return compare(joinLines(sourceLines), joinLines(revisedLines), {}, scheduler);
}

/** Writes each row as its marker followed by its text. */
export function formatRows(lines) {
  const markers = { insert: '+', delete: '-', equal: ' ' };
  return lines.map(({ type, text }) => markers[type] + text);
}
