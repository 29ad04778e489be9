import type { DiffLine, Summary } from '../types/diff';
import type { Snapshot, VerificationStatus } from '../types/records';
import type { DiffPalette } from '../types/settings';

/** A snapshot with its parsed diff and the result of verifying it. */
export interface ReportContent {
  snapshot: Snapshot;
  lines: DiffLine[];
  /** Null when the stored summary is unparsable. */
  summary: Summary | null;
  verificationStatus: VerificationStatus;
}

export interface HtmlReportOptions {
  palette: DiffPalette;
  /** Replaces each run of equal lines with its line count. */
  isAbridged: boolean;
}
