import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ComparisonOptions } from '@lineproof/shared/types/diff';

import { Badge } from '../common/Badge';

export function OptionBadges({ options }: { options: ComparisonOptions }): ReactNode {
  const { t } = useTranslation();
  const { caseMode, whitespaceMode } = options;
  // A damaged snapshot can hold an unknown mode, which is shown as it is stored.
  return (
    <View style={styles.badges}>
      <Badge label={t(`options.case.${caseMode}`, { defaultValue: caseMode })} />
      <Badge label={t(`options.whitespace.${whitespaceMode}`, { defaultValue: whitespaceMode })} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
});
