import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportSnapshot, type ExportKind } from '@lineproof/shared/services/exportSnapshot';
import type { Snapshot } from '@lineproof/shared/types/records';

import { useDependencies } from '../providers/DependenciesProvider';
import { useSettings } from '../providers/SettingsProvider';
import { useCancellableTask, type CancellableTask } from './useCancellableTask';
import { useDialogs } from './useDialogs';

interface SnapshotExport {
  task: CancellableTask;
  runningKind: ExportKind | null;
  exportFile(kind: ExportKind): Promise<void>;
}

export function useSnapshotExport(snapshot: Snapshot): SnapshotExport {
  const dependencies = useDependencies();
  const { settings, updateSetting } = useSettings();
  const { showError } = useDialogs();
  const { t } = useTranslation();
  const task = useCancellableTask();
  const [lastKind, setLastKind] = useState<ExportKind | null>(null);

  async function exportFile(kind: ExportKind): Promise<void> {
    if (kind === 'txt' || kind === 'pdf') await updateSetting('lastExportFormat', kind);
    setLastKind(kind);
    const request = { snapshot, kind, t, palette: settings.diffPalette };
    await task
      .run((scheduler) => exportSnapshot(dependencies, request, scheduler))
      .catch(() => showError('reportFailed'));
  }

  return { task, runningKind: task.isRunning ? lastKind : null, exportFile };
}
