import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

interface ProgressSheetProps {
  title: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

export function ProgressSheet({ title, fraction, onCancel }: ProgressSheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const percent = Math.floor(fraction * 100);
  return (
    <BottomSheet
      title={title}
      closeLabel={t('common.cancel')}
      closesOnBackdrop={false}
      onClose={onCancel}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.row}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <AppText variant="code" color="mutedText">
          {t('format.wholePercent', { value: percent })}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  track: { flex: 1, height: space.sm, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: {
    minWidth: space.sm,
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
