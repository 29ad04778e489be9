import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Summary } from '@lineproof/shared/types/diff';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/metrics';

/** The proportions of inserted, deleted and equal lines. It repeats counts that are shown as text. */
export function SummaryBar({ summary }: { summary: Summary }): ReactNode {
  const styles = useStyles();
  const { inserted, deleted, equal } = summary;
  return (
    <View aria-hidden style={styles.bar}>
      {inserted > 0 && <View style={[styles.inserted, { flexGrow: inserted }]} />}
      {deleted > 0 && <View style={[styles.deleted, { flexGrow: deleted }]} />}
      <View style={{ flexGrow: equal }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 6,
    marginTop: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  inserted: { minWidth: 4, backgroundColor: colors.insertMark },
  deleted: { minWidth: 4, backgroundColor: colors.deleteMark },
}));
