import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppDependencies } from '@lineproof/shared/adapters/AppDependencies';

export const setSystemAppearance: AppDependencies['setSystemAppearance'] = (
  appearance,
  backgroundColor,
) => {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  // Android rejects the call while the app has no activity; the colour is cosmetic.
  setBackgroundColorAsync(backgroundColor).catch(() => {});
};
