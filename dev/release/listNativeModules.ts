import { runExpo } from './runExpo';

type ExpoModules = Record<string, { path: string }>;

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { root: string }>;
}

/** These modules compile to empty stubs outside debug builds. */
const DEBUG_ONLY_PACKAGE_NAMES = ['expo-dev-client', 'expo-dev-launcher', 'expo-dev-menu'];

/** Returns the package directories of React Native and of each module that a release links. */
export function listNativeModules(platform: 'ios' | 'android'): string[] {
  const runAutolinking = <Output>(command: string): Output =>
    JSON.parse(runExpo('autolinking', [command, '--platform', platform, '--json']));
  const expoModules = runAutolinking<ExpoModules>('search');
  const { reactNativePath, dependencies } =
    runAutolinking<ReactNativeConfig>('react-native-config');
  return [
    reactNativePath,
    ...Object.values(dependencies).map(({ root }) => root),
    ...Object.entries(expoModules)
      .filter(([name]) => !DEBUG_ONLY_PACKAGE_NAMES.includes(name))
      .map(([, { path }]) => path),
  ];
}
