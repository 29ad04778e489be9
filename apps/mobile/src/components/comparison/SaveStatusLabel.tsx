import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SaveStatus } from '@lineproof/shared/services/createAutosaver';

import { MAX_BAR_FONT_SCALE, space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const STATUS_ICONS: Record<SaveStatus, IconName> = {
  saved: 'checkmark',
  saving: 'sync-outline',
  failed: 'alert-circle',
};

export function SaveStatusLabel({ status }: { status: SaveStatus }): ReactNode {
  const { t } = useTranslation();
  const color = status === 'failed' ? 'dangerText' : 'mutedText';
  return (
    <View style={styles.label}>
      <Icon name={STATUS_ICONS[status]} size={14} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t(`editor.saveStatus.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    // Holds the longest status, so that the screen's title does not move while the user types.
    minWidth: 76,
  },
});
