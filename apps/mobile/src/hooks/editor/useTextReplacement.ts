import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getErrorCode, type ErrorCode } from '@lineproof/shared/errors/LineproofError';
import type { DraftStore } from '@lineproof/shared/services/createDraftStore';
import { importTextFile } from '@lineproof/shared/services/importTextFile';
import { getTotalMetrics } from '@lineproof/shared/text/sectionedText';
import { getTitleFromFileName } from '@lineproof/shared/text/titles';
import type { Side } from '@lineproof/shared/types/diff';

import { useDependencies } from '../../providers/DependenciesProvider';
import { useToast } from '../../providers/ToastProvider';
import { useDialogs } from '../useDialogs';

interface TextReplacement {
  isImporting: boolean;
  importFile(side: Side): Promise<void>;
  pasteText(side: Side): Promise<void>;
  clearText(side: Side): Promise<void>;
}

/** The actions that replace a whole side. Each asks first when that side has text. */
export function useTextReplacement(
  store: DraftStore,
  onError: (code: ErrorCode) => void,
): TextReplacement {
  const { filePicker, clipboard, uiScheduler } = useDependencies();
  const { requestConfirmation } = useDialogs();
  const { t } = useTranslation();
  const showToast = useToast();
  const navigation = useNavigation();
  const [isImporting, setIsImporting] = useState(false);

  async function replaceAfterConfirmation(side: Side, text: string): Promise<boolean> {
    // A slow read can finish after the Editor has closed, when its draft is out of date.
    if (!navigation.isFocused()) return false;
    const isClearing = text === '';
    const isAllowed =
      getTotalMetrics(store.getState()[side]).byteCount === 0 ||
      (await requestConfirmation({
        title: t(isClearing ? 'editor.replace.clearTitle' : 'editor.replace.title', {
          side: t(`sides.${side}`),
        }),
        message: t('editor.replace.hint'),
        actionLabel: t(isClearing ? 'editor.clear' : 'editor.replace.action'),
        isDestructive: true,
      }));
    if (isAllowed) store.replaceText(side, text);
    return isAllowed;
  }

  /** Reading and decoding block the thread, so the busy state has to render before them. */
  function showBusyState(): Promise<void> {
    setIsImporting(true);
    return uiScheduler.yieldToUi();
  }

  async function importFile(side: Side): Promise<void> {
    // Android stops timers while the picker is open, and may end the process.
    await store.flush();
    try {
      const file = await importTextFile(filePicker, showBusyState);
      if (!file || !(await replaceAfterConfirmation(side, file.text))) return;
      if (store.getTitle() === t('comparison.untitled')) {
        store.setTitle(getTitleFromFileName(file.fileName));
      }
      AccessibilityInfo.announceForAccessibility(t('editor.imported', { fileName: file.fileName }));
    } catch (error) {
      onError(getErrorCode(error, 'fileUnreadable'));
    } finally {
      setIsImporting(false);
    }
  }

  async function pasteText(side: Side): Promise<void> {
    const text = await clipboard.getText().catch(() => null);
    if (text === null) onError('clipboardFailed');
    else if (text === '') showToast({ message: t('editor.clipboardEmpty') });
    else await replaceAfterConfirmation(side, text);
  }

  async function clearText(side: Side): Promise<void> {
    await replaceAfterConfirmation(side, '');
  }

  return { isImporting, importFile, pasteText, clearText };
}
