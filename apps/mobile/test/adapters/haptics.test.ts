import { impactAsync } from 'expo-haptics';

import { playLightHaptic } from '../../src/adapters/haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => undefined),
}));

test('plays a light impact', () => {
  playLightHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const addRejectionHandler = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);

  playLightHaptic();

  expect(addRejectionHandler).toHaveBeenCalled();
});
