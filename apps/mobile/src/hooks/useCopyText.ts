import { useTranslation } from 'react-i18next';

import { useDependencies } from '../providers/DependenciesProvider';
import { useToast } from '../providers/ToastProvider';
import { useDialogs } from './useDialogs';

export function useCopyText(): (text: string) => Promise<void> {
  const { clipboard } = useDependencies();
  const { showError } = useDialogs();
  const { t } = useTranslation();
  const showToast = useToast();

  return (text) =>
    clipboard.setText(text).then(
      () => showToast({ message: t('common.copied') }),
      () => showError('clipboardFailed'),
    );
}
