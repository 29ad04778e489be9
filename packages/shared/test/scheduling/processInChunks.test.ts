import { describe, expect, it } from 'vitest';

import { processInChunks } from '../../src/scheduling/processInChunks';

function recordEvents(itemCount, chunkItemCount) {
  const events = [];
  const task = processInChunks(itemCount, chunkItemCount, (start, end) =>
    events.push([start, end]),
  );
  while (!task.next().done) events.push('yield');
  return events;
}

describe('processInChunks', () => {
  it('covers every item once and yields between chunks', () => {
    expect(recordEvents(5, 2)).toEqual([[0, 2], 'yield', [2, 4], 'yield', [4, 5]]);
  });

  it('processes no chunk without items', () => {
    expect(recordEvents(0, 2)).toEqual([]);
  });
});
