import { useTranslation } from 'react-i18next';

import type { SnapshotListItem } from '@lineproof/shared/types/records';

import { openSnapshot } from '../../navigation/routes';
import { useRepositories } from '../../providers/RepositoriesProvider';
import { useActionLock } from '../useActionLock';
import { useRecordDeletion } from '../useRecordDeletion';
import { useRecordList, type RecordListState } from '../useRecordList';

interface SnapshotsScreenState {
  list: RecordListState<SnapshotListItem>;
  openSnapshot(item: SnapshotListItem): void;
  deleteSnapshot(item: SnapshotListItem): void;
}

export function useSnapshotsScreen(): SnapshotsScreenState {
  const { snapshots } = useRepositories();
  const { t } = useTranslation();
  const runExclusive = useActionLock();
  const list = useRecordList(snapshots);
  const deleteRecord = useRecordDeletion(snapshots, t('snapshots.deleteHint'));

  return {
    list,
    openSnapshot: (item) => runExclusive(() => openSnapshot(item.id)),
    deleteSnapshot: (item) => runExclusive(() => deleteRecord(item).then(list.reload)),
  };
}
