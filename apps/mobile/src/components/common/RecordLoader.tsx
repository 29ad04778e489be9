import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AsyncValue } from '../../hooks/useAsyncValue';
import { goBack, goToLibrary } from '../../navigation/routes';
import { Button } from './Button';
import { ErrorPage } from './ErrorPage';
import { LoadingIndicator } from './LoadingIndicator';
import { NavigationBar } from './NavigationBar';
import { ScreenLayout } from './ScreenLayout';
import { StatusPage } from './StatusMessage';

interface RecordLoaderProps<StoredRecord> {
  record: AsyncValue<StoredRecord | null>;
  heading: string;
  missingMessage: { title: string; hint: string };
  children(record: StoredRecord): ReactNode;
}

/** Shows the loading, failed and missing states of a screen that presents one record. */
export function RecordLoader<StoredRecord>({
  record,
  heading,
  missingMessage,
  children,
}: RecordLoaderProps<StoredRecord>): ReactNode {
  const { t } = useTranslation();
  if (record.status === 'loaded' && record.value) return children(record.value);
  return (
    <ScreenLayout>
      <NavigationBar title={heading} onBack={goBack} />
      {record.status === 'loading' && <LoadingIndicator />}
      {record.status === 'failed' && <ErrorPage code="loadFailed" onRetry={record.retry} />}
      {record.status === 'loaded' && (
        <StatusPage icon="help-outline" {...missingMessage}>
          <Button label={t('common.goToLibrary')} onPress={goToLibrary} />
        </StatusPage>
      )}
    </ScreenLayout>
  );
}
