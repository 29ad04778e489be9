import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import {
  advanceTime,
  answerDialog,
  app,
  enterText,
  getLastSharedFile,
  launchEditor,
  press,
  relaunchApp,
  setDatabaseFailing,
} from '../support/app';

async function moveToBackground() {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') listener('background');
  }
  await advanceTime();
}

test('the status goes from saving to saved after 800 ms', async () => {
  await launchEditor();
  await enterText('Source text', 'edited');
  await advanceTime(799);
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test.each([
  ['going back', () => press('Back')],
  ['backgrounding', moveToBackground],
  ['opening the picker', () => press('Import file')],
  ['tapping Compare', () => press('Compare')],
  ['switching sides', () => press('Revised', 'tab').then(() => advanceTime(800))],
])('the last keystroke survives %s', async (_name, interrupt) => {
  const getStoredComparison = await launchEditor();
  await enterText('Source text', 'last keystroke');
  await interrupt();
  expect((await getStoredComparison()).sourceText).toBe('last keystroke');
});

test('the draft is there after a restart', async () => {
  await launchEditor();
  await enterText('Title', 'Lease');
  await enterText('Source text', 'edited');
  await advanceTime(800);
  await relaunchApp();
  await press('Lease');
  expect(screen.getByLabelText('Source text').props.value).toBe('edited');
});

describe('with a failing database', () => {
  let getStoredComparison;

  beforeEach(async () => {
    getStoredComparison = await launchEditor();
    await setDatabaseFailing(true);
    await enterText('Source text', 'unsaved');
    await advanceTime(800);
  });

  test('the error is shown and the draft is kept', () => {
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Source text').props.value).toBe('unsaved');
  });

  test('Retry stores the draft once the database recovers', async () => {
    await setDatabaseFailing(false);
    await press('Retry');
    expect((await getStoredComparison()).sourceText).toBe('unsaved');
  });

  test('Compare uses the draft', async () => {
    await press('Compare');
    expect(screen.getByLabelText('Deleted, source line 1. unsaved')).toBeOnTheScreen();
  });

  test('"Keep editing" stays in the Editor', async () => {
    await press('Back');
    await answerDialog('Keep editing');
    expect(screen.getByLabelText('Source text').props.value).toBe('unsaved');
  });

  test('"Discard changes" leaves the Editor', async () => {
    await press('Back');
    await answerDialog('Discard changes');
    expect(screen).toHavePathname('/');
  });

  test('"Share text" offers the unsaved side, even when the other one is shown', async () => {
    await press('Revised', 'tab');
    await press('Back');
    await answerDialog('Share text');
    expect(getLastSharedFile().text).toBe('unsaved');
  });

  test('"Share text" asks which side when both are unsaved', async () => {
    await press('Revised', 'tab');
    await enterText('Revised text', 'also unsaved');
    await press('Back');
    await answerDialog('Share text');
    await answerDialog('Revised');
    expect(getLastSharedFile().text).toBe('also unsaved');
  });

  test('leaving asks nothing once the database has recovered', async () => {
    await setDatabaseFailing(false);
    await press('Back');
    expect(app.openDialogs).toEqual([]);
    expect(screen).toHavePathname('/');
  });
});
