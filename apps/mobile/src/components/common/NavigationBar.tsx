import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface NavigationBarProps {
  title: string;
  /** Shown beside the back chevron. */
  backLabel?: string;
  onBack(): void;
}

/** `children` are the trailing actions. */
export function NavigationBar({
  title,
  backLabel,
  onBack,
  children,
}: PropsWithChildren<NavigationBarProps>): ReactNode {
  const { t } = useTranslation();
  const [backWidth, setBackWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={backLabel ?? t('common.back')}
        onPress={onBack}
        onLayout={(event) => setBackWidth(event.nativeEvent.layout.width)}
        style={styles.back}
      >
        <Icon name="chevron-back" size={26} color="accent" />
        {backLabel && (
          <AppText color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {backLabel}
          </AppText>
        )}
      </Touchable>
      <View style={styles.titleArea}>
        {/* The spacers centre the title on the screen, and give way to a long title. */}
        <View style={[styles.spacer, { width: Math.max(0, actionsWidth - backWidth) }]} />
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.spacer, { width: Math.max(0, backWidth - actionsWidth) }]} />
      </View>
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        style={styles.actions}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: MIN_TARGET_SIZE + space.xs,
    paddingHorizontal: space.xs,
  },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  titleArea: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  spacer: { flexShrink: 1 },
  title: { maxWidth: '100%', flexShrink: 0 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
