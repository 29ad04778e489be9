import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/useAppTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative. The control that contains it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
