import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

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
  const { colors, scheme } = useAppTheme();
  // The navigators draw this background behind each screen and during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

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
          <ThemeProvider value={navigationTheme}>
            <Stack screenOptions={{ headerShown: false }} />
          </ThemeProvider>
        </ToastProvider>
      </ComparisonRunProvider>
    </RepositoriesProvider>
  );
}
