import { createLineProfile, type LineProfile } from './createLineProfile';
import { createWorkMeter } from './createWorkMeter';
import { findMovedBreaks } from './findMovedBreaks';
import { findReflowedParagraphs } from './findReflowedParagraphs';
import { pairProfiles, type ProfilePair } from './pairProfiles';
import { hasBothSides, listRegionsBetweenPairs } from './regions';
import { createWholeRegion } from '../diff/regions';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';

export interface Alignment {
  /** Holds each pair in both directions. */
  partnersByPosition: Map<number, number>;
  /** The paragraphs whose words are compared across line breaks. */
  reflowedRegions: Region[];
}

/** A weaker pair within wrapped text is compared as part of its paragraph. */
const MIN_ANCHOR_SIMILARITY = 0.7;

/** Pairs the lines of `region` and finds its reflowed paragraphs. */
export function* alignRegion(
  texts: readonly string[],
  region: Region,
  isPairable: (position: number) => boolean,
): SlicedTask<Alignment> {
  if (!hasBothSides(region)) return { partnersByPosition: new Map(), reflowedRegions: [] };

  // The indexes below are relative to the start of each side of the region.
  const { sourceStart, revisedStart } = region;
  const sourceProfiles = yield* createProfiles(texts.slice(sourceStart, region.sourceEnd));
  const revisedProfiles = yield* createProfiles(texts.slice(revisedStart, region.revisedEnd));
  let pairs = yield* pairProfiles(
    sourceProfiles.map((profile, index) => (isPairable(sourceStart + index) ? profile : null)),
    revisedProfiles.map((profile, index) => (isPairable(revisedStart + index) ? profile : null)),
  );

  // An anchor is a close pair whose line breaks did not move. Reflow cannot cross one.
  const [source, revised] = yield* findMovedBreaks(sourceProfiles, revisedProfiles);
  const anchors = pairs.filter(
    ({ sourceIndex, revisedIndex, similarity }) =>
      similarity >= MIN_ANCHOR_SIMILARITY &&
      !source.isReflowed[sourceIndex] &&
      !revised.isReflowed[revisedIndex],
  );
  const wholeRegion = createWholeRegion(sourceProfiles, revisedProfiles);
  const reflowedRegions: Region[] = [];
  for (const gap of listRegionsBetweenPairs(wholeRegion, anchors).filter(hasBothSides)) {
    const paragraphs = yield* findReflowedParagraphs(source, revised, gap);
    if (paragraphs === null) continue;
    reflowedRegions.push(...paragraphs);
    pairs = pairs.filter(
      (pair) => !containsPair(gap, pair) || paragraphs.some((range) => containsPair(range, pair)),
    );
  }

  const partnersByPosition = new Map<number, number>();
  for (const { sourceIndex, revisedIndex } of pairs) {
    partnersByPosition.set(sourceStart + sourceIndex, revisedStart + revisedIndex);
    partnersByPosition.set(revisedStart + revisedIndex, sourceStart + sourceIndex);
  }
  return {
    partnersByPosition,
    reflowedRegions: reflowedRegions.map((paragraph) => ({
      sourceStart: sourceStart + paragraph.sourceStart,
      sourceEnd: sourceStart + paragraph.sourceEnd,
      revisedStart: revisedStart + paragraph.revisedStart,
      revisedEnd: revisedStart + paragraph.revisedEnd,
    })),
  };
}

function* createProfiles(texts: readonly string[]): SlicedTask<LineProfile[]> {
  const profiles: LineProfile[] = [];
  const recordWork = createWorkMeter();
  for (const text of texts) {
    profiles.push(yield* createLineProfile(text));
    if (recordWork(text)) yield;
  }
  return profiles;
}

function containsPair(region: Region, { sourceIndex, revisedIndex }: ProfilePair): boolean {
  return (
    sourceIndex >= region.sourceStart &&
    sourceIndex < region.sourceEnd &&
    revisedIndex >= region.revisedStart &&
    revisedIndex < region.revisedEnd
  );
}
