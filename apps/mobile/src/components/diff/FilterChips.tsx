import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DiffFilter } from '@lineproof/shared/highlight/types';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, radius, space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const FILTERS: DiffFilter[] = ['all', 'changes', 'insert', 'delete', 'equal'];

interface FilterChipsProps {
  selectedFilter: DiffFilter;
  horizontalPadding: number;
  onSelect(filter: DiffFilter): void;
}

export function FilterChips({
  selectedFilter,
  horizontalPadding,
  onSelect,
}: FilterChipsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, { paddingHorizontal: horizontalPadding }]}
    >
      {FILTERS.map((filter) => {
        const isSelected = filter === selectedFilter;
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(filter)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="small"
                color={isSelected ? 'accentText' : 'text'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {t(`diff.filters.${filter}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6 },
  target: { justifyContent: 'center' },
  chip: {
    ...getSurfaceStyle(colors, radius.pill),
    paddingHorizontal: space.md - 1,
    paddingVertical: 6,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { fontWeight: '500', textAlign: 'center' },
}));
