import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExportKind } from '@lineproof/shared/services/exportSnapshot';
import type { ExportFormat } from '@lineproof/shared/types/settings';

import { MAX_BAR_FONT_SCALE } from '../../theme/metrics';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';

const BUTTONS = [
  { format: 'txt', icon: 'document-text-outline', labelKey: 'snapshot.exportText' },
  { format: 'pdf', icon: 'share-outline', labelKey: 'snapshot.exportPdf' },
] as const;

interface ExportButtonsProps {
  primaryFormat: ExportFormat;
  runningKind: ExportKind | null;
  onExport(format: ExportFormat): void;
}

export function ExportButtons({
  primaryFormat,
  runningKind,
  onExport,
}: ExportButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBar>
      {BUTTONS.map(({ format, icon, labelKey }) => (
        <Button
          key={format}
          variant={format === primaryFormat ? 'primary' : 'secondary'}
          icon={icon}
          label={t(labelKey)}
          isBusy={format === runningKind}
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => onExport(format)}
          style={styles.button}
        />
      ))}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: 6 } });
