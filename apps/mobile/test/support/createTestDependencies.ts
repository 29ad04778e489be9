import { PDFDocument } from '@cantoo/pdf-lib';

import { openRepositories } from '@lineproof/shared/database/openRepositories';
import { createInMemoryKeyValueStore } from '@lineproof/shared/test/fakes/createInMemoryKeyValueStore';
import { createSqliteConnection } from '@lineproof/shared/test/fakes/createSqliteConnection';
import { nodeCryptography } from '@lineproof/shared/test/fakes/nodeCryptography';

export function createPickedFile(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    reportedByteCount: bytes.length,
    readBytes: async (maxByteCount) => bytes.slice(0, maxByteCount),
    deleteTemporaryCopy: async () => {},
  };
}

async function createBlankPdf() {
  const document = await PDFDocument.create();
  document.addPage();
  return document.save({ objectsPerTick: Infinity });
}

/** Real SQLite and SHA-256, with a mock for each adapter that would show system UI. */
export async function createTestDependencies() {
  const connection = createSqliteConnection();
  const repositories = await openRepositories(async () => connection);
  const openDialogs = [];
  const dependencies = {
    openRepositories: jest.fn(async () => repositories),
    deleteCachedFiles: jest.fn(async () => {}),
    playLightHaptic: jest.fn(),
    setSystemAppearance: jest.fn(),
    clipboard: { getText: jest.fn(async () => ''), setText: jest.fn(async () => {}) },
    cryptography: { ...nodeCryptography },
    dialogs: {
      showDialog: (request) => new Promise((resolve) => openDialogs.push({ ...request, resolve })),
    },
    filePicker: { pickTextFile: jest.fn(async () => null) },
    fileSharer: { shareFile: jest.fn(async () => {}) },
    pdfPrinter: { printHtml: jest.fn(createBlankPdf) },
    settingsStore: createInMemoryKeyValueStore(),
    uiScheduler: { getTimeMs: jest.fn(() => Date.now()), yieldToUi: jest.fn(async () => {}) },
  };
  return { connection, repositories, dependencies, openDialogs };
}
