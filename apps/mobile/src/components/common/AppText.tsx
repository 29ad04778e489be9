import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { textVariants, type TextVariant } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  return <Text style={[textVariants[variant], { color: colors[color] }, style]} {...textProps} />;
}
