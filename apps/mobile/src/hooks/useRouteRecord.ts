import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useAsyncValue, type AsyncValue } from './useAsyncValue';

/** Loads the record that the route's `id` parameter names. */
export function useRouteRecord<StoredRecord>(repository: {
  get(id: string): Promise<StoredRecord | null>;
}): AsyncValue<StoredRecord | null> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAsyncValue(useCallback(() => repository.get(id), [repository, id]));
}
