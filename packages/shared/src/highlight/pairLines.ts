import type { LineProfile } from './createLineProfile';
import type { SlicedTask } from '../scheduling/slicedTask';

/** Indexes into the profile arrays. */
export interface LinePair {
  sourceIndex: number;
  revisedIndex: number;
  similarity: number;
}

const MIN_SIMILARITY = 0.42;
/** When one line replaces one line, their position is evidence too. */
const MIN_SOLE_PAIR_SIMILARITY = 0.25;
/** Just enough to pair, so that blank lines do not displace pairs with content. */
const BLANK_SIMILARITY = 0.43;
const STEPS_PER_YIELD = 5_000;

/**
 * Returns the non-crossing pairs with the highest total score, in order. A null profile excludes
 * its line. Takes O(n × m) time and space for n source and m revised lines.
 */
export function* pairLines(
  source: readonly (LineProfile | null)[],
  revised: readonly (LineProfile | null)[],
): SlicedTask<LinePair[]> {
  const similarities = yield* computeSimilarities(source, revised);
  yield;
  const isSolePair = source.length === 1 && revised.length === 1;
  const minSimilarity = isSolePair ? MIN_SOLE_PAIR_SIMILARITY : MIN_SIMILARITY;

  // scores[i * width + j] is the best total for source[i..] and revised[j..].
  const width = revised.length + 1;
  const scores = new Float64Array((source.length + 1) * width);
  for (let i = source.length - 1; i >= 0; i--) {
    for (let j = revised.length - 1; j >= 0; j--) {
      const cell = i * width + j;
      const similarity = similarities[i * revised.length + j];
      // Squaring prefers one close pair to two marginal ones.
      const pairScore = similarity < minSimilarity ? 0 : similarity * similarity;
      scores[cell] = Math.max(
        pairScore + scores[cell + width + 1],
        scores[cell + width],
        scores[cell + 1],
      );
    }
  }

  const pairs: LinePair[] = [];
  for (let i = 0, j = 0; i < source.length && j < revised.length;) {
    const cell = i * width + j;
    const similarity = similarities[i * revised.length + j];
    const pairedScore = similarity * similarity + scores[cell + width + 1];
    if (similarity >= minSimilarity && scores[cell] === pairedScore) {
      pairs.push({ sourceIndex: i++, revisedIndex: j++, similarity });
    } else if (scores[cell] === scores[cell + width]) i++;
    else j++;
  }
  return pairs;
}

/** Returns the cosine similarity of each pair of feature sets, with one row per source line. */
function* computeSimilarities(
  source: readonly (LineProfile | null)[],
  revised: readonly (LineProfile | null)[],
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
  profiles: readonly (LineProfile | null)[],
): SlicedTask<Map<string, number[]>> {
  const indexesByFeature = new Map<string, number[]>();
  for (let index = 0; index < profiles.length; index++) {
    profiles[index]?.features.forEach((_weight, feature) => {
      const indexes = indexesByFeature.get(feature);
      if (indexes) indexes.push(index);
      else indexesByFeature.set(feature, [index]);
    });
    if (index % 8 === 7) yield;
  }
  return indexesByFeature;
}
