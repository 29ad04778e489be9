import type { ComparisonInput, ComparisonOptions, Side, Summary } from './diff';

export interface Comparison extends ComparisonInput {
  id: string;
  title: string;
  lastSummaryJson: string | null;
  createdAt: number;
  updatedAt: number;
}

export type ComparisonChanges = Partial<ComparisonInput & { title: string }>;

export interface Snapshot extends ComparisonInput {
  id: string;
  comparisonId: string | null;
  title: string;
  note: string;
  diffJson: string;
  summaryJson: string;
  algorithmVersion: string;
  contentHash: string;
  frozenAt: number;
}

/** A single-line extract of a stored text, in its original spelling, split around the match. */
export interface SearchExcerpt {
  side: Side;
  before: string;
  match: string;
  after: string;
}

export interface ComparisonListItem {
  id: string;
  title: string;
  sourceLineCount: number;
  revisedLineCount: number;
  /** Null when the comparison has never completed or the stored summary is unparsable. */
  summary: Summary | null;
  /** True when a text or an option changed after `summary` was computed. */
  isSummaryStale: boolean;
  updatedAt: number;
  /** Set only in search results that match in a text. */
  excerpt: SearchExcerpt | null;
}

export interface SnapshotListItem extends ComparisonOptions {
  id: string;
  title: string;
  note: string;
  /** Null when the stored summary is unparsable. */
  summary: Summary | null;
  frozenAt: number;
  /** Set only in search results that match in a text. */
  excerpt: SearchExcerpt | null;
}

export type VerificationStatus = 'verified' | 'mismatch';
