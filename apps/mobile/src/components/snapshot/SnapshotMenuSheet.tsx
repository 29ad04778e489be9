import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportKind } from '@lineproof/shared/services/exportSnapshot';

import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface SnapshotMenuSheetProps {
  title: string;
  onExport(kind: ExportKind): void;
  /** Null once the comparison has been deleted. */
  onOpenComparison: (() => void) | null;
  onCreateComparison(): void;
  onOpenViewOptions(): void;
  onClose(): void;
}

export function SnapshotMenuSheet(props: SnapshotMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet title={props.title} onClose={props.onClose}>
      <RowGroup>
        <ListRow
          icon="contract-outline"
          label={t('snapshot.menu.changesPdf')}
          hint={t('snapshot.menu.changesPdfHint')}
          onPress={() => props.onExport('changesPdf')}
        />
        <ListRow
          icon="document-outline"
          label={t('snapshot.menu.sourceText')}
          onPress={() => props.onExport('sourceText')}
        />
        <ListRow
          icon="document-text-outline"
          label={t('snapshot.menu.revisedText')}
          onPress={() => props.onExport('revisedText')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label={t('snapshot.menu.verificationFile')}
          hint={t('snapshot.menu.verificationFileHint')}
          onPress={() => props.onExport('verificationFile')}
        />
      </RowGroup>
      <RowGroup>
        {props.onOpenComparison && (
          <ListRow
            icon="create-outline"
            label={t('snapshot.openComparison')}
            onPress={props.onOpenComparison}
          />
        )}
        <ListRow
          icon="duplicate-outline"
          label={t('snapshot.menu.newComparison')}
          onPress={props.onCreateComparison}
        />
        <ListRow
          icon="options-outline"
          label={t('viewOptions.title')}
          onPress={props.onOpenViewOptions}
        />
      </RowGroup>
    </BottomSheet>
  );
}
