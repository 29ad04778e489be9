import type { TFunction } from 'i18next';

import { formatSimilarity } from '../i18n/formatters';
import { formatCodePoint } from '../text/characters';
import type { Summary } from '../types/diff';
import { formatReportTimestamp } from './timestamps';
import type { ReportContent } from './types';

export interface HeaderField {
  name:
    | 'title'
    | 'frozen'
    | 'options'
    | 'summary'
    | 'lines'
    | 'algorithm'
    | 'hash'
    | 'verification'
    | 'note';
  label: string;
  /** Contains no line break, bidi control or control character other than tab. */
  value: string;
}

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const CONTROL_CHARACTER_PATTERN = /(?!\t)[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/**
 * The header of both reports. Each line of the note is a field of its own, so that no stored value
 * can start a line and imitate another field or a diff line.
 */
export function buildReportHeader(
  { snapshot, summary, verificationStatus }: ReportContent,
  t: TFunction,
): HeaderField[] {
  const buildField = (name: HeaderField['name'], value: string): HeaderField => ({
    name,
    label: t(`report.fields.${name}`),
    value: escapeControlCharacters(value),
  });
  const options = t('report.options', {
    caseMode: t(`options.case.${snapshot.caseMode}`),
    whitespaceMode: t(`options.whitespace.${snapshot.whitespaceMode}`),
  });
  const noteLines = snapshot.note === '' ? [] : snapshot.note.split(LINE_BREAK_PATTERN);

  return [
    buildField('title', snapshot.title),
    buildField('frozen', formatReportTimestamp(snapshot.frozenAt)),
    buildField('options', options),
    buildField('summary', formatSummaryField(summary, t)),
    buildField('lines', summary ? t('report.lines', { ...summary }) : t('report.unreadable')),
    buildField('algorithm', snapshot.algorithmVersion),
    buildField('hash', snapshot.contentHash),
    buildField('verification', t(`report.verification.${verificationStatus}`)),
    ...noteLines.map((noteLine) => buildField('note', noteLine)),
  ];
}

function formatSummaryField(summary: Summary | null, t: TFunction): string {
  if (summary === null) return t('report.unreadable');
  return t('report.summary', { ...summary, similarity: formatSimilarity(summary, t) });
}

/** Replaces, for example, a right-to-left override with `<U+202E>`. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    CONTROL_CHARACTER_PATTERN,
    (character) => `<${formatCodePoint(character.charCodeAt(0))}>`,
  );
}
