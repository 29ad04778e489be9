import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DiffAnnotations } from '@lineproof/shared/highlight/types';
import {
  describeSummary,
  formatSimilarity,
  hasDifferences,
} from '@lineproof/shared/i18n/formatters';
import type { Summary } from '@lineproof/shared/types/diff';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { AppText } from '../common/AppText';
import { SplitRow } from '../common/SplitRow';
import { DiffNotices } from './DiffNotices';
import { SummaryBar } from './SummaryBar';

interface SummaryCardProps {
  summary: Summary;
  annotations: DiffAnnotations | null;
}

export function SummaryCard({ summary, annotations }: SummaryCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const similarity = formatSimilarity(summary, t);
  const { elapsedMs } = summary;
  const isDifferent = hasDifferences(summary);
  return (
    <View style={styles.card}>
      <View accessible aria-label={describeSummary(summary, t)}>
        <SplitRow>
          <View style={styles.headline}>
            <AppText variant={isDifferent ? 'figure' : 'title'}>
              {isDifferent ? similarity : t('summary.noDifferences')}
            </AppText>
            <AppText variant="caption" color="mutedText">
              {isDifferent
                ? t('summary.similar', { elapsedMs })
                : t('summary.identical', { similarity, elapsedMs })}
            </AppText>
          </View>
          <View style={styles.counts}>
            <Count
              sign="+"
              value={summary.inserted}
              label={t('summary.inserted')}
              color="insertText"
            />
            <Count
              sign="−"
              value={summary.deleted}
              label={t('summary.deleted')}
              color="deleteText"
            />
            <Count sign="" value={summary.equal} label={t('summary.equal')} color="text" />
          </View>
        </SplitRow>
      </View>
      <SummaryBar summary={summary} />
      {annotations && <DiffNotices annotations={annotations} />}
    </View>
  );
}

function Count(props: { sign: string; value: number; label: string; color: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="heading" color={props.color}>
        {props.sign + t('format.number', { value: props.value })}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {props.label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...getSurfaceStyle(colors),
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: 14,
    paddingTop: 10,
  },
  headline: { maxWidth: '100%' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, maxWidth: '100%' },
}));
