import { useTranslation } from 'react-i18next';

import { useDependencies } from '../providers/DependenciesProvider';
import { useDialogs } from './useDialogs';

/** Returns a function that asks, deletes the record, and resolves with true if it is gone. */
export function useRecordDeletion(
  repository: { delete(id: string): Promise<void> },
  confirmationMessage: string,
): (record: { id: string; title: string }) => Promise<boolean> {
  const { playLightHaptic } = useDependencies();
  const { requestConfirmation, showError } = useDialogs();
  const { t } = useTranslation();

  return async ({ id, title }) => {
    const isConfirmed = await requestConfirmation({
      title: t('records.deleteTitle', { title }),
      message: confirmationMessage,
      actionLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    playLightHaptic();
    try {
      await repository.delete(id);
      return true;
    } catch {
      await showError('saveFailed');
      return false;
    }
  };
}
