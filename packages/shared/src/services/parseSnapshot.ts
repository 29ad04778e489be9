import { parseDiffJson } from '../schemas/parseDiffJson';
import { parseSummaryJson } from '../schemas/parseSummaryJson';
import type { DiffLine, Summary } from '../types/diff';
import type { Snapshot } from '../types/records';

/** A property is null when its stored JSON is malformed or has the wrong shape. */
export interface ParsedSnapshot {
  lines: DiffLine[] | null;
  summary: Summary | null;
}

export function parseSnapshot(snapshot: Snapshot): ParsedSnapshot {
  return {
    lines: parseDiffJson(snapshot.diffJson),
    summary: parseSummaryJson(snapshot.summaryJson),
  };
}
