import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiffAnnotations } from '@lineproof/shared/highlight/types';

import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';

/** The differences that the counts leave out. */
export function DiffNotices({ annotations }: { annotations: DiffAnnotations }): ReactNode {
  const { t } = useTranslation();
  const { ignoredSourceTextsByLineIndex, lineEndingDifference, finalNewlineSide } = annotations;
  const ignoredCount = ignoredSourceTextsByLineIndex.size;
  return (
    <>
      {ignoredCount > 0 && (
        <Notice symbol="≈" text={t('summary.ignored', { count: ignoredCount })} />
      )}
      {lineEndingDifference && (
        <Notice
          symbol="¶"
          text={t('summary.lineEndings', {
            source: t(`summary.lineEnding.${lineEndingDifference.source}`),
            revised: t(`summary.lineEnding.${lineEndingDifference.revised}`),
          })}
        />
      )}
      {finalNewlineSide && (
        <Notice
          symbol="¶"
          text={t('summary.finalNewline', { side: t(`sides.${finalNewlineSide}`) })}
        />
      )}
    </>
  );
}

function Notice({ symbol, text }: { symbol: string; text: string }): ReactNode {
  return (
    <View style={styles.notice}>
      <AppText aria-hidden variant="code" color="warningText" style={styles.symbol}>
        {symbol}
      </AppText>
      <AppText variant="caption" color="warningText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm },
  symbol: { lineHeight: 16 },
  text: { flex: 1 },
});
