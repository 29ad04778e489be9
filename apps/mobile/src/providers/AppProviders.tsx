import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';

import { AppThemeProvider } from './AppThemeProvider';
import { DependenciesProvider } from './DependenciesProvider';
import { SettingsProvider } from './SettingsProvider';
import { TranslationProvider } from './TranslationProvider';

/** The providers that need neither the router nor the database, so error screens can use them. */
export function AppProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DependenciesProvider value={dependencies}>
          <TranslationProvider>
            <SettingsProvider>
              <AppThemeProvider>{children}</AppThemeProvider>
            </SettingsProvider>
          </TranslationProvider>
        </DependenciesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
