import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Summary } from '@lineproof/shared/types/diff';

import { AppText } from '../common/AppText';

export function SummaryCounts({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const { inserted, deleted, equal } = summary;
  return (
    <AppText
      variant="code"
      color="mutedText"
      aria-label={t('summary.counts', { inserted, deleted, equal })}
    >
      <AppText variant="code" color="insertText">
        +{t('format.number', { value: inserted })}
      </AppText>{' '}
      <AppText variant="code" color="deleteText">
        −{t('format.number', { value: deleted })}
      </AppText>{' '}
      ={t('format.number', { value: equal })}
    </AppText>
  );
}
