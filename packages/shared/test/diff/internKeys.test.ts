import { describe, expect, it } from 'vitest';

import { createNumberedLines } from './support';
import { internKeys } from '../../src/diff/internKeys';
import { runToCompletion } from '../../src/scheduling/slicedTask';

function internAll(source, revised) {
  const region = {
    sourceStart: 0,
    sourceEnd: source.length,
    revisedStart: 0,
    revisedEnd: revised.length,
  };
  const { sourceIds, revisedIds } = runToCompletion(internKeys(source, revised, region));
  return { sourceIds: [...sourceIds], revisedIds: [...revisedIds] };
}

describe('internKeys', () => {
  it('numbers each key by its first occurrence in the source', () => {
    expect(internAll(['a', '', 'a', '__proto__'], ['__proto__', 'x', '', 'a'])).toEqual({
      sourceIds: [1, 2, 1, 4],
      revisedIds: [4, 0, 2, 1],
    });
  });

  it('distinguishes keys that have the same hash', () => {
    const keys = createNumberedLines('key', 100).map((key) => key.padEnd(200));
    const source = keys.slice(0, 60);
    const revised = keys.slice(20).reverse();
    expect(internAll(source, revised).revisedIds).toEqual(
      revised.map((key) => source.indexOf(key) + 1),
    );
  });
});
