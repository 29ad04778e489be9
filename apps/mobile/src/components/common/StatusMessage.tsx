import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenSize } from '../../hooks/useScreenSize';
import { TONE_COLORS, type Tone } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusMessageProps {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
}

/** An empty or error state. `children` are its buttons. */
export function StatusMessage({
  title,
  hint,
  icon,
  tone = 'accent',
  illustration,
  children,
}: PropsWithChildren<StatusMessageProps>): ReactNode {
  const { colors } = useAppTheme();
  const { text, tint } = TONE_COLORS[tone];
  const { isShort } = useScreenSize();
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      {!isShort && illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[tint] }]}>
          <Icon name={icon} size={34} color={text} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        {hint && (
          <AppText color="mutedText" style={styles.centered}>
            {hint}
          </AppText>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A `StatusMessage` that fills its parent, and scrolls when it is taller. */
export function StatusPage(props: PropsWithChildren<StatusMessageProps>): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xxl },
  message: { alignItems: 'center', gap: space.lg, padding: space.xl },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: radius.pill,
  },
  texts: { gap: space.sm, width: '100%', maxWidth: 340 },
  centered: { textAlign: 'center' },
  actions: { gap: space.sm, minWidth: 120, maxWidth: '100%' },
});
