import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRelativeDate } from '@lineproof/shared/i18n/formatters';
import type { ComparisonListItem } from '@lineproof/shared/types/records';

import { MAX_BAR_FONT_SCALE, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SplitRow } from '../common/SplitRow';
import { SummaryBar } from '../diff/SummaryBar';
import { SummaryCounts } from '../diff/SummaryCounts';
import { ExcerptText } from '../records/ExcerptText';

interface ComparisonCardContentProps {
  item: ComparisonListItem;
  nowMs: number;
}

export function ComparisonCardContent({ item, nowMs }: ComparisonCardContentProps): ReactNode {
  const { t } = useTranslation();
  const { summary, sourceLineCount, revisedLineCount } = item;
  return (
    <>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {item.title}
        </AppText>
        <AppText variant="small" color="mutedText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatRelativeDate(item.updatedAt, nowMs, t)}
        </AppText>
      </View>
      {item.excerpt && <ExcerptText excerpt={item.excerpt} />}
      <SplitRow>
        <AppText variant="small" color="mutedText">
          {t('library.lineCounts', { sourceLineCount, revisedLineCount })}
        </AppText>
        {summary ? (
          <SummaryCounts summary={summary} />
        ) : (
          <AppText variant="small" color="mutedText">
            {t('library.notCompared')}
          </AppText>
        )}
      </SplitRow>
      {summary && item.isSummaryStale && (
        <SplitRow>
          <Badge tone="warning" icon="create-outline" label={t('library.summaryStale')} />
        </SplitRow>
      )}
      {summary && <SummaryBar summary={summary} />}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  title: { flex: 1 },
});
