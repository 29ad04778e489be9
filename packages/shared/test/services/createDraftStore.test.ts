import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createDraftStore } from '../../src/services/createDraftStore';
import { getSectionPosition } from '../../src/text/sectionedText';
import { createInMemoryRepositories } from '../fakes/createInMemoryRepositories';

const COMPARISON = {
  id: 'draft',
  title: 'Contract',
  sourceText: 'a',
  revisedText: 'b',
  caseMode: 'sensitive',
  whitespaceMode: 'exact',
  lastSummaryJson: null,
  createdAt: 1,
  updatedAt: 1,
};
const SUMMARY = {
  sourceLines: 1,
  revisedLines: 1,
  inserted: 1,
  deleted: 1,
  equal: 0,
  similarityPct: 0,
  elapsedMs: 1,
};

let comparisons;
let store;

function getStoredComparison() {
  return comparisons.get(COMPARISON.id);
}

beforeEach(async () => {
  vi.useFakeTimers();
  ({ comparisons } = createInMemoryRepositories());
  await comparisons.create(COMPARISON);
  store = createDraftStore(comparisons, COMPARISON, 'Untitled comparison');
});

afterEach(() => vi.useRealTimers());

test('does not save until 800 ms after the last change', async () => {
  store.editText('source', 'ab');
  await vi.advanceTimersByTimeAsync(500);
  store.editText('source', 'abc');
  await vi.advanceTimersByTimeAsync(799);
  expect((await getStoredComparison()).sourceText).toBe('a');
});

test('saves 800 ms after the last change', async () => {
  store.editText('source', 'ab');
  await vi.advanceTimersByTimeAsync(800);
  expect((await getStoredComparison()).sourceText).toBe('ab');
});

test('writes only the changed side', async () => {
  const update = vi.spyOn(comparisons, 'update');
  store.editText('revised', 'bc');
  await store.flush();
  expect(update.mock.calls.map(([, changes]) => changes)).toEqual([{ revisedText: 'bc' }]);
});

test('a slow save does not overwrite a later one', async () => {
  const { update } = comparisons;
  vi.spyOn(comparisons, 'update').mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 5_000));
    await update(...parameters);
  });
  store.editText('source', 'first');
  await vi.advanceTimersByTimeAsync(800);
  store.editText('source', 'second');
  await vi.advanceTimersByTimeAsync(10_000);
  expect((await getStoredComparison()).sourceText).toBe('second');
});

test('a late save does not recreate a deleted comparison', async () => {
  store.editText('source', 'late');
  await comparisons.delete(COMPARISON.id);
  await store.flush();
  expect(await getStoredComparison()).toBeNull();
});

test('the failed status persists while the user keeps typing', async () => {
  vi.spyOn(comparisons, 'update').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  store.editText('source', 'ab');
  await store.flush();
  store.editText('source', 'abc');
  expect(store.getState().saveStatus).toBe('failed');
});

test('a later save includes the fields of a failed one', async () => {
  vi.spyOn(comparisons, 'update').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  store.editText('source', 'ab');
  await store.flush();
  store.setTitle('Lease');
  await store.flush();
  expect(await getStoredComparison()).toMatchObject({ title: 'Lease', sourceText: 'ab' });
});

test('a blank title is saved as the default title', async () => {
  store.setTitle('  ');
  await store.flush();
  expect((await getStoredComparison()).title).toBe('Untitled comparison');
});

test.each([120, 121])('a title of %i characters is stored with 120', async (characterCount) => {
  store.setTitle('😊'.repeat(characterCount));
  await store.flush();
  expect((await getStoredComparison()).title).toBe('😊'.repeat(120));
});

test('a large paste into the input is stored whole', async () => {
  const pastedText = 'pasted 😊\r\n'.repeat(20_000);
  store.editText('source', `a${pastedText}`);
  await store.flush();
  expect((await getStoredComparison()).sourceText).toBe(`a${pastedText}`);
});

test('a large paste opens the section at the line of the paste', () => {
  store.replaceText('source', 'one\ntwo\n');
  store.editText('source', `one\ntwo\n${'pasted\n'.repeat(20_000)}`);
  expect(getSectionPosition(store.getState().source)).toMatchObject({ firstLineNo: 3 });
});

test('swapping sides stores both texts', async () => {
  store.swapSides();
  await store.flush();
  expect(await getStoredComparison()).toMatchObject({ sourceText: 'b', revisedText: 'a' });
});

test('selecting the current option writes nothing', () => {
  store.setOptions({ whitespaceMode: 'exact' });
  expect(store.getState().saveStatus).toBe('saved');
});

test('a summary of the current input is stored', async () => {
  await store.saveSummary(SUMMARY, store.getState().inputVersion);
  expect(JSON.parse((await getStoredComparison()).lastSummaryJson)).toEqual(SUMMARY);
});

test('a summary of an earlier input is not stored', async () => {
  const { inputVersion } = store.getState();
  store.editText('source', 'edited during the run');
  await store.saveSummary(SUMMARY, inputVersion);
  expect((await getStoredComparison()).lastSummaryJson).toBeNull();
});
