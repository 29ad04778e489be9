import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.md } });
