import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { compareTexts } from '@lineproof/shared/diff/compareTexts';
import { createComparison } from '@lineproof/shared/services/createComparison';
import { freezeSnapshot } from '@lineproof/shared/services/freezeSnapshot';

import { AppProviders } from '../../src/providers/AppProviders';
import { createPickedFile, createTestDependencies } from './createTestDependencies';

/** The database and adapters of the current test. */
export const app = {};

beforeEach(async () => {
  Object.assign(app, await createTestDependencies());
});

afterEach(() => jest.restoreAllMocks());

/** Advances the fake clock and lets every pending promise and render finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(initialUrl = '/') {
  const { dependencies } = app;
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await advanceTime();
  await advanceTime();
}

export async function relaunchApp(initialUrl = '/') {
  screen.unmount();
  await launchApp(initialUrl);
}

export async function storeComparison(fields = {}) {
  return createComparison(
    { ...app.repositories, cryptography: app.dependencies.cryptography },
    {
      title: 'Contract v2',
      sourceText: 'a\nb\nc',
      revisedText: 'a\nB\nc\nd',
      caseMode: 'sensitive',
      whitespaceMode: 'exact',
      ...fields,
    },
  );
}

export async function storeSnapshot({ note = '', ...fields } = {}) {
  const input = await storeComparison(fields);
  const { lines, summary } = await compareTexts(input, {
    getTimeMs: () => 0,
    yieldToUi: async () => {},
    isCancelled: () => false,
    reportProgress() {},
  });
  return freezeSnapshot(
    { ...app.repositories, cryptography: app.dependencies.cryptography },
    { comparisonId: input.id, title: input.title, input, lines, summary },
    note,
  );
}

/** Resolves with a function that reads the stored comparison. */
export async function launchEditor(fields) {
  const { id } = await storeComparison(fields);
  await launchApp(`/comparison/${id}/edit`);
  return () => app.repositories.comparisons.get(id);
}

export async function launchResults(fields) {
  await launchEditor(fields);
  await press('Compare');
  if (app.openDialogs.length > 0) await answerDialog('Continue');
}

export async function launchSnapshot(fields) {
  const snapshot = await storeSnapshot(fields);
  await launchApp(`/snapshot/${snapshot.id}`);
  return snapshot;
}

export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export async function press(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTime();
  await advanceTime();
}

export async function pressTwice(name) {
  const control = getControl(name);
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function search(placeholder, query) {
  await enterText(placeholder, query);
  await advanceTime(250);
}

export async function importFile(name, content) {
  app.dependencies.filePicker.pickTextFile.mockResolvedValueOnce(createPickedFile(name, content));
  await press('Import file');
}

export async function answerDialog(buttonLabel) {
  const { buttons, resolve } = app.openDialogs.shift();
  const buttonIndex = buttons.findIndex(({ label }) => label === buttonLabel);
  if (buttonIndex === -1) throw new Error(`The dialog has no button "${buttonLabel}".`);
  resolve(buttonIndex);
  await advanceTime();
  await advanceTime();
}

/** Uses the card's accessibility action, which runs the same handler as the swipe's button. */
export async function requestDeletion(title) {
  fireEvent(getControl(title), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();
}

/** The accessible names of the mounted diff lines, in order. */
export function listDiffLines() {
  return screen
    .queryAllByLabelText(/^(Equal|Inserted|Deleted), /)
    .map((row) => row.props.accessibilityLabel);
}

export function getLastSharedFile() {
  const [file] = app.dependencies.fileSharer.shareFile.mock.lastCall;
  return { ...file, text: Buffer.from(file.bytes).toString() };
}

/** Makes SQLite refuse every write, as it does on a failing disk. */
export function setDatabaseFailing(isFailing) {
  return app.connection.execute(`PRAGMA query_only = ${isFailing}`);
}

/** Holds the next call of `mockFunction`, and returns the function that lets it resolve. */
export function suspendNextCall(mockFunction) {
  let resolveCall;
  mockFunction.mockImplementationOnce(() => new Promise((resolve) => (resolveCall = resolve)));
  return async (value) => {
    resolveCall(value);
    await advanceTime();
  };
}

export function generateLines(lineCount, createLine = (lineNo) => `line ${lineNo}`) {
  return Array.from({ length: lineCount }, (_, index) => `${createLine(index + 1)}\n`).join('');
}
