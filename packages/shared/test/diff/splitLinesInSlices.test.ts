import { describe, expect, it } from 'vitest';

import { CHUNK_LENGTH, splitLinesInSlices } from '../../src/diff/splitLinesInSlices';
import { runToCompletion } from '../../src/scheduling/slicedTask';
import { splitLines } from '../../src/text/splitLines';

describe('splitLinesInSlices', () => {
  it.each(['a\r\n\r\nb', 'a\r\rb', 'a\n\nb\n', 'a\n\r\n', '\r\n', 'a😊b'])(
    'equals splitLines with a chunk boundary at each offset of %j',
    (ending) => {
      for (let offset = 0; offset <= ending.length; offset++) {
        const text = `first\n`.padEnd(CHUNK_LENGTH - offset, 'x') + ending;
        expect(runToCompletion(splitLinesInSlices(text))).toEqual(splitLines(text));
      }
    },
  );

  it('keeps a line that is longer than a chunk whole', () => {
    const line = 'x'.repeat(2 * CHUNK_LENGTH + 1);
    expect(runToCompletion(splitLinesInSlices(`${line}\nlast`))).toEqual([line, 'last']);
  });
});
