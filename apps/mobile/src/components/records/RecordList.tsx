import { usePathname } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { MAX_SEARCH_RESULT_COUNT } from '@lineproof/shared/constants/limits';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RecordListState } from '../../hooks/useRecordList';
import { useScreenSize } from '../../hooks/useScreenSize';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { ErrorPage } from '../common/ErrorPage';
import { LoadingIndicator } from '../common/LoadingIndicator';
import { StatusPage } from '../common/StatusMessage';
import { SwipeableCard } from './SwipeableCard';

interface RecordListProps<Item> {
  list: RecordListState<Item>;
  emptyPage: ReactNode;
  renderContent(item: Item): ReactNode;
  onOpen(item: Item): void;
  onDelete(item: Item): void;
}

/** Reanimated's entering, exiting and layout animations follow the reduced-motion setting. */
export function RecordList<Item extends { id: string }>({
  list,
  emptyPage,
  renderContent,
  onOpen,
  onDelete,
}: RecordListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenSize();
  const { status, items, appliedQuery } = list;

  if (status === 'loading') return <LoadingIndicator />;
  if (status === 'failed') return <ErrorPage code="loadFailed" onRetry={list.reload} />;
  if (items.length === 0 && appliedQuery === '') {
    return <EmptyList onReload={list.reload}>{emptyPage}</EmptyList>;
  }
  if (items.length === 0) {
    return (
      <StatusPage
        icon="search-outline"
        title={t('records.noResults.title')}
        hint={t('records.noResults.hint', { query: appliedQuery })}
      />
    );
  }

  const columnCount = isWide ? 2 : 1;
  return (
    <Animated.FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[styles.cell, isWide && styles.halfWidth]}
        >
          <SwipeableCard onPress={() => onOpen(item)} onDelete={() => onDelete(item)}>
            {renderContent(item)}
          </SwipeableCard>
        </Animated.View>
      )}
      ListHeaderComponent={appliedQuery ? <ResultCount count={items.length} /> : null}
      // Reanimated supports item layout animations in one column only.
      itemLayoutAnimation={isWide ? undefined : LinearTransition}
      skipEnteringExitingAnimations
      onEndReached={list.loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** Reloads at each navigation, so that the empty state is gone before the user returns to it. */
function EmptyList({ onReload, children }: PropsWithChildren<{ onReload(): void }>): ReactNode {
  const pathname = usePathname();
  useEffect(() => onReload(), [onReload, pathname]);
  return children;
}

function ResultCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const message =
    count >= MAX_SEARCH_RESULT_COUNT
      ? t('records.resultsCapped', { limit: MAX_SEARCH_RESULT_COUNT })
      : t('records.resultCount', { count });
  useAnnouncement(message);
  return (
    <AppText variant="small" color="mutedText" style={styles.resultCount}>
      {message}
    </AppText>
  );
}

const CELL_PADDING = 6;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - CELL_PADDING, paddingBottom: space.md },
  cell: { padding: CELL_PADDING },
  halfWidth: { width: '50%' },
  resultCount: { paddingHorizontal: CELL_PADDING, paddingVertical: space.xs },
});
