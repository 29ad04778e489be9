import { DIFF_COLORS } from '../constants/diffColors';
import type { DiffPalette } from '../types/settings';
import { PAGE_LAYOUT } from './pageLayout';

const TEXT_COLOR = '#111827';
const MUTED_COLOR = '#5B6472';
const BORDER_COLOR = '#CBD0D8';
const RULE_COLOR = '#E5E7EB';

/**
 * The fonts are system fonts, because printing does not wait for a font to load. No size is below
 * 8px, the minimum font size of Android's WebView. `gutterLength` is in characters.
 */
export function buildReportStyles(palette: DiffPalette, gutterLength: number): string {
  const { width, height, margins } = PAGE_LAYOUT;
  return `
@page { size: ${width}pt ${height}pt; margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt; }
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { padding: 0 1px; font: 11px/16px Menlo, "Droid Sans Mono", "DejaVu Sans Mono", monospace; font-variant-ligatures: none; color: ${TEXT_COLOR}; background: #FFFFFF; overflow-wrap: break-word; }
@media screen { body { max-width: 900px; margin: 0 auto; padding: 24px; } }

.heading { color: ${MUTED_COLOR}; letter-spacing: 1px; text-transform: uppercase; }
h1 { margin: 6px 0 12px; padding-bottom: 12px; border-bottom: 2px solid ${TEXT_COLOR}; font-size: 22px; line-height: 30px; white-space: pre-wrap; }
.field { padding: 2px 0; }
.field dt { float: left; color: ${MUTED_COLOR}; }
.field dd { min-height: 16px; margin-left: 15ch; white-space: pre-wrap; }
.summary dd, .verification dd { font-weight: bold; }
.note { margin-top: 8px; padding: 0; }
.note + .note { margin-top: 0; }
.note + .note dt { visibility: hidden; }
.note dd { padding-left: 8px; border-left: 2px solid ${BORDER_COLOR}; }
.notice { margin-top: 12px; padding: 8px 10px; border: 1px solid ${TEXT_COLOR}; font-weight: bold; }
.explanation { margin-top: 12px; color: ${MUTED_COLOR}; font-size: 9px; line-height: 13px; }
.legend { margin: 16px 0 6px; padding: 8px 0; border: solid ${BORDER_COLOR}; border-width: 1px 0; color: ${MUTED_COLOR}; font-size: 9px; }
.legend span { display: inline-block; margin-right: 6px; padding: 0 6px; }

.row { break-inside: avoid; }
.row.long { break-inside: auto; orphans: 1; }
.gutter { float: left; color: ${MUTED_COLOR}; white-space: pre; }
.text { min-height: 16px; margin-left: ${gutterLength}ch; padding: 0 1ch; border-left: 2px solid ${RULE_COLOR}; white-space: break-spaces; tab-size: 4; }
ins, del { text-decoration: none; }
.label { margin: 0 1px; padding: 0 2px; border: 1px solid; border-radius: 2px; background: #FFFFFF; font-size: 8px; white-space: nowrap; }
.omitted { padding: 3px 0; color: ${MUTED_COLOR}; font-size: 9px; text-align: center; break-inside: avoid; }
footer { margin-top: 6px; padding-top: 4px; border-top: 1px solid ${BORDER_COLOR}; color: ${MUTED_COLOR}; font-size: 9px; text-align: center; break-before: avoid; }
${buildChangeStyles('insert', 'ins', 'solid', palette)}
${buildChangeStyles('delete', 'del', 'dotted', palette)}
`;
}

/** The bold marker and `borderStyle` distinguish the two types in greyscale. */
function buildChangeStyles(
  type: 'insert' | 'delete',
  wordSelector: string,
  borderStyle: string,
  palette: DiffPalette,
): string {
  const colors = DIFF_COLORS[palette].light;
  const textColor = colors[`${type}Text`];
  return `
.${type} { background: ${colors[`${type}Line`]}; }
.${type} .gutter, .legend .${type} { color: ${textColor}; font-weight: bold; }
.${type} .text { border-left: 2px ${borderStyle} ${textColor}; }
.${type} .label { color: ${textColor}; }
${wordSelector} { border-bottom: 1px ${borderStyle} ${textColor}; background: ${colors[`${type}Word`]}; color: ${TEXT_COLOR}; }`;
}
