import { addContextLines } from './addContextLines';
import { arrangeSections, type Arrangement } from './arrangeSections';
import { createRegionTree, findLeaf, visitAlignments, type RegionNode } from './createRegionTree';
import { describeInvisibleCharacter } from './describeInvisibleCharacter';
import { findBlockIndex } from './findBlockIndex';
import { findMovedLines } from './findMovedLines';
import { highlightLinePair } from './highlightLinePair';
import { highlightReflowedLines } from './highlightReflowedLines';
import { memoizeTask } from './memoizeTask';
import { containsPosition, hasBothSides, listPositions } from './regions';
import type { ChangeBlock, Highlighter, LineHighlight, TextSpan } from './types';
import { createLineKey } from '../diff/createLineKey';
import type { Region } from '../diff/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { ComparisonOptions, DiffLine } from '../types/diff';

interface ChangedLines extends Arrangement {
  /** False for a moved line and for an equal line between the blocks of a section. */
  isPairable(position: number): boolean;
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
  const treesBySection = new Map<Region, RegionNode>();

  const getChangedLines = memoizeTask(function* (): SlicedTask<ChangedLines> {
    const moves = yield* findMovedLines(lines, blocks, options);
    const arrangement = yield* arrangeSections(lines, blocks);
    function isPairable(position: number): boolean {
      const lineIndex = arrangement.lineIndexes[position];
      return lines[lineIndex].type !== 'equal' && !moves.has(lineIndex);
    }
    return { ...arrangement, isPairable };
  });

  function getTree({ texts, isPairable }: ChangedLines, section: Region): RegionNode {
    const tree = treesBySection.get(section) ?? createRegionTree(texts, section, isPairable);
    treesBySection.set(section, tree);
    return tree;
  }

  function* computeHighlight(lineIndex: number): SlicedTask<LineHighlight> {
    if (lines[lineIndex].type === 'equal') return NO_HIGHLIGHT;
    const cachedHighlight = highlights.get(lineIndex);
    if (cachedHighlight) return cachedHighlight;

    const changedLines = yield* getChangedLines();
    const { texts, lineIndexes, isPairable } = changedLines;
    const position = changedLines.positions[lineIndex];
    const section = changedLines.sections[findBlockIndex(blocks, lineIndex)];
    const leaf = yield* findLeaf(getTree(changedLines, section), position);
    const { partnersByPosition, reflowedRegions } = yield* leaf.getAlignment();
    yield;

    /** Keeps the result of an interleaved task that finished first. */
    function storeHighlight(linePosition: number, spans: TextSpan[]): void {
      if (highlights.has(lineIndexes[linePosition])) return;
      const partner = partnersByPosition.get(linePosition);
      highlights.set(lineIndexes[linePosition], {
        spans: isPairable(linePosition) ? spans : [],
        partnerIndex: partner === undefined ? null : lineIndexes[partner],
        differsOnlyInComposition:
          partner !== undefined && isCanonicallyEqual(texts[linePosition], texts[partner], options),
      });
    }

    const reflowedRegion = reflowedRegions.find((region) => containsPosition(region, position));
    const partnerPosition = partnersByPosition.get(position);
    if (reflowedRegion) {
      const context = addContextLines(texts, reflowedRegion, leaf.region, section);
      const spansByPosition = yield* highlightReflowedLines(texts, context, options);
      for (const linePosition of listPositions(reflowedRegion)) {
        storeHighlight(linePosition, spansByPosition.get(linePosition) ?? []);
        yield;
      }
    } else if (partnerPosition !== undefined) {
      const sourcePosition = Math.min(position, partnerPosition);
      const revisedPosition = Math.max(position, partnerPosition);
      const spans = yield* highlightLinePair(
        texts[sourcePosition],
        texts[revisedPosition],
        options,
      );
      storeHighlight(sourcePosition, spans.sourceSpans);
      yield;
      storeHighlight(revisedPosition, spans.revisedSpans);
    } else {
      storeHighlight(position, getUnpairedSpans(texts[position], options));
    }
    return highlights.get(lineIndex)!;
  }

  function* pairAllLines(): SlicedTask<Int32Array> {
    const partnerIndexes = new Int32Array(lines.length).fill(-1);
    const changedLines = yield* getChangedLines();
    const { sections, lineIndexes } = changedLines;
    for (let blockIndex = 0; blockIndex < sections.length; blockIndex++) {
      const section = sections[blockIndex];
      if (section === sections[blockIndex - 1] || !hasBothSides(section)) continue;
      yield* visitAlignments(getTree(changedLines, section), ({ partnersByPosition }) => {
        partnersByPosition.forEach((partner, position) => {
          partnerIndexes[lineIndexes[position]] = lineIndexes[partner];
        });
      });
    }
    return partnerIndexes;
  }

  return { computeHighlight, pairAllLines };
}

function isCanonicallyEqual(text: string, otherText: string, options: ComparisonOptions): boolean {
  const key = createLineKey(text, options);
  const otherKey = createLineKey(otherText, options);
  return key !== otherKey && key.normalize('NFC') === otherKey.normalize('NFC');
}

/** A line that would look empty is highlighted whole, so that its characters are labelled. */
function getUnpairedSpans(text: string, options: ComparisonOptions): TextSpan[] {
  for (const character of text) {
    if (!describeInvisibleCharacter(character.codePointAt(0)!)) return [];
  }
  return createLineKey(text, options) === '' ? [] : [{ start: 0, end: text.length }];
}
