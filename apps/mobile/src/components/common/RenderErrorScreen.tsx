import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goToLibrary } from '../../navigation/routes';
import { Button } from './Button';
import { ScreenLayout } from './ScreenLayout';
import { StatusPage } from './StatusMessage';

/** Routes export it as `ErrorBoundary`. It omits the error's message, which can hold user text. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <StatusPage
        icon="alert-circle-outline"
        tone="danger"
        title={t('problems.renderError.title')}
        hint={t('problems.renderError.hint')}
      >
        <Button label={t('common.retry')} onPress={retry} />
        <Button variant="secondary" label={t('common.goToLibrary')} onPress={goToLibrary} />
      </StatusPage>
    </ScreenLayout>
  );
}
