import { useTranslation } from 'react-i18next';

import type { ComparisonListItem } from '@lineproof/shared/types/records';

import { openEditor, openSettings } from '../../navigation/routes';
import { useRepositories } from '../../providers/RepositoriesProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { useActionLock } from '../useActionLock';
import { useCreateComparison } from '../useCreateComparison';
import { useRecordDeletion } from '../useRecordDeletion';
import { useRecordList, type RecordListState } from '../useRecordList';

interface LibraryScreenState {
  list: RecordListState<ComparisonListItem>;
  createComparison(): void;
  openComparison(item: ComparisonListItem): void;
  deleteComparison(item: ComparisonListItem): void;
  openSettings(): void;
}

export function useLibraryScreen(): LibraryScreenState {
  const { comparisons } = useRepositories();
  const { settings } = useSettings();
  const { t } = useTranslation();
  const runExclusive = useActionLock();
  const list = useRecordList(comparisons);
  const createAndOpenComparison = useCreateComparison();
  const deleteRecord = useRecordDeletion(comparisons, t('library.deleteHint'));

  return {
    list,
    createComparison: () =>
      runExclusive(() =>
        createAndOpenComparison(t('comparison.untitled'), {
          sourceText: '',
          revisedText: '',
          caseMode: settings.defaultCaseMode,
          whitespaceMode: settings.defaultWhitespaceMode,
        }),
      ),
    openComparison: (item) => runExclusive(() => openEditor(item.id)),
    deleteComparison: (item) => runExclusive(() => deleteRecord(item).then(list.reload)),
    openSettings: () => runExclusive(openSettings),
  };
}
