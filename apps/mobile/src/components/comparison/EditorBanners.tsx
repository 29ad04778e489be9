import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  describeLimitViolation,
  type LimitViolation,
} from '@lineproof/shared/text/limitViolations';
import type { LineLocation } from '@lineproof/shared/types/diff';

import { space } from '../../theme/metrics';
import { Banner } from '../common/Banner';

interface EditorBannersProps {
  hasSaveFailed: boolean;
  violations: LimitViolation[];
  problem: { title: string; hint: string } | null;
  onRetrySave(): void;
  onShowLine(location: LineLocation): void;
  onDismissProblem(): void;
}

export function EditorBanners(props: EditorBannersProps): ReactNode {
  const { t } = useTranslation();
  if (!props.hasSaveFailed && !props.problem && props.violations.length === 0) return null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.area}
      contentContainerStyle={styles.content}
    >
      {props.hasSaveFailed && (
        <Banner
          title={t('errors.saveFailed.title')}
          hint={t('errors.saveFailed.hint')}
          action={{ label: t('common.retry'), onPress: props.onRetrySave }}
        />
      )}
      {props.problem && <Banner {...props.problem} onDismiss={props.onDismissProblem} />}
      {props.violations.map((violation) => (
        <Banner
          key={violation.side}
          title={describeLimitViolation(violation, t)}
          action={
            violation.limit === 'lineLength'
              ? { label: t('limits.showLine'), onPress: () => props.onShowLine(violation) }
              : undefined
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
