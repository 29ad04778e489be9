import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { getSurfaceStyle } from '../../theme/surfaces';

/** A card of rows with a separator between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { ...getSurfaceStyle(colors), overflow: 'hidden' },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
