import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONE_COLORS } from '../../theme/colors';
import { MIN_TARGET_SIZE, radius, space } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface BannerProps {
  title: string;
  hint?: string;
  tone?: 'danger' | 'warning';
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

/** An inline problem message, which the screen reader announces. */
export function Banner({
  title,
  hint,
  tone = 'danger',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { colors } = useAppTheme();
  const { t } = useTranslation();
  const { text, tint } = TONE_COLORS[tone];
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Icon name={tone === 'danger' ? 'alert-circle' : 'warning'} size={18} color={text} />
      <View style={styles.message}>
        <AppText variant="smallStrong" color={text}>
          {title}
        </AppText>
        {hint && <AppText variant="caption">{hint}</AppText>}
      </View>
      {action && <Button variant="plain" color={text} style={styles.action} {...action} />}
      {onDismiss && (
        <IconButton icon="close" color={text} label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.field,
  },
  message: { flex: 1, gap: 2, padding: space.sm },
  action: { maxWidth: '40%' },
});
