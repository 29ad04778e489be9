import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import {
  app,
  enterText,
  launchResults,
  press,
  pressTwice,
  setDatabaseFailing,
} from '../support/app';

const NOTE_FIELD = 'Note (optional)';
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

function listSnapshots() {
  return app.repositories.snapshots.list({ offset: 0, limit: 10 });
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  await launchResults();
  await press('Freeze snapshot');
});

test('freezing opens the snapshot with its note', async () => {
  await enterText(NOTE_FIELD, 'As signed');
  await press('Freeze snapshot');
  expect(screen.getByText('Verified')).toBeOnTheScreen();
  expect(screen.getByText('As signed')).toBeOnTheScreen();
});

test('freezing gives a haptic', async () => {
  await press('Freeze snapshot');
  expect(app.dependencies.playLightHaptic).toHaveBeenCalledTimes(1);
});

test('the snapshot holds the run on screen, not the stored draft', async () => {
  const [{ id }] = await app.repositories.comparisons.list({ offset: 0, limit: 1 });
  await app.repositories.comparisons.update(id, { sourceText: 'changed later' }, Date.now());
  await press('Freeze snapshot');
  const [snapshot] = await listSnapshots();
  expect((await app.repositories.snapshots.get(snapshot.id)).sourceText).toBe('a\nb\nc');
});

test('a double tap makes one snapshot', async () => {
  await pressTwice('Freeze snapshot');
  expect(await listSnapshots()).toHaveLength(1);
});

test.each([500, 501])('a note of %i characters is stored with 500', async (characterCount) => {
  await enterText(NOTE_FIELD, '😊'.repeat(characterCount));
  await press('Freeze snapshot');
  expect(await listSnapshots()).toMatchObject([{ note: '😊'.repeat(500) }]);
});

test('a failed write shows the error and keeps the note', async () => {
  await enterText(NOTE_FIELD, 'As signed');
  await setDatabaseFailing(true);
  await press('Freeze snapshot');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('As signed');
});

test('closing the sheet keeps the note', async () => {
  await enterText(NOTE_FIELD, 'As signed');
  await press('Cancel');
  await press('Freeze snapshot');
  expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('As signed');
});

testOnAndroid('the back action closes the sheet before the screen', () => {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  act(() => void handleBackPress());
  expect(screen.queryByLabelText(NOTE_FIELD)).toBeNull();
  expect(screen.getByText('Results')).toBeOnTheScreen();
});
