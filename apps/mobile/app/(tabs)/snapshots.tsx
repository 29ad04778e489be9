import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPage } from '../../src/components/common/StatusMessage';
import { DiffIllustration } from '../../src/components/records/DiffIllustration';
import { RecordList } from '../../src/components/records/RecordList';
import { RecordListLayout } from '../../src/components/records/RecordListLayout';
import { SnapshotCardContent } from '../../src/components/snapshot/SnapshotCardContent';
import { useSnapshotsScreen } from '../../src/hooks/screens/useSnapshotsScreen';

export { RenderErrorScreen as ErrorBoundary } from '../../src/components/common/RenderErrorScreen';

export default function SnapshotsRoute(): ReactNode {
  const { t } = useTranslation();
  const screen = useSnapshotsScreen();
  return (
    <RecordListLayout
      title={t('snapshots.title')}
      searchPlaceholder={t('snapshots.searchPlaceholder')}
      list={screen.list}
    >
      <RecordList
        list={screen.list}
        renderContent={(item) => <SnapshotCardContent item={item} />}
        onOpen={screen.openSnapshot}
        onDelete={screen.deleteSnapshot}
        emptyPage={
          <StatusPage
            illustration={<DiffIllustration emblem="snow" />}
            title={t('snapshots.empty.title')}
            hint={t('snapshots.empty.hint')}
          />
        }
      />
    </RecordListLayout>
  );
}
