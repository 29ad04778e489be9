import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, radius, space } from '../../theme/metrics';
import { getSurfaceStyle } from '../../theme/surfaces';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus'> {
  placeholder: string;
  value: string;
  onChangeText(query: string): void;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={18} color="mutedText" />
      <AppTextInput
        isBordered={false}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="mutedText"
          label={t('records.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    ...getSurfaceStyle(colors, radius.field),
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
  },
  input: { flex: 1, minWidth: 0, paddingHorizontal: space.sm },
}));
