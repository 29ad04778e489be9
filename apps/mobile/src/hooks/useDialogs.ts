import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@lineproof/shared/errors/LineproofError';

import { useDependencies } from '../providers/DependenciesProvider';

export interface ConfirmationRequest {
  title: string;
  message: string;
  actionLabel: string;
  isDestructive: boolean;
}

interface DialogActions {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  showError(code: ErrorCode): Promise<void>;
}

export function useDialogs(): DialogActions {
  const { dialogs } = useDependencies();
  const { t } = useTranslation();
  return useMemo(
    () => ({
      async requestConfirmation({ title, message, actionLabel, isDestructive }) {
        const buttonIndex = await dialogs.showDialog({
          title,
          message,
          buttons: [
            { label: t('common.cancel'), style: 'cancel' },
            { label: actionLabel, style: isDestructive ? 'destructive' : 'default' },
          ],
        });
        return buttonIndex === 1;
      },

      async showError(code) {
        await dialogs.showDialog({
          title: t(`errors.${code}.title`),
          message: t(`errors.${code}.hint`),
          buttons: [{ label: t('common.ok'), style: 'default' }],
        });
      },
    }),
    [dialogs, t],
  );
}
