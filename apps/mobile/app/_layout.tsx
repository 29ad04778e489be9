import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { getErrorCode } from '@lineproof/shared/errors/LineproofError';

import { ErrorPage } from '../src/components/common/ErrorPage';
import { ScreenLayout } from '../src/components/common/ScreenLayout';
import { useAppStartup } from '../src/hooks/useAppStartup';
import { ComparisonRunProvider } from '../src/providers/ComparisonRunProvider';
import { RepositoriesProvider } from '../src/providers/RepositoriesProvider';
import { ToastProvider } from '../src/providers/ToastProvider';
import { useAppTheme } from '../src/theme/useAppTheme';

export { RenderErrorScreen as ErrorBoundary } from '../src/components/common/RenderErrorScreen';

/** A screen that a link opens gets the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppStack(): ReactNode {
  const startup = useAppStartup();
  const { colors } = useAppTheme();

  if (startup.status === 'loading') return <ScreenLayout />;
  if (startup.status === 'failed') {
    return (
      <ScreenLayout>
        <ErrorPage
          code={getErrorCode(startup.error, 'databaseUnreadable')}
          onRetry={startup.retry}
        />
      </ScreenLayout>
    );
  }

  return (
    <RepositoriesProvider value={startup.value}>
      <ComparisonRunProvider>
        <ToastProvider>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: colors.background },
            }}
          />
        </ToastProvider>
      </ComparisonRunProvider>
    </RepositoriesProvider>
  );
}
