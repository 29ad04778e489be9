import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { setSystemAppearance } from '../../src/adapters/systemAppearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s appearance sets the %s colour scheme', (appearance, expectedScheme) => {
  setSystemAppearance(appearance, '#000000');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('sets the background colour of the window', () => {
  setSystemAppearance('light', '#FFFFFF');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#FFFFFF');
});
