import type { ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 22,
  isOutlined = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isOutlined && styles.outlined, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={isDisabled ? 'mutedText' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  outlined: getSurfaceStyle(colors, radius.pill),
  disabled: { opacity: 0.5 },
}));
