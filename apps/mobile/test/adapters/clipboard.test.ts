import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from '../../src/adapters/clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('getText returns the clipboard text unchanged', async () => {
  jest.mocked(getStringAsync).mockResolvedValue(' a\r\n');

  expect(await clipboard.getText()).toBe(' a\r\n');
});

test('getText returns an empty string when access is denied', async () => {
  jest.mocked(getStringAsync).mockRejectedValue(new Error('Denied'));

  expect(await clipboard.getText()).toBe('');
});

test('setText rejects when the system refuses the text', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('Transaction too large'));

  await expect(clipboard.setText('a')).rejects.toThrow('Transaction too large');
});
