import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useAppTheme } from '../../theme/useAppTheme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, because the platform's switch is below the target size. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ListRow role="switch" aria-checked={isOn} label={label} onPress={() => onChange(!isOn)}>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.switchTrack, true: colors.accent }}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
