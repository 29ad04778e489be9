import { z } from 'zod';

import { parseJson } from './parseJson';
import type { Summary } from '../types/diff';

const countSchema = z.int().nonnegative();

const summarySchema: z.ZodType<Summary> = z.object({
  sourceLines: countSchema,
  revisedLines: countSchema,
  inserted: countSchema,
  deleted: countSchema,
  equal: countSchema,
  similarityPct: z.number().min(0).max(100),
  elapsedMs: countSchema,
});

/** Returns null when `json` is null, malformed or not a `Summary`. */
export function parseSummaryJson(json: string | null): Summary | null {
  return summarySchema.safeParse(parseJson(json)).data ?? null;
}
