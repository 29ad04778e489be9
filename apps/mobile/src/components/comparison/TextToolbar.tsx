import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { Button } from '../common/Button';

interface TextToolbarProps {
  isEmpty: boolean;
  isImporting: boolean;
  onImport(): void;
  onPaste(): void;
  onClear(): void;
}

export function TextToolbar({
  isEmpty,
  isImporting,
  onImport,
  onPaste,
  onClear,
}: TextToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <Button
        variant="plain"
        icon="document-attach-outline"
        label={isImporting ? t('editor.importing') : t('editor.importFile')}
        isBusy={isImporting}
        onPress={onImport}
      />
      <Button
        variant="plain"
        icon="clipboard-outline"
        label={t('editor.paste')}
        onPress={onPaste}
      />
      <Button
        variant="plain"
        color="mutedText"
        label={t('editor.clear')}
        isDisabled={isEmpty}
        onPress={onClear}
        style={styles.clear}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  clear: { marginLeft: 'auto' },
}));
