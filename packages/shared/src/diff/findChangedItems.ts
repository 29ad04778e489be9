import { trimCommonEnds } from './trimCommonEnds';
import type { ChangedItems, Region } from './types';
import type { SlicedTask } from '../scheduling/slicedTask';

/** Finds a shortest edit script. Returns null when its length exceeds `maxEditDistance`. */
export function* findChangedItems(
  sourceKeys: readonly string[],
  revisedKeys: readonly string[],
  maxEditDistance: number,
): SlicedTask<ChangedItems | null> {
  const sourceChanged = new Uint8Array(sourceKeys.length);
  const revisedChanged = new Uint8Array(revisedKeys.length);
  const regions: Region[] = [
    {
      sourceStart: 0,
      sourceEnd: sourceKeys.length,
      revisedStart: 0,
      revisedEnd: revisedKeys.length,
    },
  ];
  for (let next = regions.pop(); next; next = regions.pop()) {
    const region = trimCommonEnds(sourceKeys, revisedKeys, next);
    const { sourceStart, sourceEnd, revisedStart, revisedEnd } = region;
    const n = sourceEnd - sourceStart;
    const m = revisedEnd - revisedStart;
    if (Math.abs(n - m) > maxEditDistance) return null;
    if (n === 0 || m === 0) {
      sourceChanged.fill(1, sourceStart, sourceEnd);
      revisedChanged.fill(1, revisedStart, revisedEnd);
      continue;
    }
    const offset = n + m + 1;
    const forward = new Int32Array(2 * offset + 1);
    const backward = new Int32Array(2 * offset + 1);
    const delta = n - m;
    const isOdd = delta % 2 !== 0;
    let splitX = -1;
    let splitY = -1;
    for (let d = 0; splitX < 0; d++) {
      if (2 * d - (isOdd ? 1 : 0) > maxEditDistance) return null;
      const low = Math.max(-d, d - 2 * m);
      const high = Math.min(d, 2 * n - d);
      for (let k = low; k <= high && splitX < 0; k += 2) {
        const i = offset + k;
        let x =
          k === -d || (k !== d && forward[i - 1] < forward[i + 1])
            ? forward[i + 1]
            : forward[i - 1] + 1;
        while (
          x < n &&
          x - k < m &&
          sourceKeys[sourceStart + x] === revisedKeys[revisedStart + x - k]
        )
          x++;
        forward[i] = x;
        if (isOdd && Math.abs(delta - k) < d && x + backward[offset + delta - k] >= n) {
          splitX = x;
          splitY = x - k;
        }
      }
      for (let k = low; k <= high && splitX < 0; k += 2) {
        const i = offset + k;
        let x =
          k === -d || (k !== d && backward[i - 1] < backward[i + 1])
            ? backward[i + 1]
            : backward[i - 1] + 1;
        while (
          x < n &&
          x - k < m &&
          sourceKeys[sourceEnd - 1 - x] === revisedKeys[revisedEnd - 1 - x + k]
        )
          x++;
        backward[i] = x;
        if (!isOdd && Math.abs(delta - k) <= d && x + forward[offset + delta - k] >= n) {
          splitX = n - x;
          splitY = m - (x - k);
        }
      }
      if (d % 8 === 7) yield;
    }
    regions.push(
      { ...region, sourceStart: sourceStart + splitX, revisedStart: revisedStart + splitY },
      { ...region, sourceEnd: sourceStart + splitX, revisedEnd: revisedStart + splitY },
    );
  }
  return { sourceChanged, revisedChanged };
}
