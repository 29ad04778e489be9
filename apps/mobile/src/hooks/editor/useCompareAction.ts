import { useTranslation } from 'react-i18next';

import { compareTexts } from '@lineproof/shared/diff/compareTexts';
import { isComparisonSlow } from '@lineproof/shared/diff/isComparisonSlow';
import type { DraftStore } from '@lineproof/shared/services/createDraftStore';
import { getTotalMetrics } from '@lineproof/shared/text/sectionedText';
import type { LineLocation } from '@lineproof/shared/types/diff';

import { openResults } from '../../navigation/routes';
import { useSendRun } from '../../providers/ComparisonRunProvider';
import { useToast } from '../../providers/ToastProvider';
import { useCancellableTask, type CancellableTask } from '../useCancellableTask';
import { useDialogs } from '../useDialogs';

interface CompareActionParameters {
  comparisonId: string;
  store: DraftStore;
  showLine(location: LineLocation): void;
  onTooLarge(): void;
}

/** Runs the budget check and the comparison, then opens Results. */
export function useCompareAction({
  comparisonId,
  store,
  showLine,
  onTooLarge,
}: CompareActionParameters): { task: CancellableTask; compare(): Promise<void> } {
  const { requestConfirmation } = useDialogs();
  const sendRun = useSendRun();
  const { t } = useTranslation();
  const showToast = useToast();
  const task = useCancellableTask();

  async function confirmIfSlow(): Promise<boolean> {
    const { source, revised } = store.getState();
    if (!isComparisonSlow(getTotalMetrics(source).lineCount, getTotalMetrics(revised).lineCount)) {
      return true;
    }
    return requestConfirmation({
      title: t('comparison.slow.title'),
      message: t('comparison.slow.hint'),
      actionLabel: t('common.continue'),
      isDestructive: false,
    });
  }

  async function compare(): Promise<void> {
    const input = store.getInput();
    const { inputVersion } = store.getState();
    // A failed save does not prevent the run: the draft and its error stay in the Editor.
    const pendingSave = store.flush();
    if (!(await confirmIfSlow())) return;

    const outcome = await task.run(async (scheduler) => {
      await pendingSave;
      return compareTexts(input, scheduler);
    });
    if (outcome.status === 'cancelled') return showToast({ message: t('comparison.cancelled') });
    if (outcome.status === 'tooLarge') return onTooLarge();

    const { lines, summary } = outcome;
    void store.saveSummary(summary, inputVersion);
    sendRun({
      run: { comparisonId, title: store.getTitle(), input, lines, summary },
      showLineInEditor: showLine,
    });
    openResults(comparisonId);
  }

  return { task, compare };
}
