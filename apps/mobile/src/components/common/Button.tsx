import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, radius, space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'plain';
  /** The colour of a secondary or plain button's label. */
  color?: ColorName;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color = 'accent',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  maxFontScale,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const enabledColor = variant === 'primary' ? 'accentText' : color;
  const contentColor = isDisabled ? 'mutedText' : enabledColor;
  const disabledStyle = variant === 'plain' ? styles.disabledPlain : styles.disabled;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && disabledStyle, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        icon && <Icon name={icon} color={contentColor} />
      )}
      <AppText
        variant={variant === 'plain' ? 'smallStrong' : 'bodyStrong'}
        color={contentColor}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const FILLED_SHAPE = {
  minHeight: BUTTON_HEIGHT,
  paddingHorizontal: space.md,
  paddingVertical: space.xs,
  borderRadius: radius.card,
};

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  primary: { ...FILLED_SHAPE, backgroundColor: colors.accent },
  secondary: { ...FILLED_SHAPE, ...getSurfaceStyle(colors) },
  plain: { paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.track },
  disabledPlain: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
