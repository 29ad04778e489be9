import { alignRegion, type Alignment } from './alignRegion';
import { describeInvisibleCharacter } from './describeInvisibleCharacter';
import { findBlockIndex } from './findBlockIndex';
import { findMovedLines } from './findMovedLines';
import { highlightLinePair } from './highlightLinePair';
import { highlightReflowedLines } from './highlightReflowedLines';
import { memoizeTask } from './memoizeTask';
import { splitRegion } from './splitRegion';
import type { ChangeBlock, Highlighter, LineHighlight, TextSpan } from './types';
import { createLineKey } from '../diff/createLineKey';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions, DiffLine } from '../types/diff';

/** A node of a block's bisection tree. Only the leaves are aligned. */
interface RegionNode {
  region: Region;
  getChildren(): SlicedTask<RegionNode[] | null>;
  getAlignment(): SlicedTask<Alignment>;
}

const NO_HIGHLIGHT: LineHighlight = {
  spans: [],
  partnerIndex: null,
  differsOnlyInComposition: false,
};

export function createHighlighter(
  lines: readonly DiffLine[],
  blocks: readonly ChangeBlock[],
  options: ComparisonOptions,
): Highlighter {
  const highlights = new Map<number, LineHighlight>();
  const rootNodes = new Map<ChangeBlock, RegionNode>();
  const getMoves = memoizeTask(() => findMovedLines(lines, blocks, options));

  function createNode(region: Region): RegionNode {
    return {
      region,
      getChildren: memoizeTask(function* () {
        return (yield* splitRegion(lines, region))?.map(createNode) ?? null;
      }),
      getAlignment: memoizeTask(function* () {
        return yield* alignRegion(lines, region, yield* getMoves());
      }),
    };
  }

  function getRootNode(block: ChangeBlock): RegionNode {
    const node = rootNodes.get(block) ?? createNode(getBlockRegion(block));
    rootNodes.set(block, node);
    return node;
  }

  function* findLeaf(node: RegionNode, lineIndex: number): SlicedTask<RegionNode> {
    const children = yield* node.getChildren();
    const child = children?.find(({ region }) => containsLine(region, lineIndex));
    return child ? yield* findLeaf(child, lineIndex) : node;
  }

  function* highlightReflow(block: ChangeBlock, leaf: Region, region: Region): SlicedTask<void> {
    const { partnersByLineIndex } = yield* (yield* findLeaf(
      getRootNode(block),
      region.sourceStart,
    )).getAlignment();
    const moves = yield* getMoves();
    const context = addContextLines(region, leaf, getBlockRegion(block));
    const spansByLineIndex = yield* highlightReflowedLines(lines, context, options);
    for (const lineIndex of listLineIndexes(region)) {
      const spans = moves.has(lineIndex) ? [] : (spansByLineIndex.get(lineIndex) ?? []);
      const partnerIndex = partnersByLineIndex.get(lineIndex) ?? null;
      highlights.set(lineIndex, { spans, partnerIndex, differsOnlyInComposition: false });
    }
  }

  function* highlightPair(sourceIndex: number, revisedIndex: number): SlicedTask<void> {
    const sourceText = lines[sourceIndex].text;
    const revisedText = lines[revisedIndex].text;
    const differsOnlyInComposition =
      createLineKey(sourceText, options).normalize('NFC') ===
      createLineKey(revisedText, options).normalize('NFC');
    const { sourceSpans, revisedSpans } = yield* highlightLinePair(
      sourceText,
      revisedText,
      options,
    );
    highlights.set(sourceIndex, {
      spans: sourceSpans,
      partnerIndex: revisedIndex,
      differsOnlyInComposition,
    });
    highlights.set(revisedIndex, {
      spans: revisedSpans,
      partnerIndex: sourceIndex,
      differsOnlyInComposition,
    });
  }

  function getCachedHighlight(lineIndex: number): LineHighlight | undefined {
    return lines[lineIndex].type === 'equal' ? NO_HIGHLIGHT : highlights.get(lineIndex);
  }

  function* computeHighlight(lineIndex: number): SlicedTask<LineHighlight> {
    const cachedHighlight = getCachedHighlight(lineIndex);
    if (cachedHighlight) return cachedHighlight;

    const block = blocks[findBlockIndex(blocks, lineIndex)];
    const leaf = yield* findLeaf(getRootNode(block), lineIndex);
    const { partnersByLineIndex, reflowedRegions } = yield* leaf.getAlignment();
    yield;
    const reflowedRegion = reflowedRegions.find((region) => containsLine(region, lineIndex));
    const partnerIndex = partnersByLineIndex.get(lineIndex);
    if (reflowedRegion) {
      yield* highlightReflow(block, leaf.region, reflowedRegion);
    } else if (partnerIndex !== undefined) {
      yield* highlightPair(Math.min(lineIndex, partnerIndex), Math.max(lineIndex, partnerIndex));
    } else {
      highlights.set(lineIndex, {
        ...NO_HIGHLIGHT,
        spans: getUnpairedSpans(lines[lineIndex].text, options),
      });
    }
    return highlights.get(lineIndex)!;
  }

  function* collectPartners(node: RegionNode, partnerIndexes: Int32Array): SlicedTask<void> {
    const children = yield* node.getChildren();
    if (children) {
      for (const child of children) yield* collectPartners(child, partnerIndexes);
      return;
    }
    const { partnersByLineIndex } = yield* node.getAlignment();
    partnersByLineIndex.forEach((partnerIndex, lineIndex) => {
      partnerIndexes[lineIndex] = partnerIndex;
    });
    yield node.region.sourceEnd / lines.length;
  }

  function* pairAllLines(): SlicedTask<Int32Array> {
    const partnerIndexes = new Int32Array(lines.length).fill(-1);
    for (const block of blocks) {
      const hasBothSides =
        block.startIndex < block.insertStartIndex && block.insertStartIndex < block.endIndex;
      if (hasBothSides) yield* collectPartners(getRootNode(block), partnerIndexes);
    }
    return partnerIndexes;
  }

  return { getCachedHighlight, computeHighlight, pairAllLines };
}

/** A line that would look empty is highlighted whole, so that its characters are labelled. */
function getUnpairedSpans(text: string, options: ComparisonOptions): TextSpan[] {
  for (const character of text) {
    if (!describeInvisibleCharacter(character.codePointAt(0)!)) return [];
  }
  return createLineKey(text, options) === '' ? [] : [{ start: 0, end: text.length }];
}

/** A cut between leaves can fall inside a reflowed line, so the lines beyond it are compared too. */
function addContextLines(region: Region, leaf: Region, block: Region): Region {
  const context = { ...region };
  if (region.sourceStart === leaf.sourceStart && region.revisedStart === leaf.revisedStart) {
    context.sourceStart = Math.max(block.sourceStart, region.sourceStart - 2);
    context.revisedStart = Math.max(block.revisedStart, region.revisedStart - 2);
  }
  if (region.sourceEnd === leaf.sourceEnd && region.revisedEnd === leaf.revisedEnd) {
    context.sourceEnd = Math.min(block.sourceEnd, region.sourceEnd + 2);
    context.revisedEnd = Math.min(block.revisedEnd, region.revisedEnd + 2);
  }
  return context;
}

function getBlockRegion({ startIndex, insertStartIndex, endIndex }: ChangeBlock): Region {
  return {
    sourceStart: startIndex,
    sourceEnd: insertStartIndex,
    revisedStart: insertStartIndex,
    revisedEnd: endIndex,
  };
}

function containsLine(region: Region, lineIndex: number): boolean {
  return (
    (lineIndex >= region.sourceStart && lineIndex < region.sourceEnd) ||
    (lineIndex >= region.revisedStart && lineIndex < region.revisedEnd)
  );
}

function listLineIndexes(region: Region): number[] {
  const lineIndexes: number[] = [];
  for (let index = region.sourceStart; index < region.sourceEnd; index++) lineIndexes.push(index);
  for (let index = region.revisedStart; index < region.revisedEnd; index++) lineIndexes.push(index);
  return lineIndexes;
}
