import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@lineproof/shared/errors/LineproofError';

import { Button } from './Button';
import { StatusPage } from './StatusMessage';

export function ErrorPage({ code, onRetry }: { code: ErrorCode; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon="alert-circle-outline"
      tone="danger"
      title={t(`errors.${code}.title`)}
      hint={t(`errors.${code}.hint`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </StatusPage>
  );
}
