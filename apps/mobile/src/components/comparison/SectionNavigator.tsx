import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SectionPosition } from '@lineproof/shared/text/sectionedText';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface SectionNavigatorProps {
  position: SectionPosition;
  onPrevious(): void;
  onNext(): void;
  onGoToLine(): void;
}

export function SectionNavigator({
  position: { firstLineNo, lastLineNo, hasPrevious, hasNext },
  onPrevious,
  onNext,
  onGoToLine,
}: SectionNavigatorProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        color="accent"
        label={t('editor.section.previous')}
        isDisabled={!hasPrevious}
        onPress={onPrevious}
      />
      <Button
        variant="plain"
        label={t('editor.section.range', { firstLineNo, lastLineNo })}
        onPress={onGoToLine}
        style={styles.range}
      />
      <IconButton
        icon="chevron-forward"
        color="accent"
        label={t('editor.section.next')}
        isDisabled={!hasNext}
        onPress={onNext}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.accentTint },
  range: { flex: 1, paddingHorizontal: 0 },
}));
