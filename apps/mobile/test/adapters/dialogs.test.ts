import { Alert } from 'react-native';

import { installFakeAppState } from './fakeAppState';
import { dialogs } from '../../src/adapters/dialogs';

const REQUEST = {
  title: 'Delete “Draft”?',
  buttons: [
    { label: 'Delete', style: 'destructive' },
    { label: 'Cancel', style: 'cancel' },
  ],
};

const showAlert = jest.spyOn(Alert, 'alert');
let setAppState;

function pressButtonWhenShown(label) {
  showAlert.mockImplementation((_title, _message, buttons) => {
    buttons.find(({ text }) => text === label).onPress();
  });
}

beforeEach(() => {
  showAlert.mockReset();
  setAppState = installFakeAppState();
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('pressing %s resolves with its index in the request', async (label, expectedIndex) => {
  pressButtonWhenShown(label);

  expect(await dialogs.showDialog(REQUEST)).toBe(expectedIndex);
});

test('puts the cancel button first, so that Android never makes it the positive one', async () => {
  pressButtonWhenShown('Cancel');

  await dialogs.showDialog(REQUEST);

  expect(showAlert.mock.lastCall[2].map(({ text }) => text)).toEqual(['Cancel', 'Delete']);
});

test('the Android back button resolves with null', async () => {
  showAlert.mockImplementation((_title, _message, _buttons, { cancelable, onDismiss }) => {
    if (cancelable) onDismiss();
  });

  expect(await dialogs.showDialog(REQUEST)).toBeNull();
});

test('an alert requested in the background is shown on return to the foreground', async () => {
  pressButtonWhenShown('Delete');
  setAppState('background');
  const buttonIndex = dialogs.showDialog(REQUEST);
  await new Promise((resolve) => setTimeout(resolve));
  expect(showAlert).not.toHaveBeenCalled();

  setAppState('active');

  expect(await buttonIndex).toBe(0);
});
