import type { TextStyle } from 'react-native';

import type { TextFont, TextSize } from '@lineproof/shared/types/settings';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, field: 10, card: 12, sheet: 20, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 48;
export const TABLET_MIN_WIDTH = 768;
export const MAX_CONTENT_WIDTH = 960;
export const MAX_FORM_WIDTH = 600;
/** Bars keep one row, as the platforms' own bars do, so their text scales less than content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Above and below each line of a diff or a frozen text. */
export const LINE_PADDING = 2;

export const MONOSPACE_FONT = 'NotoSansMono_400Regular';

export const textVariants = {
  largeTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  code: { fontSize: 13, lineHeight: 20, fontFamily: MONOSPACE_FONT },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export interface DocumentTextStyle {
  fontSize: number;
  lineHeight: number;
  fontFamily: string | undefined;
}

const MONOSPACE_FONT_SIZES: Record<TextSize, number> = {
  small: 11,
  medium: 13,
  large: 16,
  extraLarge: 19,
};

/** The style of the user's texts. The proportional font needs a larger size to read as well. */
export function getDocumentTextStyle(size: TextSize, font: TextFont): DocumentTextStyle {
  const fontSize = MONOSPACE_FONT_SIZES[size] + (font === 'reading' ? 2 : 0);
  return {
    fontSize,
    lineHeight: Math.round(fontSize * 1.5),
    fontFamily: font === 'monospace' ? MONOSPACE_FONT : undefined,
  };
}
