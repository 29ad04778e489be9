import { createLineProfile, type LineProfile } from './createLineProfile';
import { createWorkMeter } from './createWorkMeter';
import { findReflowedLines } from './findReflowedLines';
import { pairLines } from './pairLines';
import type { LineMove } from './types';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { DiffLine } from '../types/diff';

export interface Alignment {
  /** Holds each pair in both directions. */
  partnersByLineIndex: Map<number, number>;
  /** The parts whose words are compared across line breaks. */
  reflowedRegions: Region[];
}

/** A weaker pair beside reflowed lines is compared together with them. */
const MIN_ANCHOR_SIMILARITY = 0.7;

/** Pairs the lines of `region`, which holds line indexes, and finds its reflowed parts. */
export function* alignRegion(
  lines: readonly DiffLine[],
  region: Region,
  movesByLineIndex: ReadonlyMap<number, LineMove>,
): SlicedTask<Alignment> {
  const { sourceStart, sourceEnd, revisedStart, revisedEnd } = region;
  const alignment: Alignment = { partnersByLineIndex: new Map(), reflowedRegions: [] };
  if (sourceStart === sourceEnd || revisedStart === revisedEnd) return alignment;

  const source = yield* createProfiles(lines, sourceStart, sourceEnd);
  const revised = yield* createProfiles(lines, revisedStart, revisedEnd);
  const pairs = yield* pairLines(
    source.map((profile, index) => (movesByLineIndex.has(sourceStart + index) ? null : profile)),
    revised.map((profile, index) => (movesByLineIndex.has(revisedStart + index) ? null : profile)),
  );
  for (const { sourceIndex, revisedIndex } of pairs) {
    alignment.partnersByLineIndex.set(sourceStart + sourceIndex, revisedStart + revisedIndex);
    alignment.partnersByLineIndex.set(revisedStart + revisedIndex, sourceStart + sourceIndex);
  }

  // An anchor is a close pair whose line breaks stayed in position. Reflow cannot cross one.
  const { sourceChanged, revisedChanged } = yield* findReflowedLines(source, revised);
  const anchors = pairs.filter(
    ({ sourceIndex, revisedIndex, similarity }) =>
      similarity >= MIN_ANCHOR_SIMILARITY &&
      !sourceChanged[sourceIndex] &&
      !revisedChanged[revisedIndex],
  );
  for (let index = 0; index <= anchors.length; index++) {
    const firstSourceIndex = index === 0 ? 0 : anchors[index - 1].sourceIndex + 1;
    const firstRevisedIndex = index === 0 ? 0 : anchors[index - 1].revisedIndex + 1;
    const endSourceIndex = anchors[index]?.sourceIndex ?? source.length;
    const endRevisedIndex = anchors[index]?.revisedIndex ?? revised.length;
    if (
      sourceChanged.subarray(firstSourceIndex, endSourceIndex).includes(1) &&
      revisedChanged.subarray(firstRevisedIndex, endRevisedIndex).includes(1)
    ) {
      alignment.reflowedRegions.push({
        sourceStart: sourceStart + firstSourceIndex,
        sourceEnd: sourceStart + endSourceIndex,
        revisedStart: revisedStart + firstRevisedIndex,
        revisedEnd: revisedStart + endRevisedIndex,
      });
    }
  }
  return alignment;
}

function* createProfiles(
  lines: readonly DiffLine[],
  startIndex: number,
  endIndex: number,
): SlicedTask<LineProfile[]> {
  const profiles: LineProfile[] = [];
  const recordWork = createWorkMeter();
  for (let index = startIndex; index < endIndex; index++) {
    profiles.push(yield* createLineProfile(lines[index].text));
    if (recordWork(lines[index].text)) yield;
  }
  return profiles;
}
