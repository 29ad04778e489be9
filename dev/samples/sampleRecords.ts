import type { ComparisonInput, ComparisonOptions } from '@lineproof/shared/types/diff';

import {
  ANNOUNCEMENT_TEXTS,
  CHAPTER_TEXTS,
  CONTRACT_TEXTS,
  DRAFT_TEXTS,
  PRICE_LIST_TEXTS,
  TENANCY_TEXTS,
} from './sampleTexts';

export interface SampleRecord {
  title: string;
  input: ComparisonInput;
  /** The time since the last edit. */
  ageHours: number;
  isCompared: boolean;
  /** When present, the result is also frozen with this note. */
  snapshotNote?: string;
}

const EXACT_OPTIONS: ComparisonOptions = { caseMode: 'sensitive', whitespaceMode: 'exact' };

export const SAMPLE_RECORDS: SampleRecord[] = [
  {
    title: 'Contract v2',
    input: { ...CONTRACT_TEXTS, ...EXACT_OPTIONS },
    ageHours: 0.4,
    isCompared: true,
    snapshotNote: 'As sent to the client before signing.',
  },
  {
    title: 'Chapter 7, editor’s pass',
    input: { ...CHAPTER_TEXTS, caseMode: 'insensitive', whitespaceMode: 'trimBoth' },
    ageHours: 24,
    isCompared: true,
    snapshotNote: '',
  },
  {
    title: 'Press release, final wording',
    input: { ...ANNOUNCEMENT_TEXTS, ...EXACT_OPTIONS },
    ageHours: 91.3,
    isCompared: true,
  },
  {
    title: 'Untitled comparison',
    input: { ...DRAFT_TEXTS, ...EXACT_OPTIONS },
    ageHours: 140.7,
    isCompared: false,
  },
  {
    title: 'Tenancy terms',
    input: { ...TENANCY_TEXTS, caseMode: 'sensitive', whitespaceMode: 'trimTrailing' },
    ageHours: 187.2,
    isCompared: true,
    snapshotNote: 'Checked against last year’s copy.',
  },
  {
    title: 'Price list',
    input: { ...PRICE_LIST_TEXTS, ...EXACT_OPTIONS },
    ageHours: 521.5,
    isCompared: true,
  },
];
