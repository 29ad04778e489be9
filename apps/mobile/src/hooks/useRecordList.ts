import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { SEARCH_DEBOUNCE_MS } from '@lineproof/shared/constants/limits';
import type { RecordRepository } from '@lineproof/shared/types/repositories';

import { useDebouncedValue } from './useDebouncedValue';

const PAGE_SIZE = 50;

interface ListContent<Item> {
  status: 'loading' | 'failed' | 'loaded';
  items: Item[];
  /** The query that `items` answer. Empty for the full list. */
  appliedQuery: string;
  hasMore: boolean;
  /** The reference time for relative dates. */
  loadedAtMs: number;
}

export interface RecordListState<Item> extends ListContent<Item> {
  query: string;
  setQuery(query: string): void;
  loadNextPage(): void;
  reload(): void;
}

/** Lists or searches `repository`, and reloads whenever the screen gains focus. */
export function useRecordList<Item>(
  repository: Pick<RecordRepository<unknown, Item>, 'list' | 'search'>,
): RecordListState<Item> {
  const [query, setQuery] = useState('');
  const searchQuery = useDebouncedValue(query.trim(), SEARCH_DEBOUNCE_MS);
  const [content, setContent] = useState<ListContent<Item>>({
    status: 'loading',
    items: [],
    appliedQuery: '',
    hasMore: false,
    loadedAtMs: 0,
  });
  const pendingRequestRef = useRef<Promise<Item[]> | null>(null);
  const listLengthRef = useRef(PAGE_SIZE);

  const applyResponse = useCallback(async (request: Promise<Item[]>, appliedQuery: string) => {
    pendingRequestRef.current = request;
    const items = await request.catch(() => null);
    // A later request has superseded this one.
    if (pendingRequestRef.current !== request) return;
    pendingRequestRef.current = null;
    setContent({
      status: items ? 'loaded' : 'failed',
      items: items ?? [],
      appliedQuery,
      hasMore: appliedQuery === '' && items?.length === listLengthRef.current,
      loadedAtMs: Date.now(),
    });
  }, []);

  const reload = useCallback(() => {
    const request = searchQuery
      ? repository.search(searchQuery)
      : repository.list({ offset: 0, limit: listLengthRef.current });
    void applyResponse(request, searchQuery);
  }, [repository, searchQuery, applyResponse]);

  useFocusEffect(reload);

  function loadNextPage(): void {
    if (!content.hasMore || pendingRequestRef.current) return;
    listLengthRef.current = content.items.length + PAGE_SIZE;
    const pageRequest = repository.list({ offset: content.items.length, limit: PAGE_SIZE });
    void applyResponse(
      pageRequest.then((page) => [...content.items, ...page]),
      '',
    );
  }

  return { ...content, query, setQuery, loadNextPage, reload };
}
