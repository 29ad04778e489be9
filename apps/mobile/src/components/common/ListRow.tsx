import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  label: string;
  hint?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress?(): void;
}

/** A row of a `RowGroup`. `children` trail the label. Without `onPress` it is static text. */
export function ListRow({
  label,
  hint,
  icon,
  isDisabled = false,
  onPress,
  children,
  ...accessibilityProps
}: PropsWithChildren<ListRowProps>): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color="accent" />}
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {hint && (
          <AppText variant="small" color="mutedText">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  labels: { flex: 1 },
  disabled: { opacity: 0.5 },
});
