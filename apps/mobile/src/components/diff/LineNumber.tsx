import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, MONOSPACE_FONT, space } from '../../theme/metrics';

interface LineNumberProps {
  lineNo: number | null;
  /** The number of digits of the largest line number in the column. */
  digitCount: number;
}

/** Padding with no-break spaces gives the column its exact width at any font scale. */
export function LineNumber({ lineNo, digitCount }: LineNumberProps): ReactNode {
  const styles = useStyles();
  return (
    <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.number}>
      {String(lineNo ?? '').padStart(digitCount, '\u00a0')}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, documentText }) => ({
  number: {
    paddingLeft: space.xs + 2,
    color: colors.mutedText,
    fontFamily: MONOSPACE_FONT,
    fontSize: Math.min(12, documentText.fontSize - 2),
    lineHeight: documentText.lineHeight,
  },
}));
