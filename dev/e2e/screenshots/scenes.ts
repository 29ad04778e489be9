import { expect } from '@playwright/test';

import { generatePriceLists } from '../support/generateTexts';

const MOVED_CLAUSE = 'Notices must be in writing and sent to the registered office.\n';
const DETAILS_SOURCE = [
  `PAYMENT TERMS\n${MOVED_CLAUSE}Invoices are issued monthly.\nThe café keeps the receipts.\n`,
  'Deposits are refundable.\nמחיר 100 USD לחודש\nRenewal is automatic.\nnet total due\nSigned\n',
].join('');
const DETAILS_REVISED = [
  'Payment terms\nInvoices are issued monthly.\nThe cafe\u0301 keeps the receipts.\n',
  `Deposits are refundable.\nמחיר 200 USD לחודש\nRenewal is automatic.\n${MOVED_CLAUSE}`,
  'Signed\nnet\u200b total\tdue  ',
]
  .join('')
  .replaceAll('\n', '\r\n');

async function openSampleComparison(app) {
  await app.loadSampleRecords();
  await app.getCard('Contract v2').tap();
}

async function openSampleSnapshot(app) {
  await app.loadSampleRecords();
  await app.selectTab(app.t('snapshots.title'));
  await app.getCard('Contract v2').tap();
  await expect(app.getText(app.t('snapshot.status.verified'))).toBeVisible();
}

function selectRadio(app, name) {
  return app.page.getByRole('radio', { name, exact: true }).last().tap();
}

/** Each scene walks through related states and calls `capture(name)` in each one. */
export const scenes = {
  async emptyLists(app, capture, t) {
    await expect(app.getText(t('library.empty.title'))).toBeVisible();
    await capture('library-empty');
    await app.selectTab(t('snapshots.title'));
    await capture('snapshots-empty');
  },

  async lists(app, capture, t) {
    await app.loadSampleRecords();
    await expect(app.getCard('Contract v2')).toBeVisible();
    await capture('library');
    await app.drag(app.getCard('Chapter 7'), -110, 0);
    await capture('library-swiped');
    await app.tapButton(t('common.delete'));
    await capture('library-delete');
    await app.tapButton(t('common.cancel'));
    await app.page.getByRole('searchbox').fill('invoice');
    await capture('library-search');
    await app.page.getByRole('searchbox').fill('zebra');
    await capture('library-no-results');
    await app.selectTab(t('snapshots.title'));
    await capture('snapshots');
  },

  async searchCap(app, capture, t) {
    await app.loadSampleRecords();
    await app.page.evaluate(async () => {
      const { comparisons } = window.lineproofPreview.repositories;
      const [{ id }] = await comparisons.search('Press release');
      const comparison = await comparisons.get(id);
      for (let index = 1; index <= 200; index++) {
        await comparisons.create({ ...comparison, id: `copy-${index}`, title: `Release ${index}` });
      }
    });
    await app.page.getByRole('searchbox').fill('release');
    await expect(app.getText(t('records.resultsCapped', { limit: 200 }))).toBeVisible();
    await capture('library-search-cap');
  },

  async editor(app, capture, t) {
    await openSampleComparison(app);
    await capture('editor');
    await app.page.getByRole('button', { name: t('options.case.sensitive') }).tap();
    await capture('editor-options');
    await app.tapButton(t('common.done'));
    await app.tapButton(t('common.moreActions'));
    await capture('editor-menu');
    await app.tapButton(t('common.done'));
    await app.setFault('write', 'pending');
    await app.getInput('source').press('x');
    await capture('editor-saving');
    await app.setFault('write', 'fail');
    await capture('editor-save-failed');
    await app.tapButton(t('common.back'));
    await capture('editor-leave-unsaved');
  },

  async importing(app, capture, t) {
    await app.createComparison();
    await capture('editor-empty');
    await app.importFile('source', 'scan.txt', [0xff, 0xfe, 0x41, 0]);
    await capture('import-not-utf8');
    await app.importFile('source', 'archive.txt', 'x'.repeat(2_097_153));
    await capture('import-too-large');
    await app.setFault('fileRead', 'pending');
    await app.importFile('source', 'cloud.txt', 'text');
    await capture('import-busy');
    await app.setFault('fileRead', 'fail');
    await capture('import-unreadable');
    await app.compare();
    await capture('results-both-empty');
    await app.tapButton(t('results.backToEdit'));
    await app.setFault('fileRead', null);
    await app.importFile(
      'source',
      'Minutes.txt',
      'The meeting was adjourned at noon and resumed on the next day.\r\n'.repeat(32_768),
    );
    await app.getInput('source').filter({ hasText: 'meeting' }).press('x');
    await capture('limit-bytes');
  },

  async limits(app, capture, t) {
    const { revisedText } = generatePriceLists(50_001, 1);
    await app.importTexts('Price list', `Notes\n${'word '.repeat(2_001)}`, revisedText);
    await app.tapButton(t('editor.section.next'));
    await capture('limit-lines-and-line-length');
    await app.tapButton(t('editor.section.range', { firstLineNo: 401, lastLineNo: 800 }));
    await app.page.getByRole('textbox', { name: t('editor.section.lineNumber') }).fill('60000');
    await capture('editor-go-to-line');
  },

  async largeComparison(app, capture, t) {
    const { sourceText, revisedText } = generatePriceLists(50_000, 4);
    await app.importTexts('Price list', sourceText, revisedText);
    await app.tapButton(t('editor.compare'));
    await capture('compare-slow-warning');
    await app.setFault('yieldToUi', 'pending');
    await app.tapButton(t('common.continue'));
    await expect(app.getText(t('comparison.running'))).toBeVisible();
    await capture('compare-running');
    await app.tapButton(t('common.cancel'));
    await app.setFault('yieldToUi', null);
    await capture('compare-cancelled');
    await app.tapButton(t('editor.compare'));
    await app.tapButton(t('common.continue'));
    await expect(app.getText(t('comparison.tooLarge.title'))).toBeVisible();
    await capture('compare-too-large');
  },

  async results(app, capture, t) {
    await openSampleComparison(app);
    await app.compare();
    await capture('results');
    await selectRadio(app, t('diff.filters.changes'));
    await capture('results-changes');
    await app.page
      .getByRole('button', { name: /18,400/ })
      .last()
      .tap();
    await capture('results-line-inspector');
    await app.tapButton(t('common.done'));
    await selectRadio(app, t('diff.filters.all'));
    await app.tapButton(t('diff.find.open'));
    await app.page.getByRole('searchbox').fill('fee');
    await capture('results-find');
    await app.tapButton(t('common.done'));
    await app.tapButton(t('freeze.action'));
    await app.page.getByRole('textbox').fill('As sent to the client before signing.');
    await capture('freeze');
    await app.setFault('write', 'fail');
    await app.tapButton(t('freeze.action'));
    await capture('freeze-failed');
    await app.tapButton(t('common.cancel'));
    await app.tapButton(t('viewOptions.title'));
    await selectRadio(app, t('viewOptions.fonts.reading'));
    await selectRadio(app, t('viewOptions.palettes.blueOrange'));
    await capture('view-options');
    await app.tapButton(t('common.done'));
    await capture('results-reading-blue-orange');
  },

  async resultDetails(app, capture, t) {
    await app.importTexts('Terms', DETAILS_SOURCE, DETAILS_REVISED);
    await app.page.getByRole('button', { name: t('options.case.sensitive') }).tap();
    await app.page.getByRole('switch').first().tap();
    await app.tapButton(t('common.done'));
    await app.compare();
    await capture('results-moves-and-notices');
  },

  async noDifferences(app, capture, t) {
    const { sourceText } = generatePriceLists(12, 1);
    await app.importTexts('Price list', sourceText, sourceText);
    await app.compare();
    await capture('results-no-differences');
    await selectRadio(app, t('diff.filters.insert'));
    await capture('results-empty-filter');
  },

  async snapshot(app, capture, t) {
    await openSampleSnapshot(app);
    await capture('snapshot');
    await app.selectTab(t('sides.source'));
    await capture('snapshot-source');
    await app.selectTab(t('snapshot.tabs.diff'));
    // On a short screen, the stepper appears once diff lines have scrolled into view.
    await app.page.getByTestId('diff-row').nth(3).scrollIntoViewIfNeeded();
    await app.tapButton(t('diff.jumpToNextChange'));
    await capture('snapshot-scrolled');
    await app.tapButton(t('common.moreActions'));
    await capture('snapshot-menu');
    await app.tapButton(t('common.done'));
    await app.setFault('print', 'pending');
    await app.tapButton(t('snapshot.exportPdf'));
    await capture('export-running');
    await app.setFault('print', 'fail');
    await capture('export-failed');
  },

  async mismatch(app, capture, t) {
    await openSampleSnapshot(app);
    const path = new URL(app.page.url()).pathname;
    await app.page.evaluate(
      (id) => window.lineproofPreview.tamperWithSnapshot(id),
      path.split('/').at(-1),
    );
    await app.open(path);
    await expect(app.getText(t('snapshot.status.mismatch'))).toBeVisible();
    await capture('snapshot-mismatch');
  },

  async settings(app, capture, t) {
    await app.loadSampleRecords();
    await app.tapButton(t('settings.title'));
    await capture('settings');
    await app.getText(t('settings.version')).scrollIntoViewIfNeeded();
    await capture('settings-end');
    await app.tapButton(t('settings.licenses'));
    await app.page.getByRole('button', { expanded: false }).nth(2).tap();
    await capture('licenses');
  },

  async problems(app, capture) {
    const captureAt = async (path, name) => {
      await app.open(path);
      await capture(name);
    };
    await captureAt('/comparison/deleted/edit', 'missing-comparison');
    await captureAt('/comparison/deleted/results', 'missing-result');
    await captureAt('/snapshot/deleted', 'missing-snapshot');
    await captureAt('/unknown', 'unknown-link');
    await app.setFault('read', 'pending');
    await captureAt('/', 'library-loading');
    await app.setFault('read', 'fail');
    await capture('library-load-failed');
    await app.setFault('open', 'fail');
    await captureAt('/', 'database-unreadable');
    await app.setFault('open', 'tooNew');
    await captureAt('/', 'database-too-new');
  },
};
