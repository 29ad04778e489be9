import { browserDialogs } from '../fakes/browserDialogs';
import { createElement } from '../fakes/createElement';

const CONTROL_ID = 'preview-control';
const HIDDEN_STORAGE_KEY = 'lineproofPreview.isControlHidden';

/** Narrower than the app's 16-point margin, so that it covers no content. */
const CONTROL_STYLE = `position: fixed; top: calc(50% - 28px); left: 0; width: 12px; height: 56px;
  padding: 0; border: 0; border-radius: 0 6px 6px 0; background: #6b7280; color: #fff;
  font: 600 8px/12px sans-serif; letter-spacing: 1px; writing-mode: vertical-rl; cursor: pointer`;

/** Adds a tab to the left edge of the page that offers the sample records. */
export function showPreviewControl(loadSampleRecords: () => Promise<void>): void {
  if (sessionStorage.getItem(HIDDEN_STORAGE_KEY)) return;
  const control = createElement(
    'button',
    { id: CONTROL_ID, title: 'Preview tools', onclick: () => openPreviewMenu(loadSampleRecords) },
    'DEV',
  );
  control.style.cssText = CONTROL_STYLE;
  document.body.append(control);
}

export function hidePreviewControl(): void {
  sessionStorage.setItem(HIDDEN_STORAGE_KEY, 'true');
  document.getElementById(CONTROL_ID)?.remove();
}

async function openPreviewMenu(loadSampleRecords: () => Promise<void>): Promise<void> {
  const buttonIndex = await browserDialogs.showDialog({
    title: 'Preview tools',
    message: 'These are not part of the app.',
    buttons: [
      { label: 'Load sample records', style: 'default' },
      { label: 'Hide this tab', style: 'default' },
      { label: 'Cancel', style: 'cancel' },
    ],
  });
  if (buttonIndex === 0) {
    await loadSampleRecords();
    location.assign('/');
  } else if (buttonIndex === 1) {
    hidePreviewControl();
  }
}
