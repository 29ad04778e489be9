import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { useAppTheme } from '../../theme/useAppTheme';
import { Icon, type IconName } from '../common/Icon';

interface IllustratedLine {
  width: DimensionValue;
  barColor: ColorName;
  change?: { icon: IconName; iconColor: ColorName; tint: ColorName };
}

const LINES: IllustratedLine[] = [
  { width: '58%', barColor: 'border' },
  {
    width: '66%',
    barColor: 'deleteWord',
    change: { icon: 'remove', iconColor: 'deleteText', tint: 'deleteLine' },
  },
  {
    width: '50%',
    barColor: 'insertWord',
    change: { icon: 'add', iconColor: 'insertText', tint: 'insertLine' },
  },
  { width: '62%', barColor: 'border' },
];

/** A miniature diff for empty states, with an optional emblem on its corner. */
export function DiffIllustration({ emblem }: { emblem?: IconName }): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.page}>
      {LINES.map(({ width, barColor, change }, index) => (
        <View key={index} style={[styles.line, change && { backgroundColor: colors[change.tint] }]}>
          <View style={styles.marker}>
            {change && <Icon name={change.icon} size={12} color={change.iconColor} />}
          </View>
          <View style={[styles.bar, { width, backgroundColor: colors[barColor] }]} />
        </View>
      ))}
      {emblem && (
        <View style={styles.emblem}>
          <Icon name={emblem} size={24} color="accentText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    ...getSurfaceStyle(colors),
    gap: 6,
    width: 168,
    marginBottom: space.sm,
    paddingVertical: 14,
  },
  line: { flexDirection: 'row', alignItems: 'center', height: 22 },
  marker: { alignItems: 'center', width: space.xxl },
  bar: { height: 7, borderRadius: radius.pill },
  emblem: {
    position: 'absolute',
    right: -space.lg,
    bottom: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
