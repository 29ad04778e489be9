import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FIND_MATCH_COUNT } from '@lineproof/shared/highlight/findInDiff';

import type { DiffFind } from '../../hooks/diff/useDiffFind';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackInterception } from '../../hooks/useBackInterception';
import { MAX_BAR_FONT_SCALE, space } from '../../theme/metrics';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';

/** Replaces the navigation bar while Find is open. */
export function FindBar({ find }: { find: DiffFind }): ReactNode {
  const { t } = useTranslation();
  useBackInterception(find.close);
  return (
    <View style={styles.bar}>
      <View style={styles.fill}>
        <SearchField
          autoFocus
          placeholder={t('diff.find.placeholder')}
          value={find.query}
          onChangeText={find.setQuery}
        />
      </View>
      <Button
        variant="plain"
        label={t('common.done')}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={find.close}
      />
    </View>
  );
}

/** Replaces the action bar while Find is open, which puts it just above the keyboard. */
export function FindStepper({ find }: { find: DiffFind }): ReactNode {
  const { t } = useTranslation();
  const total = find.matches?.length ?? 0;
  const positionKey =
    total >= MAX_FIND_MATCH_COUNT ? 'diff.find.cappedPosition' : 'format.position';
  const position = t(positionKey, { position: find.currentIndex + 1, total });
  const status = find.matches && (total === 0 ? t('diff.find.noMatches') : position);
  useAnnouncement(status);
  return (
    <ActionBar>
      <AppText
        variant="smallStrong"
        color="mutedText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.status}
      >
        {status}
      </AppText>
      <IconButton
        isOutlined
        icon="chevron-up"
        color="accent"
        label={t('diff.find.previous')}
        isDisabled={total === 0}
        onPress={() => find.step(-1)}
      />
      <IconButton
        isOutlined
        icon="chevron-down"
        color="accent"
        label={t('diff.find.next')}
        isDisabled={total === 0}
        onPress={() => find.step(1)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  fill: { flex: 1 },
  status: { flex: 1, alignSelf: 'center' },
});
