import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackInterception } from '../../hooks/useBackInterception';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, MAX_FORM_WIDTH, radius, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';

const ANIMATION_DURATION_MS = 220;

interface BottomSheetProps {
  title: string;
  closeLabel?: string;
  /** False when a stray tap on the backdrop must not close the sheet. */
  closesOnBackdrop?: boolean;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  onClose(): void;
}

/**
 * Pass it as the `sheet` of `ScreenLayout`. It is not a `Modal`, because iOS cannot present a share
 * sheet or another screen while a modal is being dismissed.
 */
export function BottomSheet({
  title,
  closeLabel,
  closesOnBackdrop = true,
  footer,
  onClose,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  useBackInterception(onClose);
  useAnnouncement(title);

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={styles.overlay}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + space.sm }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          disabled={!closesOnBackdrop}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <Button
              variant="plain"
              label={closeLabel ?? t('common.done')}
              maxFontScale={MAX_BAR_FONT_SCALE}
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
