import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { splitLines } from '@lineproof/shared/text/splitLines';
import { HEADER_INDEX, type RowSource } from '@lineproof/shared/viewport/types';

import { useLineHeightEstimator } from '../../hooks/diff/useLineHeightEstimator';
import { useRowWindow } from '../../hooks/diff/useRowWindow';
import { space } from '../../theme/metrics';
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

  if (lines.length === 0) {
    return (
      <ScrollView>
        {header}
        <StatusMessage icon="document-outline" title={t('snapshot.emptyText')} />
      </ScrollView>
    );
  }
  const digitCount = String(lines.length).length;
  return (
    <WindowedList
      rowWindow={rowWindow}
      header={header}
      stickyBar={stickyBar}
      renderRow={(index) => (
        <FrozenLine text={lines[index]} lineNo={index + 1} digitCount={digitCount} />
      )}
    />
  );
}

interface FrozenLineProps {
  text: string;
  lineNo: number;
  digitCount: number;
}

const FrozenLine = memo(function FrozenLine({ text, lineNo, digitCount }: FrozenLineProps) {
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
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.sm, paddingVertical: 2 },
});
