import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { TextSpan } from './types';
import { runToCompletion, type SlicedTask } from '../scheduling/slicedTask';

/** Holds 1 at each offset of a text that lies inside a grapheme cluster. */
export type ClusterMask = Uint8Array;

// Each code unit outside these ranges (Latin, Greek, Cyrillic, punctuation, kana, Han and
// fullwidth forms) can join a neighbour. CRLF cannot occur in a line.
const JOINING_CHARACTER_PATTERN =
  /[^\u0000-\u02ff\u0370-\u0482\u2010-\u20cf\u2100-\u2bff\u3000-\u3029\u3041-\u3096\u30a0-\u9fff\uff01-\uff9d]/;

const CLUSTERS_PER_YIELD = 1_000;

export function* computeClusterMask(text: string): SlicedTask<ClusterMask> {
  const mask = new Uint8Array(text.length + 1);
  if (!JOINING_CHARACTER_PATTERN.test(text)) return mask;
  let offset = 0;
  let clusterCount = 0;
  for (const cluster of splitGraphemes(text)) {
    const end = offset + cluster.length;
    while (++offset < end) mask[offset] = 1;
    if (++clusterCount % CLUSTERS_PER_YIELD === 0) yield;
  }
  return mask;
}

export function createClusterMask(text: string): ClusterMask {
  return runToCompletion(computeClusterMask(text));
}

/** Returns the nearest cluster boundary at or before `offset`. */
export function findClusterStart(mask: ClusterMask, offset: number): number {
  let start = offset;
  while (mask[start] === 1) start--;
  return start;
}

/** Returns the nearest cluster boundary at or after `offset`. */
export function findClusterEnd(mask: ClusterMask, offset: number): number {
  let end = offset;
  while (mask[end] === 1) end++;
  return end;
}

export function expandToClusters(mask: ClusterMask, span: TextSpan): TextSpan {
  return { start: findClusterStart(mask, span.start), end: findClusterEnd(mask, span.end) };
}
