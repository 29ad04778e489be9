import { createComparison } from '@lineproof/shared/services/createComparison';
import type { ComparisonInput } from '@lineproof/shared/types/diff';

import { openEditor } from '../navigation/routes';
import { useDependencies } from '../providers/DependenciesProvider';
import { useRepositories } from '../providers/RepositoriesProvider';
import { useDialogs } from './useDialogs';

/** Returns a function that stores a new comparison and opens it in the Editor. */
export function useCreateComparison(): (title: string, input: ComparisonInput) => Promise<void> {
  const { cryptography } = useDependencies();
  const { comparisons } = useRepositories();
  const { showError } = useDialogs();

  return (title, input) =>
    createComparison({ comparisons, cryptography }, { ...input, title }).then(
      (comparison) => openEditor(comparison.id),
      () => showError('saveFailed'),
    );
}
