import { createContext } from 'react';

import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';

import { useRequiredContext } from './useRequiredContext';

const DependenciesContext = createContext<AppDependencies | null>(null);

export const DependenciesProvider = DependenciesContext.Provider;

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesProvider');
}
