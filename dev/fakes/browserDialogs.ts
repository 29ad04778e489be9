import type { DialogRequest, Dialogs } from '@lineproof/shared/adapters/Dialogs';

import { createElement } from './createElement';
import { DIALOG_STYLES } from './dialogStyles';

/** Two buttons share a row when neither label is longer than this. */
const MAX_INLINE_LABEL_LENGTH = 14;

let dismissOpenDialog: (() => void) | null = null;

/**
 * Draws an alert in a modal `<dialog>`. That element is in the browser's top layer and makes the
 * page inert, so it covers a react-native-web `Modal` and disables that modal's focus trap.
 */
export const browserDialogs: Dialogs = {
  showDialog(request) {
    // As on Android, a new alert dismisses the open one.
    dismissOpenDialog?.();
    return new Promise((resolve) => {
      const closeDialog = (buttonIndex: number | null): void => {
        dismissOpenDialog = null;
        dialog.close();
        dialog.remove();
        resolve(buttonIndex);
      };
      const dialog = createDialog(request, closeDialog);
      dismissOpenDialog = () => closeDialog(null);
      dismissOnEscape(dialog, dismissOpenDialog);
      document.body.append(dialog);
      dialog.showModal();
      dialog.focus();
    });
  },
};

function createDialog(
  { title, message = '', buttons }: DialogRequest,
  onPress: (buttonIndex: number) => void,
): HTMLDialogElement {
  const isInline =
    buttons.length === 2 && buttons.every(({ label }) => label.length <= MAX_INLINE_LABEL_LENGTH);
  const buttonElements = buttons.map(({ label, style }, index) =>
    createElement('button', { className: style, onclick: () => onPress(index) }, label),
  );
  return createElement(
    'dialog',
    { className: 'preview-alert', role: 'alertdialog', ariaLabel: title, tabIndex: -1 },
    createElement('style', {}, DIALOG_STYLES),
    createElement('header', {}, createElement('h2', {}, title), createElement('p', {}, message)),
    createElement('footer', { className: isInline ? 'inline' : 'stacked' }, ...buttonElements),
  );
}

/** A `Modal` closes on the `keyup` of Escape, so the dialog stays open to consume that event. */
function dismissOnEscape(dialog: HTMLDialogElement, dismissDialog: () => void): void {
  dialog.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') event.preventDefault();
  });
  dialog.addEventListener('keyup', (event) => {
    if (event.key !== 'Escape') return;
    event.stopPropagation();
    dismissDialog();
  });
}
