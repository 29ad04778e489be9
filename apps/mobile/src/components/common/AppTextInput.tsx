import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, radius, space, textVariants } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { useAppTheme } from '../../theme/useAppTheme';

interface AppTextInputProps extends TextInputProps {
  'aria-label': string;
  /** False when a parent draws the field's border. */
  isBordered?: boolean;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  isBordered = true,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, scheme } = useAppTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      // Android otherwise replaces the screen with a full-screen editor in landscape.
      disableFullscreenUI
      style={[styles.input, isBordered && styles.bordered, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  bordered: {
    ...getSurfaceStyle(colors, radius.field),
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));
