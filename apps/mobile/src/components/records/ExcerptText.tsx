import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import type { SearchExcerpt } from '@lineproof/shared/types/records';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../common/AppText';

export function ExcerptText({ excerpt }: { excerpt: SearchExcerpt }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <AppText variant="small" color="mutedText">
      <Text style={styles.side}>{t(`sides.${excerpt.side}`)} · </Text>
      {excerpt.before}
      <Text style={styles.match}>{excerpt.match}</Text>
      {excerpt.after}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  side: { fontWeight: '600' },
  match: { backgroundColor: colors.match, color: colors.matchText, fontWeight: '600' },
}));
