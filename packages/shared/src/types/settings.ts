import type { CaseMode, WhitespaceMode } from './diff';

export const EXPORT_FORMATS = ['txt', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const TEXT_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

export const TEXT_FONTS = ['monospace', 'reading'] as const;
export type TextFont = (typeof TEXT_FONTS)[number];

export const DIFF_PALETTES = ['greenRed', 'blueOrange'] as const;
export type DiffPalette = (typeof DIFF_PALETTES)[number];

/** `automatic` selects `sideBySide` from the tablet breakpoint and `unified` below it. */
export const DIFF_LAYOUTS = ['automatic', 'unified', 'sideBySide'] as const;
export type DiffLayout = (typeof DIFF_LAYOUTS)[number];

/** Each property is stored under its own key. */
export interface Settings {
  defaultCaseMode: CaseMode;
  defaultWhitespaceMode: WhitespaceMode;
  lastExportFormat: ExportFormat;
  appearance: Appearance;
  textSize: TextSize;
  textFont: TextFont;
  showsCharacterLabels: boolean;
  diffPalette: DiffPalette;
  diffLayout: DiffLayout;
}
