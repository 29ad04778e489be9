import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

export type AppDriver = ReturnType<typeof createAppDriver>;

/** The user's actions in the preview. `t` is the translator of the page's locale. */
export function createAppDriver(page: Page, t) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getDialog = () => page.getByRole('alertdialog');
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  const getInput = (side) => page.getByRole('textbox', { name: t(`editor.textLabel.${side}`) });
  const getCard = (title) => page.getByRole('button').filter({ hasText: title }).first();
  const selectTab = (name) => page.getByRole('tab', { name, exact: true }).tap();
  const tapButton = (name) => getButton(name).last().tap();

  async function open(path) {
    await page.goto(path, { timeout: 180_000 });
    await page.waitForFunction(() => window.lineproofPreview);
    await page.evaluate(() => window.lineproofPreview.hideControl());
  }

  async function createComparison() {
    await getButton(t('library.new')).first().tap();
    await expect(getInput('source')).toBeVisible();
  }

  async function importFile(side, name, content) {
    await selectTab(t(`sides.${side}`));
    const fileChooser = page.waitForEvent('filechooser');
    await tapButton(t('editor.importFile'));
    const buffer = Buffer.from(content);
    await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer });
  }

  async function importTexts(title, sourceText, revisedText) {
    await createComparison();
    for (const [side, text] of Object.entries({ source: sourceText, revised: revisedText })) {
      const fileName = side === 'source' ? `${title}.txt` : 'revised.txt';
      await importFile(side, fileName, text);
      await expect(getButton(t('editor.clear'))).toBeEnabled();
    }
  }

  /** Accepts the warning for a large comparison when it appears. */
  async function compare() {
    await tapButton(t('editor.compare'));
    const results = getButton(t('results.backToEdit'));
    await expect(results.or(getDialog())).toBeVisible();
    if (await getDialog().isVisible()) await tapButton(t('common.continue'));
    await expect(results).toBeVisible();
  }

  async function freeze(note) {
    await tapButton(t('freeze.action'));
    await page.getByRole('textbox', { name: t('freeze.noteLabel') }).fill(note);
    await tapButton(t('freeze.action'));
    await expect(getText(t('snapshot.status.verified'))).toBeVisible();
  }

  async function download(buttonName) {
    const pendingDownload = page.waitForEvent('download', { timeout: 180_000 });
    await tapButton(buttonName);
    const file = await pendingDownload;
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  }

  /** Sends real touch events: a mouse drag on a pressable row would press it. */
  async function drag(locator, deltaX, deltaY) {
    const { x, y, width, height } = await locator.boundingBox();
    const session = await page.context().newCDPSession(page);
    const STEP_COUNT = 12;
    for (let step = 0; step <= STEP_COUNT; step++) {
      const fraction = step / STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x: x + width * 0.75 + deltaX * fraction, y: y + height / 2 + deltaY * fraction },
        ],
      });
    }
    // A release at speed starts a fling, and Chromium spends the next tap on stopping it.
    await page.waitForTimeout(300);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async function loadSampleRecords() {
    await page.evaluate(() => window.lineproofPreview.loadSampleRecords());
    await open('/');
  }

  function setFault(name, mode) {
    return page.evaluate((fault) => window.lineproofPreview.setFault(fault.name, fault.mode), {
      name,
      mode,
    });
  }

  return {
    page,
    t,
    getButton,
    getCard,
    getDialog,
    getInput,
    getText,
    compare,
    createComparison,
    download,
    drag,
    freeze,
    importFile,
    importTexts,
    loadSampleRecords,
    open,
    selectTab,
    setFault,
    tapButton,
  };
}
