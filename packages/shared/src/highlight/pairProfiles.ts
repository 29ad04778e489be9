import type { TextProfile } from './createLineProfile';
import { createWorkMeter } from './createWorkMeter';
import { listRegionsBetweenPairs } from './regions';
import { createWholeRegion } from '../diff/regions';
import type { SlicedTask } from '../scheduling/slicedTask';

/** Indexes into the profile arrays. */
export interface ProfilePair {
  sourceIndex: number;
  revisedIndex: number;
  similarity: number;
}

const MIN_SIMILARITY = 0.42;
/** When n lines replace n lines, their order is evidence too. */
const MIN_POSITIONAL_SIMILARITY = 0.25;
/** Just enough to pair, so that blank lines do not displace pairs with content. */
const BLANK_SIMILARITY = 0.43;
const STEPS_PER_YIELD = 5_000;

/**
 * Returns the non-crossing pairs with the highest total score, in order. A null profile excludes
 * its index. Takes O(n × m) time and space for n source and m revised profiles.
 */
export function* pairProfiles(
  source: readonly (TextProfile | null)[],
  revised: readonly (TextProfile | null)[],
): SlicedTask<ProfilePair[]> {
  const similarities = yield* computeSimilarities(source, revised);
  yield;
  const closePairs = findBestPairs(similarities, source.length, revised.length);

  const pairs: ProfilePair[] = [];
  const gaps = listRegionsBetweenPairs(createWholeRegion(source, revised), closePairs);
  gaps.forEach((gap, gapIndex) => {
    const sourceIndexes = listNonBlankIndexes(source, gap.sourceStart, gap.sourceEnd);
    const revisedIndexes = listNonBlankIndexes(revised, gap.revisedStart, gap.revisedEnd);
    if (sourceIndexes.length === revisedIndexes.length) {
      sourceIndexes.forEach((sourceIndex, offset) => {
        const revisedIndex = revisedIndexes[offset];
        const similarity = similarities[sourceIndex * revised.length + revisedIndex];
        if (similarity >= MIN_POSITIONAL_SIMILARITY) {
          pairs.push({ sourceIndex, revisedIndex, similarity });
        }
      });
    }
    if (gapIndex < closePairs.length) pairs.push(closePairs[gapIndex]);
  });
  return pairs;
}

function listNonBlankIndexes(
  profiles: readonly (TextProfile | null)[],
  startIndex: number,
  endIndex: number,
): number[] {
  const indexes: number[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (profiles[index]?.compactText) indexes.push(index);
  }
  return indexes;
}

function findBestPairs(
  similarities: Float64Array,
  sourceCount: number,
  revisedCount: number,
): ProfilePair[] {
  // scores[i * width + j] is the best total for source[i..] and revised[j..].
  const width = revisedCount + 1;
  const scores = new Float64Array((sourceCount + 1) * width);
  for (let i = sourceCount - 1; i >= 0; i--) {
    for (let j = revisedCount - 1; j >= 0; j--) {
      const cell = i * width + j;
      const similarity = similarities[i * revisedCount + j];
      // Squaring prefers one close pair to two marginal ones.
      const pairScore = similarity < MIN_SIMILARITY ? 0 : similarity * similarity;
      scores[cell] = Math.max(
        pairScore + scores[cell + width + 1],
        scores[cell + width],
        scores[cell + 1],
      );
    }
  }

  const pairs: ProfilePair[] = [];
  for (let i = 0, j = 0; i < sourceCount && j < revisedCount;) {
    const cell = i * width + j;
    const similarity = similarities[i * revisedCount + j];
    const pairedScore = similarity * similarity + scores[cell + width + 1];
    if (similarity >= MIN_SIMILARITY && scores[cell] === pairedScore) {
      pairs.push({ sourceIndex: i++, revisedIndex: j++, similarity });
    } else if (scores[cell] === scores[cell + width]) i++;
    else j++;
  }
  return pairs;
}

/** Returns the cosine similarity of each pair of feature sets, with one row per source profile. */
function* computeSimilarities(
  source: readonly (TextProfile | null)[],
  revised: readonly (TextProfile | null)[],
): SlicedTask<Float64Array> {
  const similarities = new Float64Array(source.length * revised.length);
  const revisedIndexesByFeature = yield* indexFeatures(revised);
  let stepCount = 0;
  for (let i = 0; i < source.length; i++) {
    const sourceProfile = source[i];
    if (sourceProfile === null) continue;
    const commonWeights = new Float64Array(revised.length);
    sourceProfile.features.forEach((weight, feature) => {
      const revisedIndexes = revisedIndexesByFeature.get(feature) ?? [];
      for (let k = 0; k < revisedIndexes.length; k++) commonWeights[revisedIndexes[k]] += weight;
      stepCount += revisedIndexes.length + 5;
    });
    for (let j = 0; j < revised.length; j++) {
      const revisedProfile = revised[j];
      if (revisedProfile === null) continue;
      const cell = i * revised.length + j;
      if (sourceProfile.compactText === revisedProfile.compactText) {
        similarities[cell] = sourceProfile.compactText === '' ? BLANK_SIMILARITY : 1;
      } else if (commonWeights[j] > 0) {
        const norm = Math.sqrt(sourceProfile.featureWeight * revisedProfile.featureWeight);
        similarities[cell] = commonWeights[j] / norm;
      }
    }
    if (stepCount >= STEPS_PER_YIELD) {
      stepCount = 0;
      yield;
    }
  }
  return similarities;
}

function* indexFeatures(
  profiles: readonly (TextProfile | null)[],
): SlicedTask<Map<string, number[]>> {
  const indexesByFeature = new Map<string, number[]>();
  const recordWork = createWorkMeter();
  for (let index = 0; index < profiles.length; index++) {
    profiles[index]?.features.forEach((_weight, feature) => {
      const indexes = indexesByFeature.get(feature);
      if (indexes) indexes.push(index);
      else indexesByFeature.set(feature, [index]);
    });
    if (recordWork(profiles[index]?.compactText ?? '')) yield;
  }
  return indexesByFeature;
}
