import { createHash } from 'node:crypto';

import { decodePDFRawStream, PDFDocument } from '@cantoo/pdf-lib';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { STEP_TIMEOUT_MS } from '../../src/reports/createStepRunner';
import { MAX_BATCH_ROW_COUNT } from '../../src/reports/splitIntoBatches';
import { exportSnapshot } from '../../src/services/exportSnapshot';
import { nodeCryptography } from '../fakes/nodeCryptography';
import { createNumberedText, createScheduler, createSnapshot, t } from '../reports/support';

const EXPORT_KINDS = ['txt', 'pdf', 'changesPdf', 'sourceText', 'revisedText', 'verificationFile'];

const snapshot = await createSnapshot();
const longText = createNumberedText(MAX_BATCH_ROW_COUNT + 1);
const twoBatchSnapshot = await createSnapshot({ sourceText: longText, revisedText: longText });

async function createPdf(pageCount, pageWidth = 595) {
  const document = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) document.addPage([pageWidth, 842]);
  return document.save({ addDefaultPage: false });
}

function startExport(kind, overrides = {}) {
  const { printHtml = () => createPdf(2), shareFile = vi.fn(), scheduler } = overrides;
  const outcome = exportSnapshot(
    { fileSharer: { shareFile }, pdfPrinter: { printHtml }, cryptography: nodeCryptography },
    { snapshot: overrides.snapshot ?? snapshot, kind, t, palette: 'greenRed' },
    createScheduler(scheduler),
  );
  return { outcome, shareFile };
}

async function exportFile(kind, overrides = {}) {
  const { outcome, shareFile } = startExport(kind, overrides);
  expect(await outcome).toBe('shared');
  return shareFile.mock.calls[0][0];
}

async function exportText(kind, overrides = {}) {
  return Buffer.from((await exportFile(kind, overrides)).bytes).toString();
}

async function exportPdf(overrides = {}) {
  return PDFDocument.load((await exportFile('pdf', overrides)).bytes);
}

/** The strings that pdf-lib drew on `page`. */
function getDrawnTexts(page) {
  const streams = page.node.Contents().asArray();
  const operators = streams
    .map((reference) =>
      Buffer.from(decodePDFRawStream(page.doc.context.lookup(reference)).decode()),
    )
    .join('');
  return Array.from(operators.matchAll(/<([0-9A-F]+)> Tj/g), ([, hexDigits]) =>
    Buffer.from(hexDigits, 'hex').toString('latin1'),
  );
}

/** Starts a PDF export and waits until its print call, which never settles, has begun. */
async function startHangingExport(scheduler) {
  vi.useFakeTimers();
  const printHtml = vi.fn(() => new Promise(() => undefined));
  const startedExport = startExport('pdf', { printHtml, scheduler });
  await vi.waitFor(() => expect(printHtml).toHaveBeenCalled(), { timeout: 30_000 });
  return startedExport;
}

afterEach(() => vi.useRealTimers());

describe('files', () => {
  it.each([
    ['txt', 'Contract-v2-20270110-1407.txt', 'txt'],
    ['pdf', 'Contract-v2-20270110-1407.pdf', 'pdf'],
    ['changesPdf', 'Contract-v2-20270110-1407-changes.pdf', 'pdf'],
    ['sourceText', 'Contract-v2-20270110-1407-source.txt', 'txt'],
    ['revisedText', 'Contract-v2-20270110-1407-revised.txt', 'txt'],
    ['verificationFile', 'Contract-v2-20270110-1407-verification.bin', 'bin'],
  ])('shares %s as %s', async (kind, name, type) => {
    expect(await exportFile(kind)).toMatchObject({ name, type });
  });

  it('shares the text report', async () => {
    expect(await exportText('txt')).toMatch(/Verification: Verified\n\n {2}a\n- b\n/);
  });

  it('verifies the snapshot for the header', async () => {
    const report = await exportText('txt', { snapshot: { ...snapshot, sourceText: 'x' } });
    expect(report).toContain('Verification: Mismatch');
  });

  it.each(['sourceText', 'revisedText'])('shares %s byte for byte', async (kind) => {
    const text = '\ufeffé \r\nb\rc\n';
    expect(await exportText(kind, { snapshot: { ...snapshot, [kind]: text } })).toBe(text);
  });

  it('shares a verification file whose SHA-256 is the hash of the snapshot', async () => {
    const { bytes } = await exportFile('verificationFile');
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(snapshot.contentHash);
  });

  it.each(['sourceText', 'revisedText', 'verificationFile'])(
    'shares %s although the diff is unparsable',
    async (kind) => {
      const text = await exportText(kind, { snapshot: { ...snapshot, diffJson: '[{' } });
      expect(text).toMatch(/^a\nb\nc/i);
    },
  );
});

describe('PDF', () => {
  it('merges the pages of the batches in order', async () => {
    const printHtml = (html) => (html.includes('<header>') ? createPdf(2, 500) : createPdf(1, 600));
    const document = await exportPdf({ snapshot: twoBatchSnapshot, printHtml });
    expect(document.getPages().map((page) => page.getWidth())).toEqual([500, 500, 600]);
  });

  it('numbers the pages across batches', async () => {
    const document = await exportPdf({ snapshot: twoBatchSnapshot });
    expect(document.getPages().map((page) => getDrawnTexts(page).at(-1))).toEqual([
      'Page 1 of 4',
      'Page 2 of 4',
      'Page 3 of 4',
      'Page 4 of 4',
    ]);
  });

  it('has the start of the hash in the footer', async () => {
    const [footerText] = getDrawnTexts((await exportPdf()).getPage(1));
    expect(footerText).toContain(snapshot.contentHash.slice(0, 16));
  });

  it('has the title of the snapshot, in any script', async () => {
    const document = await exportPdf({ snapshot: { ...snapshot, title: '契約 (v2)' } });
    expect(document.getTitle()).toBe('契約 (v2)');
  });

  it('is created although a damaged hash is not Latin text', async () => {
    const document = await exportPdf({ snapshot: { ...snapshot, contentHash: '契約' } });
    expect(document.getPageCount()).toBe(2);
  });

  it.each([
    ['pdf', false],
    ['changesPdf', true],
  ])('prints %s with isAbridged %s', async (kind, isAbridged) => {
    const printHtml = vi.fn(() => createPdf(1));
    await exportFile(kind, { printHtml });
    expect(printHtml.mock.calls[0][0].includes('Abridged report')).toBe(isAbridged);
  });
});

describe('progress', () => {
  it.each(EXPORT_KINDS)('reaches 1 only just before %s is shared', async (kind) => {
    const events = [];
    const scheduler = { reportProgress: (fraction) => events.push(fraction) };
    await startExport(kind, { scheduler, shareFile: () => events.push('share') }).outcome;
    expect(events.slice(events.indexOf(1))).toEqual([1, 'share']);
  });

  it('never decreases', async () => {
    const fractions = [];
    let timeMs = 0;
    const scheduler = {
      getTimeMs: () => (timeMs += 10),
      reportProgress: (fraction) => fractions.push(fraction),
    };
    await exportFile('pdf', { snapshot: twoBatchSnapshot, scheduler });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });
});

describe('cancellation', () => {
  it.each(EXPORT_KINDS)('shares nothing when %s is cancelled at any check', async (kind) => {
    const isCancelled = vi.fn(() => false);
    vi.useFakeTimers();
    await exportFile(kind, { scheduler: { isCancelled } });

    for (const cancelledCheckIndex of isCancelled.mock.calls.keys()) {
      let checkIndex = 0;
      const scheduler = { isCancelled: () => checkIndex++ >= cancelledCheckIndex };
      const { outcome, shareFile } = startExport(kind, { scheduler });
      expect(await outcome).toBe('cancelled');
      expect(shareFile).not.toHaveBeenCalled();
    }
  });

  it('takes effect while a print call hangs', async () => {
    let isCancelled = false;
    const { outcome } = await startHangingExport({ isCancelled: () => isCancelled });
    isCancelled = true;
    await vi.advanceTimersByTimeAsync(100);
    expect(await outcome).toBe('cancelled');
  });

  it('prints no further batch', async () => {
    const printHtml = vi.fn(() => createPdf(1));
    const scheduler = { isCancelled: () => printHtml.mock.calls.length > 0 };
    await startExport('pdf', { snapshot: twoBatchSnapshot, printHtml, scheduler }).outcome;
    expect(printHtml).toHaveBeenCalledOnce();
  });

  it('leaves no timer running', async () => {
    const isCancelled = vi.fn(() => false);
    await startHangingExport({ isCancelled });
    isCancelled.mockReturnValue(true);
    await vi.advanceTimersByTimeAsync(100);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('failure', () => {
  const rejectCall = () => Promise.reject(new Error('native failure'));

  it.each([
    ['printing fails', 'pdf', { printHtml: rejectCall }],
    ['the printer returns no PDF', 'pdf', { printHtml: async () => new Uint8Array(0) }],
    ['the printer returns no page', 'pdf', { printHtml: () => createPdf(0) }],
    ['the file cannot be written', 'txt', { shareFile: rejectCall }],
    ['the diff is unparsable', 'txt', { snapshot: { ...snapshot, diffJson: '[{' } }],
  ])('is reportFailed when %s', async (_description, kind, overrides) => {
    await expect(startExport(kind, overrides).outcome).rejects.toMatchObject({
      code: 'reportFailed',
    });
  });

  it('is reportFailed when a print call exceeds the timeout', async () => {
    const { outcome } = await startHangingExport({ getTimeMs: () => Date.now() });
    await Promise.all([
      expect(outcome).rejects.toMatchObject({ code: 'reportFailed' }),
      vi.advanceTimersByTimeAsync(STEP_TIMEOUT_MS + 100),
    ]);
  });

  it('does not count background time towards the timeout', async () => {
    const { outcome } = await startHangingExport({ getTimeMs: () => 0 });
    await vi.advanceTimersByTimeAsync(2 * STEP_TIMEOUT_MS);
    expect(await Promise.race([outcome, 'pending'])).toBe('pending');
  });
});
