import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAppTheme } from '../../theme/useAppTheme';

/** Most loads end sooner, and a spinner would only flash. */
const APPEARANCE_DELAY_MS = 200;

export function LoadingIndicator(): ReactNode {
  const { colors } = useAppTheme();
  const { t } = useTranslation();
  return (
    <Animated.View entering={FadeIn.delay(APPEARANCE_DELAY_MS)} style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
