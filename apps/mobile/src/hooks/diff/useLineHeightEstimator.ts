import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { LINE_PADDING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';

/** In ems. Narrower than the real average, so that the estimate does not exceed the real height. */
const CHARACTER_WIDTH = 0.45;

/** Returns a function that estimates the height of a wrapped line of the user's text. */
export function useLineHeightEstimator(): (text: string) => number {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = useAppTheme().documentText;
  return useCallback(
    (text) => {
      const textWidth = text.length * CHARACTER_WIDTH * fontSize * fontScale;
      return Math.max(1, Math.ceil(textWidth / width)) * lineHeight * fontScale + 2 * LINE_PADDING;
    },
    [width, fontScale, fontSize, lineHeight],
  );
}
