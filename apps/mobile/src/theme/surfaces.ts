import type { ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { MAX_FORM_WIDTH, radius, space } from './metrics';

/** The flat bordered surface of cards, fields and outline buttons. */
export function getSurfaceStyle(
  colors: Colors,
  borderRadius: number = radius.card,
): Pick<ViewStyle, 'backgroundColor' | 'borderColor' | 'borderWidth' | 'borderRadius'> {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius,
  };
}

/** The scrolling content of a form screen, centred on a tablet. */
export const FORM_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_FORM_WIDTH,
  padding: space.lg,
} as const satisfies ViewStyle;
