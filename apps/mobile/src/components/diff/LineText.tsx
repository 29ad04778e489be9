import type { ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { buildLineSegments } from '@lineproof/shared/highlight/buildLineSegments';
import { detectTextDirection } from '@lineproof/shared/highlight/detectTextDirection';
import { splitSegments } from '@lineproof/shared/highlight/splitSegments';
import type { LineSegment, TextSpan } from '@lineproof/shared/highlight/types';
import type { DiffLineType } from '@lineproof/shared/types/diff';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MONOSPACE_FONT } from '../../theme/metrics';

interface LineTextProps {
  text: string;
  type?: DiffLineType;
  spans?: readonly TextSpan[];
  matchSpans?: readonly TextSpan[];
  currentMatch?: TextSpan;
  showsLabels?: boolean;
  isSelectable?: boolean;
}

/** One line of the user's text, untransformed, in its own direction, with its highlights. */
export function LineText({
  text,
  type = 'equal',
  spans = [],
  matchSpans = [],
  currentMatch,
  showsLabels = false,
  isSelectable = false,
}: LineTextProps): ReactNode {
  const styles = useStyles();
  const directionStyle = styles[detectTextDirection(text)];
  const blocks = splitSegments(buildLineSegments(text, { spans, matchSpans, showsLabels }));

  function getSegmentStyle({ isChanged, matchIndex }: LineSegment): TextStyle | null {
    if (matchIndex !== null) {
      return matchSpans[matchIndex] === currentMatch ? styles.currentMatch : styles.match;
    }
    return isChanged && type !== 'equal' ? styles[type] : null;
  }

  function renderSegment(segment: LineSegment, index: number): ReactNode {
    const style = getSegmentStyle(segment);
    if (!style) return segment.text;
    return (
      <Text key={index} style={style}>
        {segment.text}
        {segment.label && <Text style={styles.label}>{segment.label}</Text>}
      </Text>
    );
  }

  return (
    <View style={styles.line}>
      {blocks.map((segments, index) => (
        <Text key={index} selectable={isSelectable} style={[styles.text, directionStyle]}>
          {segments.map(renderSegment)}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, documentText }) => ({
  line: { flex: 1, minWidth: 0 },
  text: { ...documentText, color: colors.text },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  insert: { borderRadius: 3, backgroundColor: colors.insertWord },
  delete: { borderRadius: 3, backgroundColor: colors.deleteWord },
  match: { borderRadius: 3, backgroundColor: colors.match, color: colors.matchText },
  currentMatch: {
    borderRadius: 3,
    backgroundColor: colors.currentMatch,
    color: colors.matchText,
    textDecorationLine: 'underline',
  },
  // Inverted, so that a label cannot be mistaken for the user's text.
  label: {
    borderRadius: 2,
    backgroundColor: colors.mutedText,
    color: colors.background,
    fontFamily: MONOSPACE_FONT,
    fontSize: Math.round(documentText.fontSize * 0.78),
  },
}));
