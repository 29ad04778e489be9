import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineLocation } from '@lineproof/shared/types/diff';

import type { DiffViewer } from '../../hooks/diff/useDiffViewer';
import { BottomSheet } from '../common/BottomSheet';
import { ViewOptionsForm } from '../settings/ViewOptionsForm';
import { LineInspectorSheet } from './LineInspectorSheet';

interface DiffViewerSheetProps {
  viewer: DiffViewer;
  onEditLine?(location: LineLocation): void;
}

export function DiffViewerSheet({ viewer, onEditLine }: DiffViewerSheetProps): ReactNode {
  const { t } = useTranslation();
  if (viewer.sheet?.kind === 'line') {
    return (
      <LineInspectorSheet
        analysis={viewer.analysis}
        lineIndex={viewer.sheet.lineIndex}
        onEditLine={onEditLine}
        onClose={viewer.closeSheet}
      />
    );
  }
  return (
    <BottomSheet title={t('viewOptions.title')} onClose={viewer.closeSheet}>
      <ViewOptionsForm />
    </BottomSheet>
  );
}
