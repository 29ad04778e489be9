import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatExactDate } from '@lineproof/shared/i18n/formatters';
import type { Snapshot, VerificationStatus } from '@lineproof/shared/types/records';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { SplitRow } from '../common/SplitRow';
import { OptionBadges } from './OptionBadges';

const STATUS_BADGES = {
  verifying: { tone: 'neutral', icon: 'shield-outline' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
  mismatch: { tone: 'danger', icon: 'warning' },
} as const;

interface IntegrityCardProps {
  snapshot: Snapshot;
  status: VerificationStatus | 'verifying';
  onCopyHash(): void;
}

export function IntegrityCard({ snapshot, status, onCopyHash }: IntegrityCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.card, status === 'mismatch' && styles.mismatch]}>
      <SplitRow>
        <Badge label={t(`snapshot.status.${status}`)} {...STATUS_BADGES[status]} />
        <AppText variant="caption" color="mutedText">
          {t('snapshots.frozenAt', { date: formatExactDate(snapshot.frozenAt, t) })}
        </AppText>
      </SplitRow>
      {status === 'mismatch' && (
        <AppText variant="smallStrong" color="dangerText">
          {t('snapshot.mismatchHint')}
        </AppText>
      )}
      {snapshot.note !== '' && <AppText selectable>{snapshot.note}</AppText>}
      <OptionBadges options={snapshot} />
      <View style={styles.hashSection}>
        <View style={styles.hashRow}>
          <AppText
            variant="code"
            color="mutedText"
            aria-label={`${t('snapshot.hashLabel')}: ${snapshot.contentHash}`}
            style={styles.hash}
          >
            {snapshot.contentHash.replace(/.{8}(?!$)/g, '$& ')}
          </AppText>
          <IconButton
            icon="copy-outline"
            size={20}
            color="accent"
            label={t('snapshot.copyHash')}
            onPress={onCopyHash}
          />
        </View>
        <AppText variant="caption" color="mutedText">
          {t('snapshot.coverage')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { ...getSurfaceStyle(colors), flexGrow: 1, gap: space.sm, padding: 14 },
  mismatch: { borderColor: colors.dangerText },
  hashSection: { paddingTop: 2, borderTopWidth: 1, borderTopColor: colors.border },
  hashRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
  // Wraps the eight groups of digits into two equal lines.
  hash: { flex: 1, maxWidth: 250, fontSize: 11, lineHeight: 16 },
}));
