export const CASE_MODES = ['sensitive', 'insensitive'] as const;
export type CaseMode = (typeof CASE_MODES)[number];

export const WHITESPACE_MODES = ['exact', 'trimLeading', 'trimTrailing', 'trimBoth'] as const;
export type WhitespaceMode = (typeof WHITESPACE_MODES)[number];

export const SIDES = ['source', 'revised'] as const;
export type Side = (typeof SIDES)[number];

/** The property that holds each side's text in `ComparisonInput`. */
export const TEXT_FIELDS = { source: 'sourceText', revised: 'revisedText' } as const;

export interface LineLocation {
  side: Side;
  lineNo: number;
}

export interface ComparisonOptions {
  caseMode: CaseMode;
  whitespaceMode: WhitespaceMode;
}

export interface ComparisonInput extends ComparisonOptions {
  sourceText: string;
  revisedText: string;
}

export type DiffLineType = 'insert' | 'delete' | 'equal';

/** Line numbers start at 1. The `text` of an equal line is the revised line. */
export interface DiffLine {
  type: DiffLineType;
  sourceLineNo: number | null;
  revisedLineNo: number | null;
  text: string;
}

export interface Summary {
  sourceLines: number;
  revisedLines: number;
  inserted: number;
  deleted: number;
  equal: number;
  similarityPct: number;
  elapsedMs: number;
}

/** A completed comparison with the exact input that produced it. */
export interface ComparisonRun {
  comparisonId: string;
  title: string;
  input: ComparisonInput;
  lines: DiffLine[];
  summary: Summary;
}
