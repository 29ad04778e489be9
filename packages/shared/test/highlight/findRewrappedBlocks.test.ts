import { expect, test } from 'vitest';

import { createDiff } from './support';
import { findRewrappedBlocks } from '../../src/highlight/findRewrappedBlocks';
import { runToCompletion } from '../../src/scheduling/slicedTask';

async function findLastLineIndexes(sourceText, revisedText) {
  const { lines, blocks, input } = await createDiff(sourceText, revisedText);
  return [...runToCompletion(findRewrappedBlocks(lines, blocks, input))];
}

test('two joined paragraphs are a rewrapped block', async () => {
  expect(await findLastLineIndexes('She said,\n\n“Come.”', 'She said, “Come.”')).toEqual([3]);
});

test.each([
  ['a changed word', 'pay in\n30 days', 'pay in 45 days'],
  ['a break inside a word', 'there\nfore', 'therefore'],
  ['a no-break space', 'pay in\n30 days', 'pay in 30\u00a0days'],
  ['only a changed indent', 'one\ntwo', '  one\n  two'],
])('a block with %s is not rewrapped', async (_name, sourceText, revisedText) => {
  expect(await findLastLineIndexes(sourceText, revisedText)).toEqual([]);
});
