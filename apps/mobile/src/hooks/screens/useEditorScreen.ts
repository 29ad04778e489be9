import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ErrorCode } from '@lineproof/shared/errors/LineproofError';
import type { Draft, DraftStore } from '@lineproof/shared/services/createDraftStore';
import { shareText } from '@lineproof/shared/services/shareText';
import { findLimitViolation, type LimitViolation } from '@lineproof/shared/text/limitViolations';
import { getTotalMetrics, joinSections } from '@lineproof/shared/text/sectionedText';
import { appendTitleSuffix } from '@lineproof/shared/text/titles';
import { SIDES, type Side } from '@lineproof/shared/types/diff';
import type { Comparison, SnapshotListItem } from '@lineproof/shared/types/records';

import { openSnapshot } from '../../navigation/routes';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useRepositories } from '../../providers/RepositoriesProvider';
import { useToast } from '../../providers/ToastProvider';
import { useCompareAction } from '../editor/useCompareAction';
import { useDraft } from '../editor/useDraft';
import { useEditorSide, type EditorSide } from '../editor/useEditorSide';
import { useTextReplacement } from '../editor/useTextReplacement';
import { useUnsavedDraftGuard } from '../editor/useUnsavedDraftGuard';
import { useActionLock } from '../useActionLock';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';
import type { CancellableTask } from '../useCancellableTask';
import { useCopyText } from '../useCopyText';
import { useCreateComparison } from '../useCreateComparison';

type EditorSheet = 'options' | 'menu' | 'goToLine';

export interface EditorScreenState {
  draft: Draft;
  store: Pick<DraftStore, 'getTitle' | 'setTitle' | 'setOptions' | 'flush'>;
  editorSide: EditorSide;
  violations: LimitViolation[];
  /** The last refused import or failed action. */
  problem: { title: string; hint: string } | null;
  sheet: EditorSheet | null;
  snapshots: AsyncValue<SnapshotListItem[]>;
  compareTask: CancellableTask;
  isImporting: boolean;
  dismissProblem(): void;
  openSheet(sheet: EditorSheet): void;
  closeSheet(): void;
  goToLine(lineNo: number): void;
  swapSides(): void;
  importFile(): void;
  pasteText(): void;
  clearText(): void;
  copyText(): void;
  shareText(): void;
  compare(): void;
  startNextRound(): void;
  openSnapshot(id: string): void;
}

export function useEditorScreen(comparison: Comparison): EditorScreenState {
  const { fileSharer } = useDependencies();
  const repositories = useRepositories();
  const { t } = useTranslation();
  const showToast = useToast();
  const runExclusive = useActionLock();
  const copyText = useCopyText();
  const createAndOpenComparison = useCreateComparison();
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [problem, setProblem] = useState<EditorScreenState['problem']>(null);

  const { store, draft } = useDraft(comparison);
  const editorSide = useEditorSide(store, draft);
  const { side } = editorSide;
  const replacement = useTextReplacement(store, showErrorBanner);
  const compareAction = useCompareAction({
    comparisonId: comparison.id,
    store,
    showLine: editorSide.showLine,
    onTooLarge: () =>
      setProblem({ title: t('comparison.tooLarge.title'), hint: t('comparison.tooLarge.hint') }),
  });
  useUnsavedDraftGuard(store, draft.saveStatus === 'saved', shareSideText);

  const isMenuOpen = sheet === 'menu';
  const snapshots = useAsyncValue(
    useCallback(
      async () => (isMenuOpen ? repositories.snapshots.listByComparison(comparison.id) : []),
      [isMenuOpen, repositories, comparison.id],
    ),
  );

  function showErrorBanner(code: ErrorCode): void {
    setProblem({ title: t(`errors.${code}.title`), hint: t(`errors.${code}.hint`) });
  }

  function getSideText(textSide: Side): string {
    return joinSections(store.getState()[textSide]);
  }

  async function shareSideText(textSide: Side): Promise<void> {
    await shareText(fileSharer, {
      title: store.getTitle(),
      side: textSide,
      text: getSideText(textSide),
    }).catch(() => showErrorBanner('shareFailed'));
  }

  async function startNextRound(): Promise<void> {
    await store.flush();
    const input = store.getInput();
    await createAndOpenComparison(
      appendTitleSuffix(store.getTitle(), t('comparison.nextRoundSuffix')),
      { ...input, sourceText: input.revisedText, revisedText: '' },
    );
  }

  function runAction(action: () => Promise<void> | void): void {
    runExclusive(() => {
      Keyboard.dismiss();
      setSheet(null);
      setProblem(null);
      return action();
    });
  }

  return {
    draft,
    store,
    editorSide,
    violations: SIDES.flatMap(
      (textSide) => findLimitViolation(textSide, getTotalMetrics(draft[textSide])) ?? [],
    ),
    problem,
    sheet,
    snapshots,
    compareTask: compareAction.task,
    isImporting: replacement.isImporting,
    dismissProblem: () => setProblem(null),
    openSheet: (selectedSheet) => runAction(() => setSheet(selectedSheet)),
    closeSheet: () => setSheet(null),
    goToLine: (lineNo) => runAction(() => editorSide.showLine({ side, lineNo })),
    swapSides: () =>
      runAction(() => {
        store.swapSides();
        showToast({ message: t('editor.sidesSwapped') });
      }),
    importFile: () => runAction(() => replacement.importFile(side)),
    pasteText: () => runAction(() => replacement.pasteText(side)),
    clearText: () => runAction(() => replacement.clearText(side)),
    copyText: () => runAction(() => copyText(getSideText(side))),
    shareText: () => runAction(() => shareSideText(side)),
    compare: () => runAction(compareAction.compare),
    startNextRound: () => runAction(startNextRound),
    openSnapshot: (id) => runAction(() => openSnapshot(id)),
  };
}
