import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChangeNavigation } from '../../hooks/diff/useChangeNavigation';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, MAX_BAR_FONT_SCALE, radius, space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

/** The height that a list must leave free for `FloatingChangeStepper`. */
export const FLOATING_STEPPER_CLEARANCE = 64;

function formatPosition({ currentIndex, blockCount }: ChangeNavigation, t: TFunction): string {
  return currentIndex === null
    ? t('diff.changeCount', { count: blockCount })
    : t('format.position', { position: currentIndex + 1, total: blockCount });
}

export function ChangeStepper({ changes }: { changes: ChangeNavigation }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isDisabled = changes.blockCount === 0;
  const color = isDisabled ? 'mutedText' : 'accent';
  const position = formatPosition(changes, t);
  return (
    <View style={styles.stepper}>
      <IconButton
        isOutlined
        icon="chevron-up"
        color="accent"
        label={t('diff.jumpToPreviousChange')}
        isDisabled={isDisabled}
        onPress={changes.showPrevious}
      />
      <Touchable
        aria-label={t('diff.jumpToNextChange')}
        accessibilityValue={{ text: position }}
        disabled={isDisabled}
        onPress={changes.showNext}
        style={[styles.next, isDisabled && styles.disabled]}
      >
        <Icon name="chevron-down" color={color} />
        <View>
          <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('diff.nextChange')}
          </AppText>
          <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {position}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

/** For a screen whose action bar is taken by other buttons. */
export function FloatingChangeStepper({ changes }: { changes: ChangeNavigation }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  if (changes.blockCount === 0) return null;
  return (
    <View style={styles.floating}>
      <IconButton
        icon="chevron-up"
        color="accent"
        label={t('diff.jumpToPreviousChange')}
        onPress={changes.showPrevious}
      />
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatPosition(changes, t)}
      </AppText>
      <IconButton
        icon="chevron-down"
        color="accent"
        label={t('diff.jumpToNextChange')}
        onPress={changes.showNext}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  next: {
    ...getSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: BUTTON_HEIGHT,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  disabled: { opacity: 0.6 },
  floating: {
    ...getSurfaceStyle(colors, radius.pill),
    position: 'absolute',
    right: space.xl,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
}));
