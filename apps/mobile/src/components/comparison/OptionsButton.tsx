import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ComparisonOptions } from '@lineproof/shared/types/diff';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, MAX_BAR_FONT_SCALE, space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface OptionsButtonProps {
  options: ComparisonOptions;
  onPress(): void;
}

export function OptionsButton({ options, onPress }: OptionsButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const caseMode = t(`options.case.${options.caseMode}`);
  const whitespaceMode = t(`options.whitespace.${options.whitespaceMode}`);
  return (
    <Touchable
      aria-label={t('options.buttonLabel', { caseMode, whitespaceMode })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="options-outline" color="accent" />
      <View style={styles.labels}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {caseMode}
        </AppText>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {whitespaceMode}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    ...getSurfaceStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  labels: { flexShrink: 1 },
}));
