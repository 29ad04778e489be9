import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportKind } from '@lineproof/shared/services/exportSnapshot';
import { parseSnapshot } from '@lineproof/shared/services/parseSnapshot';
import { verifySnapshot } from '@lineproof/shared/services/verifySnapshot';
import type { DiffLine, Side, Summary } from '@lineproof/shared/types/diff';
import type { Snapshot, VerificationStatus } from '@lineproof/shared/types/records';
import type { ExportFormat } from '@lineproof/shared/types/settings';

import { goBack, returnToEditor } from '../../navigation/routes';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useRepositories } from '../../providers/RepositoriesProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { useDiffViewer, type DiffViewer } from '../diff/useDiffViewer';
import { useActionLock } from '../useActionLock';
import { useAnnouncement } from '../useAnnouncement';
import { useAsyncValue } from '../useAsyncValue';
import type { CancellableTask } from '../useCancellableTask';
import { useCopyText } from '../useCopyText';
import { useCreateComparison } from '../useCreateComparison';
import { useRecordDeletion } from '../useRecordDeletion';
import { useSnapshotExport } from '../useSnapshotExport';

export type SnapshotTab = 'diff' | Side;

const NO_LINES: DiffLine[] = [];

export interface SnapshotScreenState {
  snapshot: Snapshot;
  viewer: DiffViewer;
  isDiffReadable: boolean;
  summary: Summary | null;
  status: VerificationStatus | 'verifying';
  tab: SnapshotTab;
  isMenuOpen: boolean;
  primaryFormat: ExportFormat;
  exportTask: CancellableTask;
  runningExportKind: ExportKind | null;
  selectTab(tab: SnapshotTab): void;
  openMenu(): void;
  closeMenu(): void;
  openViewOptions(): void;
  copyHash(): void;
  exportFile(kind: ExportKind): void;
  openComparison: (() => void) | null;
  createComparison(): void;
  deleteSnapshot(): void;
}

export function useSnapshotScreen(snapshot: Snapshot): SnapshotScreenState {
  const { cryptography, uiScheduler } = useDependencies();
  const { snapshots } = useRepositories();
  const { settings } = useSettings();
  const { t } = useTranslation();
  const runExclusive = useActionLock();
  const copyText = useCopyText();
  const createAndOpenComparison = useCreateComparison();
  const deleteRecord = useRecordDeletion(snapshots, t('snapshots.deleteHint'));
  const snapshotExport = useSnapshotExport(snapshot);
  const [tab, setTab] = useState<SnapshotTab>('diff');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const parsed = useMemo(() => parseSnapshot(snapshot), [snapshot]);
  const viewer = useDiffViewer({
    input: snapshot,
    lines: parsed.lines ?? NO_LINES,
    hasScrollingHeader: true,
    opensAtFirstChange: false,
  });

  const verification = useAsyncValue(
    useCallback(async () => {
      // The screen appears first: encoding a large snapshot takes several frames.
      await uiScheduler.yieldToUi();
      return verifySnapshot(cryptography, snapshot, parsed);
    }, [uiScheduler, cryptography, snapshot, parsed]),
  );
  // A snapshot whose hash could not be computed is not presented as verified.
  const unverifiedStatus = verification.status === 'loading' ? 'verifying' : 'mismatch';
  const status = verification.status === 'loaded' ? verification.value : unverifiedStatus;
  useAnnouncement(status === 'verifying' ? null : t(`snapshot.status.${status}`));

  function runAction(action: () => Promise<void> | void): void {
    runExclusive(() => {
      setIsMenuOpen(false);
      return action();
    });
  }

  const { comparisonId } = snapshot;
  return {
    snapshot,
    viewer,
    isDiffReadable: parsed.lines !== null,
    summary: parsed.summary,
    status,
    tab,
    isMenuOpen,
    primaryFormat: settings.lastExportFormat,
    exportTask: snapshotExport.task,
    runningExportKind: snapshotExport.runningKind,
    selectTab(selectedTab) {
      viewer.find.close();
      setTab(selectedTab);
    },
    openMenu: () => runExclusive(() => setIsMenuOpen(true)),
    closeMenu: () => setIsMenuOpen(false),
    openViewOptions: () => runAction(viewer.openViewOptions),
    copyHash: () => runAction(() => copyText(snapshot.contentHash)),
    exportFile: (kind) => runAction(() => snapshotExport.exportFile(kind)),
    openComparison: comparisonId ? () => runAction(() => returnToEditor(comparisonId)) : null,
    createComparison: () => runAction(() => createAndOpenComparison(snapshot.title, snapshot)),
    deleteSnapshot: () =>
      runAction(async () => {
        if (await deleteRecord(snapshot)) goBack();
      }),
  };
}
