import { createContext } from 'react';

import type { Repositories } from '@lineproof/shared/types/repositories';

import { useRequiredContext } from './useRequiredContext';

const RepositoriesContext = createContext<Repositories | null>(null);

export const RepositoriesProvider = RepositoriesContext.Provider;

export function useRepositories(): Repositories {
  return useRequiredContext(RepositoriesContext, 'RepositoriesProvider');
}
