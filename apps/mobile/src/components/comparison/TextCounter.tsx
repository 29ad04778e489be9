import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_LINE_COUNT, MAX_TEXT_BYTE_COUNT } from '@lineproof/shared/constants/limits';
import { formatByteCount } from '@lineproof/shared/i18n/formatters';
import type { TextMetrics } from '@lineproof/shared/text/measureText';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { SplitRow } from '../common/SplitRow';

export function TextCounter({ metrics }: { metrics: TextMetrics }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { lineCount, byteCount } = metrics;
  return (
    <View style={styles.counter}>
      <SplitRow>
        <CounterText isOverLimit={lineCount > MAX_LINE_COUNT}>
          {t('editor.lineCounter', { lineCount, limit: MAX_LINE_COUNT })}
        </CounterText>
        <CounterText isOverLimit={byteCount > MAX_TEXT_BYTE_COUNT}>
          {t('format.ratio', {
            value: formatByteCount(byteCount, t),
            limit: formatByteCount(MAX_TEXT_BYTE_COUNT, t),
          })}
        </CounterText>
      </SplitRow>
    </View>
  );
}

function CounterText(props: { isOverLimit: boolean; children: string }): ReactNode {
  return (
    <AppText
      variant={props.isOverLimit ? 'captionStrong' : 'caption'}
      color={props.isOverLimit ? 'dangerText' : 'mutedText'}
    >
      {props.children}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counter: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
