import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { splitLines } from '@lineproof/shared/text/splitLines';
import { HEADER_INDEX, type RowSource } from '@lineproof/shared/viewport/types';

import { useLineHeightEstimator } from '../../hooks/diff/useLineHeightEstimator';
import { useRowWindow } from '../../hooks/diff/useRowWindow';
import { LINE_PADDING, space } from '../../theme/metrics';
import { StatusMessage } from '../common/StatusMessage';
import { LineNumber } from '../diff/LineNumber';
import { LineText } from '../diff/LineText';
import { WindowedList } from '../diff/WindowedList';

interface FrozenTextViewProps {
  text: string;
  header: ReactNode;
  stickyBar: ReactNode;
}

/** One side of a snapshot, read-only. */
export function FrozenTextView({ text, header, stickyBar }: FrozenTextViewProps): ReactNode {
  const { t } = useTranslation();
  const estimateLineHeight = useLineHeightEstimator();
  const lines = useMemo(() => splitLines(text), [text]);
  const rows = useMemo<RowSource>(
    () => ({
      rowCount: lines.length,
      hasHeader: true,
      getRowIndex: (lineIndex) => lineIndex,
      getLineIndex: (rowIndex) => rowIndex,
      estimateRowHeight: (rowIndex) => estimateLineHeight(lines[rowIndex]),
    }),
    [lines, estimateLineHeight],
  );
  const rowWindow = useRowWindow(rows, { lineIndex: HEADER_INDEX, inset: 0 });
  const renderRow = useCallback(
    (index: number) => (
      <FrozenLine text={lines[index]} lineNo={index + 1} digitCount={String(lines.length).length} />
    ),
    [lines],
  );

  if (lines.length === 0) {
    return (
      <ScrollView>
        {header}
        <StatusMessage icon="document-outline" title={t('snapshot.emptyText')} />
      </ScrollView>
    );
  }
  return (
    <WindowedList
      rowWindow={rowWindow}
      header={header}
      stickyBar={stickyBar}
      renderRow={renderRow}
    />
  );
}

interface FrozenLineProps {
  text: string;
  lineNo: number;
  digitCount: number;
}

function FrozenLine({ text, lineNo, digitCount }: FrozenLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={`${t('diff.line.plain', { lineNo })}. ${text || t('diff.line.blank')}`}
      style={styles.line}
    >
      <LineNumber lineNo={lineNo} digitCount={digitCount} />
      <LineText isSelectable text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: LINE_PADDING,
  },
});
