import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const MOBILE_DIRECTORY = '../apps/mobile';

const { exp: mobileConfig } = getConfig(path.join(__dirname, MOBILE_DIRECTORY), {
  isPublicConfig: true,
});

// Native projects are generated from apps/mobile only. Its plugins have already been applied to
// `mobileConfig`, and its asset paths are relative to its own directory.
const config: ExpoConfig = {
  ...mobileConfig,
  platforms: ['ios', 'android', 'web'],
  plugins: [],
  icon: `${MOBILE_DIRECTORY}/assets/icon.png`,
  ios: { ...mobileConfig.ios, icon: undefined },
  android: { ...mobileConfig.android, adaptiveIcon: undefined },
  web: { output: 'single', favicon: `${MOBILE_DIRECTORY}/assets/icon.png` },
};

export default config;
