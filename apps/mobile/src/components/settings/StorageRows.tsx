import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatByteCount } from '@lineproof/shared/i18n/formatters';
import type { StorageUsage } from '@lineproof/shared/types/repositories';

import type { AsyncValue } from '../../hooks/useAsyncValue';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function StorageRows({ usage }: { usage: AsyncValue<StorageUsage> }): ReactNode {
  const { t } = useTranslation();
  if (usage.status === 'failed') {
    const action = { label: t('common.retry'), onPress: usage.retry };
    return <Banner title={t('errors.loadFailed.title')} action={action} />;
  }
  const value = usage.status === 'loaded' ? usage.value : null;
  return (
    <RowGroup>
      <ListRow label={t('settings.storageUsed')}>
        <AppText color="mutedText">{value && formatByteCount(value.byteCount, t)}</AppText>
      </ListRow>
      {(['comparisonCount', 'snapshotCount'] as const).map((key) => (
        <ListRow key={key} label={t(`settings.${key}`)}>
          <AppText color="mutedText">{value && t('format.number', { value: value[key] })}</AppText>
        </ListRow>
      ))}
    </RowGroup>
  );
}
