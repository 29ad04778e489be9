import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftStore } from '@lineproof/shared/services/createDraftStore';
import { SIDES, type Side } from '@lineproof/shared/types/diff';

import { useDependencies } from '../../providers/DependenciesProvider';

const SHARE_BUTTON_INDEX = 1;
const DISCARD_BUTTON_INDEX = 2;

/** Saves the draft before the Editor closes, and asks what to do when that fails. */
export function useUnsavedDraftGuard(
  store: DraftStore,
  isSaved: boolean,
  shareText: (side: Side) => Promise<void>,
): void {
  const navigation = useNavigation();
  const { dialogs } = useDependencies();
  const { t } = useTranslation();
  const isLeavingRef = useRef(false);

  async function shareUnsavedText(): Promise<void> {
    const unsavedSides = store.listUnsavedSides();
    if (unsavedSides.length === 1) return shareText(unsavedSides[0]);
    const buttonIndex = await dialogs.showDialog({
      title: t('editor.unsaved.share'),
      buttons: [
        ...SIDES.map((side) => ({ label: t(`sides.${side}`), style: 'default' as const })),
        { label: t('common.cancel'), style: 'cancel' },
      ],
    });
    const side = SIDES.find((_side, index) => index === buttonIndex);
    if (side) await shareText(side);
  }

  async function confirmDiscard(): Promise<boolean> {
    const buttonIndex = await dialogs.showDialog({
      title: t('editor.unsaved.title'),
      message: t('editor.unsaved.hint'),
      buttons: [
        { label: t('editor.unsaved.stay'), style: 'cancel' },
        { label: t('editor.unsaved.share'), style: 'default' },
        { label: t('editor.unsaved.leave'), style: 'destructive' },
      ],
    });
    if (buttonIndex === SHARE_BUTTON_INDEX) await shareUnsavedText();
    return buttonIndex === DISCARD_BUTTON_INDEX;
  }

  usePreventRemove(!isSaved, async ({ data }) => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    const canLeave = (await store.flush()) || (await confirmDiscard());
    isLeavingRef.current = false;
    if (canLeave) navigation.dispatch(data.action);
  });
}
