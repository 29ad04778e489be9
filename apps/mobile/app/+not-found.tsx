import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../src/components/common/Button';
import { ScreenLayout } from '../src/components/common/ScreenLayout';
import { StatusPage } from '../src/components/common/StatusMessage';
import { goToLibrary } from '../src/navigation/routes';

export default function UnknownLinkRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <StatusPage
        icon="link-outline"
        title={t('problems.notFound.title')}
        hint={t('problems.notFound.hint')}
      >
        <Button label={t('common.goToLibrary')} onPress={goToLibrary} />
      </StatusPage>
    </ScreenLayout>
  );
}
