import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatExactDate } from '@lineproof/shared/i18n/formatters';
import type { Side } from '@lineproof/shared/types/diff';
import type { SnapshotListItem } from '@lineproof/shared/types/records';

import type { AsyncValue } from '../../hooks/useAsyncValue';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

interface SnapshotLinksProps {
  snapshots: AsyncValue<SnapshotListItem[]>;
  onOpenSnapshot(id: string): void;
}

interface EditorMenuSheetProps extends SnapshotLinksProps {
  title: string;
  side: Side;
  isSideEmpty: boolean;
  onCopy(): void;
  onShare(): void;
  onStartNextRound(): void;
  onClose(): void;
}

export function EditorMenuSheet(props: EditorMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const side = t(`sides.${props.side}`);
  return (
    <BottomSheet title={props.title} onClose={props.onClose}>
      <RowGroup>
        <ListRow
          icon="copy-outline"
          label={t('editor.menu.copy', { side })}
          isDisabled={props.isSideEmpty}
          onPress={props.onCopy}
        />
        <ListRow
          icon="share-outline"
          label={t('editor.menu.share', { side })}
          isDisabled={props.isSideEmpty}
          onPress={props.onShare}
        />
        <ListRow
          icon="arrow-redo-outline"
          label={t('editor.menu.nextRound')}
          hint={t('editor.menu.nextRoundHint')}
          onPress={props.onStartNextRound}
        />
      </RowGroup>
      <Section title={t('snapshots.title')}>
        <SnapshotLinks snapshots={props.snapshots} onOpenSnapshot={props.onOpenSnapshot} />
      </Section>
    </BottomSheet>
  );
}

function SnapshotLinks({ snapshots, onOpenSnapshot }: SnapshotLinksProps): ReactNode {
  const { t } = useTranslation();
  if (snapshots.status === 'failed') {
    const action = { label: t('common.retry'), onPress: snapshots.retry };
    return <Banner title={t('errors.loadFailed.title')} action={action} />;
  }
  if (snapshots.status === 'loading' || snapshots.value.length === 0) {
    return (
      <AppText variant="small" color="mutedText">
        {snapshots.status === 'loading' ? t('common.loading') : t('editor.menu.noSnapshots')}
      </AppText>
    );
  }
  return (
    <RowGroup>
      {snapshots.value.map(({ id, frozenAt, note }) => (
        <ListRow
          key={id}
          icon="snow-outline"
          label={formatExactDate(frozenAt, t)}
          hint={note || undefined}
          onPress={() => onOpenSnapshot(id)}
        >
          <Icon name="chevron-forward" color="mutedText" />
        </ListRow>
      ))}
    </RowGroup>
  );
}
