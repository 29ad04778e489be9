import { NotoSansMono_400Regular } from '@expo-google-fonts/noto-sans-mono/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect } from 'react';

import type { Repositories } from '@lineproof/shared/types/repositories';

import { useDependencies } from '../providers/DependenciesProvider';
import { MONOSPACE_FONT } from '../theme/metrics';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

/** Opens the database and loads the fonts behind the splash screen. */
export function useAppStartup(): AsyncValue<Repositories> {
  const { openRepositories, deleteCachedFiles } = useDependencies();

  const startup = useAsyncValue(
    useCallback(async () => {
      const repositories = openRepositories();
      const fonts = loadAsync({ ...Ionicons.font, [MONOSPACE_FONT]: NotoSansMono_400Regular });
      // A font that fails to load falls back to the system font, which is no reason to stop.
      await Promise.allSettled([repositories, fonts]);
      return repositories;
    }, [openRepositories]),
  );

  const isLoading = startup.status === 'loading';
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  useEffect(() => {
    // The next launch tries again.
    deleteCachedFiles().catch(() => {});
  }, [deleteCachedFiles]);

  return startup;
}
