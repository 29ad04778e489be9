import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import {
  createDraftStore,
  type Draft,
  type DraftStore,
} from '@lineproof/shared/services/createDraftStore';
import type { Comparison } from '@lineproof/shared/types/records';

import { useRepositories } from '../../providers/RepositoriesProvider';

/** Holds the draft of `comparison`, and saves it when the app or the Editor stops being active. */
export function useDraft(comparison: Comparison): { store: DraftStore; draft: Draft } {
  const { comparisons } = useRepositories();
  const { t } = useTranslation();
  const [store] = useState(() =>
    createDraftStore(comparisons, comparison, t('comparison.untitled')),
  );

  useEffect(() => {
    // Android stops timers in the background, so the debounced save would not run.
    const subscription = AppState.addEventListener('change', () => void store.flush());
    return () => {
      subscription.remove();
      void store.flush();
    };
  }, [store]);

  return { store, draft: useSyncExternalStore(store.subscribe, store.getState) };
}
