import { slideTokenEdits } from './slideTokenEdits';
import { sumWeights, type Token } from './tokenizeLine';
import { createLineKey } from '../diff/createLineKey';
import { findChangedItems } from '../diff/findChangedItems';
import { groupChangedItems } from '../diff/groupChangedItems';
import { createWholeRegion } from '../diff/regions';
import { trimCommonEnds } from '../diff/trimCommonEnds';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions } from '../types/diff';

/** Beyond this distance, everything between the common prefix and suffix is one edit. */
const MAX_TOKEN_EDIT_DISTANCE = 2_000;
const KEYS_PER_YIELD = 1_000;

/** The heaviest common run that can be a coincidence: about three short words. */
const MAX_COINCIDENCE_WEIGHT = 10;
/** Texts lighter than this are readable with any amount of highlighting. */
const MIN_REWRITE_WEIGHT = 24;
const MIN_COMMON_FRACTION = 0.25;

/**
 * Returns the edits as token index ranges, in order, or null when the texts have so little in
 * common that highlights would cover nearly all of both.
 */
export function* findTokenEdits(
  source: readonly Token[],
  revised: readonly Token[],
  options: ComparisonOptions,
): SlicedTask<Region[] | null> {
  const sourceKeys = yield* createTokenKeys(source, options);
  const revisedKeys = yield* createTokenKeys(revised, options);
  const changedItems = yield* findChangedItems(sourceKeys, revisedKeys, MAX_TOKEN_EDIT_DISTANCE);
  const wholeRegion = createWholeRegion(source, revised);
  yield;
  const minimalEdits = changedItems
    ? groupChangedItems(changedItems)
    : [trimCommonEnds(sourceKeys, revisedKeys, wholeRegion)];
  const joinedEdits = joinSlidingEdits(minimalEdits, sourceKeys, revisedKeys);
  yield;
  const edits = absorbCoincidences(joinedEdits, source, revised);
  yield;
  if (isRewrite(edits, source, revised)) return null;
  return slideTokenEdits(edits, source, revised);
}

function* createTokenKeys(
  tokens: readonly Token[],
  options: ComparisonOptions,
): SlicedTask<string[]> {
  const keys: string[] = [];
  for (let index = 0; index < tokens.length; index++) {
    keys.push(createLineKey(tokens[index].text, options));
    if (keys.length % KEYS_PER_YIELD === 0) yield;
  }
  return keys;
}

/**
 * Joins two edits when the common run between them also occurs at an end of their union.
 * `{+new+} the {+rule for the+} fee` becomes `{+new the rule for+} the fee`.
 */
function joinSlidingEdits(
  edits: readonly Region[],
  sourceKeys: readonly string[],
  revisedKeys: readonly string[],
): Region[] {
  const joinedEdits: Region[] = [];
  for (const edit of edits) {
    const previousEdit = joinedEdits.at(-1);
    if (previousEdit) {
      const union = uniteEdits(previousEdit, edit);
      const trimmedUnion = trimCommonEnds(sourceKeys, revisedKeys, union);
      const trimmedCount = countSourceTokens(union) - countSourceTokens(trimmedUnion);
      if (trimmedCount >= edit.sourceStart - previousEdit.sourceEnd) {
        joinedEdits[joinedEdits.length - 1] = trimmedUnion;
        continue;
      }
    }
    joinedEdits.push(edit);
  }
  return joinedEdits;
}

/** Merges edits across a common run that is light both absolutely and relative to them. */
function absorbCoincidences(
  edits: readonly Region[],
  source: readonly Token[],
  revised: readonly Token[],
): Region[] {
  const stack: { edit: Region; sourceWeight: number; revisedWeight: number }[] = [];
  for (let edit of edits) {
    let sourceWeight = sumWeights(source, edit.sourceStart, edit.sourceEnd);
    let revisedWeight = sumWeights(revised, edit.revisedStart, edit.revisedEnd);
    for (let previous = stack.at(-1); previous; previous = stack.at(-1)) {
      // Each token weighs at least 1, so a longer run need not be weighed.
      if (edit.sourceStart - previous.edit.sourceEnd > MAX_COINCIDENCE_WEIGHT) break;
      const commonWeight = sumWeights(source, previous.edit.sourceEnd, edit.sourceStart);
      const weightBefore = Math.max(previous.sourceWeight, previous.revisedWeight);
      const weightAfter = Math.max(sourceWeight, revisedWeight);
      const isReplacement =
        previous.sourceWeight + sourceWeight > 0 && previous.revisedWeight + revisedWeight > 0;
      if (!isReplacement || !isCoincidence(commonWeight, weightBefore, weightAfter)) break;
      edit = uniteEdits(previous.edit, edit);
      sourceWeight += previous.sourceWeight + commonWeight;
      revisedWeight += previous.revisedWeight + commonWeight;
      stack.pop();
    }
    stack.push({ edit, sourceWeight, revisedWeight });
  }
  return stack.map(({ edit }) => edit);
}

function isCoincidence(commonWeight: number, weightBefore: number, weightAfter: number): boolean {
  return (
    commonWeight <= MAX_COINCIDENCE_WEIGHT &&
    commonWeight <= Math.min(weightBefore, weightAfter) &&
    weightBefore + weightAfter >= 5 * commonWeight + 12
  );
}

function isRewrite(
  edits: readonly Region[],
  source: readonly Token[],
  revised: readonly Token[],
): boolean {
  const sourceWeight = sumWeights(source);
  const lighterWeight = Math.min(sourceWeight, sumWeights(revised));
  let commonWeight = sourceWeight;
  for (const edit of edits) commonWeight -= sumWeights(source, edit.sourceStart, edit.sourceEnd);
  return lighterWeight >= MIN_REWRITE_WEIGHT && commonWeight < MIN_COMMON_FRACTION * lighterWeight;
}

function uniteEdits(first: Region, second: Region): Region {
  return {
    sourceStart: first.sourceStart,
    sourceEnd: second.sourceEnd,
    revisedStart: first.revisedStart,
    revisedEnd: second.revisedEnd,
  };
}

function countSourceTokens(edit: Region): number {
  return edit.sourceEnd - edit.sourceStart;
}
