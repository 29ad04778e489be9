const ASSUMED_MAX_EDIT_DISTANCE = 5_000;
const SLOW_COST_THRESHOLD = 100_000_000;

/** Estimates the O((N + M) × D) cost before a run, when D is unknown. */
export function isComparisonSlow(sourceLineCount: number, revisedLineCount: number): boolean {
  const totalLineCount = sourceLineCount + revisedLineCount;
  const estimatedCost = totalLineCount * Math.min(totalLineCount, ASSUMED_MAX_EDIT_DISTANCE);
  return estimatedCost > SLOW_COST_THRESHOLD;
}
