import type { ReactNode } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, space } from '../../theme/metrics';
import { AppText } from './AppText';

/** Clears the action bar and the Editor's counter. */
const BOTTOM_OFFSET = 128;

export function Toast({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <AppText variant="smallStrong" color="background" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  message: {
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    textAlign: 'center',
  },
}));
