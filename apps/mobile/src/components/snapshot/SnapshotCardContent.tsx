import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatExactDate } from '@lineproof/shared/i18n/formatters';
import type { SnapshotListItem } from '@lineproof/shared/types/records';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SplitRow } from '../common/SplitRow';
import { SummaryBar } from '../diff/SummaryBar';
import { SummaryCounts } from '../diff/SummaryCounts';
import { ExcerptText } from '../records/ExcerptText';
import { OptionBadges } from './OptionBadges';

export function SnapshotCardContent({ item }: { item: SnapshotListItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {item.title}
        </AppText>
        <AppText variant="small" color="mutedText">
          {t('snapshots.frozenAt', { date: formatExactDate(item.frozenAt, t) })}
        </AppText>
      </View>
      {item.note !== '' && (
        <AppText variant="small" numberOfLines={2}>
          {item.note}
        </AppText>
      )}
      {item.excerpt && <ExcerptText excerpt={item.excerpt} />}
      <SplitRow>
        <OptionBadges options={item} />
        {item.summary ? (
          <SummaryCounts summary={item.summary} />
        ) : (
          <Badge tone="danger" icon="alert-circle" label={t('snapshots.summaryUnreadable')} />
        )}
      </SplitRow>
      {item.summary && <SummaryBar summary={item.summary} />}
    </>
  );
}
