import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_NOTE_CHARACTER_COUNT } from '@lineproof/shared/constants/limits';
import { describeSummary } from '@lineproof/shared/i18n/formatters';
import { freezeSnapshot } from '@lineproof/shared/services/freezeSnapshot';
import { limitInputText } from '@lineproof/shared/text/sanitizeInputText';
import type { LineLocation } from '@lineproof/shared/types/diff';

import { goBack, openSnapshot } from '../../navigation/routes';
import type { ActiveRun } from '../../providers/ComparisonRunProvider';
import { useDependencies } from '../../providers/DependenciesProvider';
import { useRepositories } from '../../providers/RepositoriesProvider';
import { useDiffViewer, type DiffViewer } from '../diff/useDiffViewer';
import { useActionLock } from '../useActionLock';
import { useAnnouncement } from '../useAnnouncement';
import { useScreenSize } from '../useScreenSize';

type FreezeStep = 'closed' | 'editing' | 'saving' | 'failed';

interface ResultsScreenState {
  viewer: DiffViewer;
  freezeStep: FreezeStep;
  note: string;
  changeNote(note: string): void;
  openFreezeSheet(): void;
  closeFreezeSheet(): void;
  freeze(): void;
  editLine(location: LineLocation): void;
  backToEdit(): void;
}

export function useResultsScreen({ run, showLineInEditor }: ActiveRun): ResultsScreenState {
  const { cryptography, playLightHaptic, uiScheduler } = useDependencies();
  const { snapshots } = useRepositories();
  const { isShort } = useScreenSize();
  const { t } = useTranslation();
  const runExclusive = useActionLock();
  const [freezeStep, setFreezeStep] = useState<FreezeStep>('closed');
  const [note, setNote] = useState('');
  const viewer = useDiffViewer({
    input: run.input,
    lines: run.lines,
    hasScrollingHeader: isShort,
    opensAtFirstChange: true,
  });
  useAnnouncement(describeSummary(run.summary, t));

  async function freeze(): Promise<void> {
    Keyboard.dismiss();
    setFreezeStep('saving');
    // Lets the busy state render before a large diff is serialised.
    await uiScheduler.yieldToUi();
    try {
      const snapshot = await freezeSnapshot({ snapshots, cryptography }, run, note);
      playLightHaptic();
      setFreezeStep('closed');
      setNote('');
      openSnapshot(snapshot.id);
    } catch {
      setFreezeStep('failed');
    }
  }

  return {
    viewer,
    freezeStep,
    note,
    changeNote: (enteredNote) =>
      setNote(limitInputText(note, enteredNote, MAX_NOTE_CHARACTER_COUNT)),
    openFreezeSheet: () => runExclusive(() => setFreezeStep('editing')),
    closeFreezeSheet: () => runExclusive(() => setFreezeStep('closed')),
    freeze: () => runExclusive(freeze),
    editLine: (location) =>
      runExclusive(() => {
        showLineInEditor(location);
        goBack();
      }),
    backToEdit: () => runExclusive(goBack),
  };
}
