import type { DiffLineType } from '../types/diff';

export const LINE_MARKERS: Record<DiffLineType, string> = { insert: '+', delete: '-', equal: ' ' };
