import type { TFunction } from 'i18next';

import { buildLineSegments } from '../highlight/buildLineSegments';
import { createHighlighter } from '../highlight/createHighlighter';
import { detectTextDirection } from '../highlight/detectTextDirection';
import { findChangeBlocks } from '../highlight/findChangeBlocks';
import type { LineSegment, TextSpan } from '../highlight/types';
import type { SlicedTask } from '../scheduling/slicedTask';
import type { DiffLine } from '../types/diff';
import { escapeHtml } from './escapeHtml';
import { LINE_MARKERS } from './lineMarkers';
import type { ReportContent } from './types';

export interface HtmlRows {
  /** One element per diff line or omitted run. */
  rows: string[];
  /** The number of characters in each row's line numbers and marker, with their spaces. */
  gutterLength: number;
}

const EQUAL_LINES_PER_STEP = 50;
/** A longer line may break across pages, since moving it whole would leave a large gap. */
const MAX_UNBROKEN_LINE_LENGTH = 320;

export function* renderHtmlRows(
  { snapshot, lines }: ReportContent,
  isAbridged: boolean,
  t: TFunction,
): SlicedTask<HtmlRows> {
  const blocks = findChangeBlocks(lines);
  const highlighter = createHighlighter(lines, blocks, snapshot);
  // No line number exceeds the length of the diff.
  const digitCount = String(lines.length).length;
  const rows: string[] = [];

  function* appendEqualRows(startIndex: number, endIndex: number): SlicedTask<void> {
    if (isAbridged) {
      if (endIndex > startIndex) rows.push(renderOmittedRow(endIndex - startIndex, t));
      return;
    }
    for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex++) {
      const line = lines[lineIndex];
      rows.push(renderLineRow(line, escapeHtml(line.text), digitCount));
      if (lineIndex % EQUAL_LINES_PER_STEP === 0) yield lineIndex / lines.length;
    }
  }

  let equalStartIndex = 0;
  for (const block of blocks) {
    yield* appendEqualRows(equalStartIndex, block.startIndex);
    for (let lineIndex = block.startIndex; lineIndex < block.endIndex; lineIndex++) {
      const line = lines[lineIndex];
      const { spans } = yield* highlighter.computeHighlight(lineIndex);
      rows.push(renderLineRow(line, renderChangedText(line, spans), digitCount));
      yield lineIndex / lines.length;
    }
    equalStartIndex = block.endIndex;
  }
  yield* appendEqualRows(equalStartIndex, lines.length);

  return { rows, gutterLength: formatGutter(null, null, ' ', digitCount).length };
}

function renderLineRow(line: DiffLine, textHtml: string, digitCount: number): string {
  const { type, sourceLineNo, revisedLineNo, text } = line;
  const gutter = formatGutter(sourceLineNo, revisedLineNo, LINE_MARKERS[type], digitCount);
  const className = text.length > MAX_UNBROKEN_LINE_LENGTH ? `row ${type} long` : `row ${type}`;
  return (
    `<div class="${className}"><div class="gutter">${gutter}</div>` +
    `<div class="text" dir="${detectTextDirection(text)}">${textHtml}</div></div>`
  );
}

function formatGutter(
  sourceLineNo: number | null,
  revisedLineNo: number | null,
  marker: string,
  digitCount: number,
): string {
  const sourceColumn = String(sourceLineNo ?? '').padStart(digitCount);
  const revisedColumn = String(revisedLineNo ?? '').padStart(digitCount);
  return ` ${sourceColumn} ${revisedColumn} ${marker} `;
}

function renderChangedText({ type, text }: DiffLine, spans: TextSpan[]): string {
  const tagName = type === 'insert' ? 'ins' : 'del';
  return buildLineSegments(text, { spans, matchSpans: [], showsLabels: true })
    .map((segment) => renderSegment(segment, tagName))
    .join('');
}

function renderSegment({ text, isChanged, label }: LineSegment, tagName: string): string {
  const labelHtml = label === null ? '' : `<bdi class="label">${escapeHtml(label)}</bdi>`;
  const html = escapeHtml(text) + labelHtml;
  return isChanged ? `<${tagName}>${html}</${tagName}>` : html;
}

function renderOmittedRow(lineCount: number, t: TFunction): string {
  return `<div class="omitted">${escapeHtml(t('report.omitted', { count: lineCount }))}</div>`;
}
