import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';

import { AppProviders } from './providers/AppProviders';

// `useAppStartup` hides the splash screen.
void preventAutoHideAsync();

const routes = require.context('../app');

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
