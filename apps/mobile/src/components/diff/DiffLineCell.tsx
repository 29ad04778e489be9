import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { FindMatch, LineHighlight } from '@lineproof/shared/highlight/types';
import type { DiffLine, Side } from '@lineproof/shared/types/diff';

import type { DiffRowActions } from '../../hooks/diff/useDiffViewer';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { LINE_PADDING, MONOSPACE_FONT, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LineNumber } from './LineNumber';
import { LineText } from './LineText';

const MARKERS = { insert: '+', delete: '−', equal: '\u00a0' } as const;
const IGNORED_DIFFERENCE_MARKER = '≈';

interface DiffLineCellProps {
  testID: string;
  line: DiffLine;
  lineIndex: number;
  /** The column, when side by side. Null shows both line numbers. */
  side: Side | null;
  digitCounts: Record<Side, number>;
  highlight: LineHighlight | undefined;
  /** The source spelling of an equal line that matches only under the options. */
  ignoredSourceText: string | undefined;
  endsRewrappedBlock: boolean;
  /** The other end of the move that this line begins. */
  moveTargetIndex: number | undefined;
  moveTargetLineNo: number | undefined;
  matches: FindMatch[] | undefined;
  currentMatch: FindMatch | undefined;
  showsLabels: boolean;
  actions: DiffRowActions;
  /** Passed in, because `useTranslation` would subscribe once for each row. */
  t: TFunction;
}

export const DiffLineCell = memo(function DiffLineCell(props: DiffLineCellProps): ReactNode {
  const { line, lineIndex, side, digitCounts, highlight, ignoredSourceText, actions } = props;
  const { moveTargetIndex, moveTargetLineNo, t } = props;
  const styles = useStyles();

  const hasIgnoredDifference = ignoredSourceText !== undefined;
  const showsSourceSpelling = side === 'source' && hasIgnoredDifference;
  const text = showsSourceSpelling ? ignoredSourceText : line.text;
  const isCompositionNoted = highlight?.differsOnlyInComposition && line.type === 'insert';
  const accessibilityLabel = [
    t(`diff.line.${line.type}`, {
      sourceLineNo: line.sourceLineNo,
      revisedLineNo: line.revisedLineNo,
    }),
    text || t('diff.line.blank'),
    ...(hasIgnoredDifference ? [t('diff.ignoredDifference')] : []),
  ].join('. ');

  return (
    <View testID={props.testID} style={[styles.cell, styles[line.type]]}>
      {moveTargetIndex !== undefined && (
        <Pressable
          role="link"
          onPress={() => actions.showMovedLine(moveTargetIndex)}
          style={({ pressed }) => [styles.moveLabel, pressed && styles.pressed]}
        >
          <Icon
            name={moveTargetIndex > lineIndex ? 'arrow-down' : 'arrow-up'}
            size={14}
            color="text"
          />
          <AppText variant="captionStrong" style={styles.moveText}>
            {t(line.type === 'delete' ? 'diff.movedTo' : 'diff.movedFrom', {
              lineNo: moveTargetLineNo,
            })}
          </AppText>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityActions={[{ name: 'activate', label: t('diff.line.inspect') }]}
        onAccessibilityAction={() => actions.inspectLine(lineIndex)}
        onPress={() => actions.inspectLine(lineIndex)}
        style={({ pressed }) => [styles.line, pressed && styles.pressed]}
      >
        {side !== 'revised' && (
          <LineNumber lineNo={line.sourceLineNo} digitCount={digitCounts.source} />
        )}
        {side !== 'source' && (
          <LineNumber lineNo={line.revisedLineNo} digitCount={digitCounts.revised} />
        )}
        <Text style={[styles.marker, styles[`${line.type}Marker`]]}>
          {hasIgnoredDifference ? IGNORED_DIFFERENCE_MARKER : MARKERS[line.type]}
        </Text>
        <LineText
          text={text}
          type={line.type}
          spans={highlight?.spans}
          matchSpans={showsSourceSpelling ? undefined : props.matches}
          currentMatch={props.currentMatch}
          showsLabels={props.showsLabels}
        />
      </Pressable>
      {(props.endsRewrappedBlock || isCompositionNoted) && (
        <AppText variant="caption" color="warningText" style={styles.note}>
          {t(props.endsRewrappedBlock ? 'diff.rewrapped' : 'diff.compositionOnly')}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, documentText }) => ({
  cell: { flex: 1, minWidth: 0 },
  insert: { backgroundColor: colors.insertLine },
  delete: { backgroundColor: colors.deleteLine },
  equal: {},
  line: {
    flexDirection: 'row',
    flexGrow: 1,
    paddingVertical: LINE_PADDING,
    paddingLeft: 2,
    paddingRight: space.sm,
  },
  pressed: { opacity: 0.6 },
  marker: { ...documentText, paddingHorizontal: 5, fontFamily: MONOSPACE_FONT },
  insertMarker: { color: colors.insertText },
  deleteMarker: { color: colors.deleteText },
  equalMarker: { color: colors.warningText },
  moveLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 32,
    paddingHorizontal: space.sm,
  },
  moveText: { flexShrink: 1, textDecorationLine: 'underline' },
  note: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.warningTint,
  },
}));
