import { alignRegion, type Alignment } from './alignRegion';
import { memoizeTask } from './memoizeTask';
import { containsPosition } from './regions';
import { splitRegion } from './splitRegion';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';

/** A node of a section's bisection tree, which is built on demand. Only leaves are aligned. */
export interface RegionNode {
  region: Region;
  getChildren(): SlicedTask<RegionNode[] | null>;
  getAlignment(): SlicedTask<Alignment>;
}

export function createRegionTree(
  texts: readonly string[],
  region: Region,
  isPairable: (position: number) => boolean,
): RegionNode {
  return {
    region,
    getChildren: memoizeTask(function* () {
      const halves = yield* splitRegion(texts, region);
      return halves?.map((half) => createRegionTree(texts, half, isPairable)) ?? null;
    }),
    getAlignment: memoizeTask(() => alignRegion(texts, region, isPairable)),
  };
}

export function* findLeaf(node: RegionNode, position: number): SlicedTask<RegionNode> {
  const children = yield* node.getChildren();
  const child = children?.find(({ region }) => containsPosition(region, position));
  return child ? yield* findLeaf(child, position) : node;
}

export function* visitAlignments(
  root: RegionNode,
  visit: (alignment: Alignment) => void,
): SlicedTask<void> {
  const nodes = [root];
  for (let node = nodes.pop(); node; node = nodes.pop()) {
    const children = yield* node.getChildren();
    if (children) nodes.push(...children);
    else visit(yield* node.getAlignment());
    yield;
  }
}
