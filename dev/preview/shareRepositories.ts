import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';
import type { Repositories } from '@lineproof/shared/types/repositories';

/**
 * Returns `dependencies` with an `openRepositories` that opens the database once, so that the app
 * and the development tools use one connection and one write queue. A failed attempt is repeated.
 */
export function shareRepositories(dependencies: AppDependencies): AppDependencies {
  let repositories: Promise<Repositories> | null = null;
  return {
    ...dependencies,
    openRepositories() {
      repositories ??= dependencies.openRepositories().catch((error: unknown) => {
        repositories = null;
        throw error;
      });
      return repositories;
    },
  };
}
