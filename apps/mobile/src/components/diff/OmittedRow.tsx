import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';

import type { LineRange } from '@lineproof/shared/highlight/types';

import type { DiffRowActions } from '../../hooks/diff/useDiffViewer';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface OmittedRowProps extends LineRange {
  actions: DiffRowActions;
  t: TFunction;
}

/** Stands for a run of equal lines under the Changes filter. */
export const OmittedRow = memo(function OmittedRow({
  startIndex,
  endIndex,
  actions,
  t,
}: OmittedRowProps): ReactNode {
  const styles = useStyles();
  const label = t('diff.showUnchanged', { count: endIndex - startIndex });
  return (
    <Touchable
      aria-label={label}
      onPress={() => actions.expandRange({ startIndex, endIndex })}
      style={styles.row}
    >
      <Icon name="chevron-expand-outline" size={16} color="accent" />
      <AppText variant="small" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.accentTint,
  },
  label: { flex: 1 },
}));
