import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** `tab` switches between views; `radio` selects a value. */
  segmentRole: 'tab' | 'radio';
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  getAccessibilityLabel?(value: Value): string;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  segmentRole,
  values,
  selectedValue,
  getLabel,
  getAccessibilityLabel = getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={segmentRole}
            aria-label={getAccessibilityLabel(value)}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? 'text' : 'mutedText'}
                style={styles.label}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.field - 2,
  },
  selectedFace: { backgroundColor: colors.selectedSegment, borderColor: colors.border },
  label: { textAlign: 'center' },
}));
