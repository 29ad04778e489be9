import { findInvisibleRuns, type InvisibleRun } from './findInvisibleRuns';
import { createClusterMask, expandToClusters, type ClusterMask } from './graphemes';
import type { LineSegment, TextSpan } from './types';

export interface LineSegmentOptions {
  /** The changed parts. Like `matchSpans`, they are sorted and disjoint. */
  spans: readonly TextSpan[];
  matchSpans: readonly TextSpan[];
  showsLabels: boolean;
}

interface LabelSpan extends TextSpan {
  label: string;
}

// Each segment is a native text run, so their number is bounded.
const MAX_SPAN_COUNT = 400;
const MAX_LABEL_COUNT = 200;
const MAX_LABELS_PER_CLUSTER = 3;

/** Cuts `text` into runs of uniform styling, at grapheme cluster boundaries only. */
export function buildLineSegments(text: string, options: LineSegmentOptions): LineSegment[] {
  if (options.spans.length === 0 && options.matchSpans.length === 0) {
    return [{ text, isChanged: false, matchIndex: null, label: null }];
  }
  const mask = createClusterMask(text);
  const spans = limitSpanCount(options.spans);
  const matchSpans = options.matchSpans.map((span) => expandToClusters(mask, span));
  const labelSpans = options.showsLabels ? findLabelSpans(text, mask, options.spans) : [];

  const cuts = new Set([text.length]);
  for (const span of [...spans, ...matchSpans, ...labelSpans]) cuts.add(span.start).add(span.end);
  cuts.delete(0);

  const findSpanIndex = createSpanCursor(spans);
  const findMatchIndex = createSpanCursor(matchSpans);
  const labelsByEnd = new Map(labelSpans.map(({ end, label }) => [end, label]));
  const ends = Array.from(cuts).sort((first, second) => first - second);
  return ends.map((end, index) => {
    const start = index === 0 ? 0 : ends[index - 1];
    return {
      text: text.slice(start, end),
      isChanged: findSpanIndex(start) !== null,
      matchIndex: findMatchIndex(start),
      label: labelsByEnd.get(end) ?? null,
    };
  });
}

/** Returns a lookup of the span that contains an offset. The offsets must not decrease. */
function createSpanCursor(spans: readonly TextSpan[]): (offset: number) => number | null {
  let index = 0;
  return (offset) => {
    while (index < spans.length && spans[index].end <= offset) index++;
    return index < spans.length && spans[index].start <= offset ? index : null;
  };
}

/** Merges the closest spans until at most `MAX_SPAN_COUNT` remain. */
function limitSpanCount(spans: readonly TextSpan[]): readonly TextSpan[] {
  let limitedSpans = spans;
  for (let maxGap = 1; limitedSpans.length > MAX_SPAN_COUNT; maxGap *= 2) {
    const mergedSpans: TextSpan[] = [];
    for (const { start, end } of limitedSpans) {
      const previousSpan = mergedSpans.at(-1);
      if (previousSpan && start - previousSpan.end <= maxGap) previousSpan.end = end;
      else mergedSpans.push({ start, end });
    }
    limitedSpans = mergedSpans;
  }
  return limitedSpans;
}

function findLabelSpans(text: string, mask: ClusterMask, spans: readonly TextSpan[]): LabelSpan[] {
  const labelSpans: LabelSpan[] = [];
  let clusterLabelCount = 0;
  for (const span of spans) {
    for (const run of findInvisibleRuns(text, mask, span)) {
      if (isSpacingBetweenChangedWords(text, span, run)) continue;
      const label = run.count > 1 ? `${run.character.label}×${run.count}` : run.character.label;
      const previousSpan = labelSpans.at(-1);
      if (previousSpan && run.start < previousSpan.end) {
        // The run is in the same cluster as the previous one.
        if (++clusterLabelCount <= MAX_LABELS_PER_CLUSTER) previousSpan.label += ` ${label}`;
      } else if (labelSpans.length < MAX_LABEL_COUNT) {
        labelSpans.push({ ...expandToClusters(mask, run), label });
        clusterLabelCount = 1;
      } else {
        return labelSpans;
      }
    }
  }
  return labelSpans;
}

/** Two spaces after a sentence in inserted text are visible and are not the point of the change. */
function isSpacingBetweenChangedWords(text: string, span: TextSpan, run: InvisibleRun): boolean {
  return text[run.start] === ' ' && run.start > span.start && run.end < span.end;
}
