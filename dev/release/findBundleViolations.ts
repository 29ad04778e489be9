import path from 'node:path';

import type { ReleaseBundle } from './exportBundles';

const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|(apps|packages)\/[^/]+\/test)\//;
const FONT_PATTERN = /\.(ttf|otf)$/;
const PRODUCTION_ENTRY_PATH = '/apps/mobile/index.tsx';

const APP_FONT_NAMES = ['Ionicons.ttf', 'NotoSansMono_400Regular.ttf'];

/** expo-router imports this font for its native tabs on Android, whether or not they are used. */
const ANDROID_ROUTER_FONT_NAME = 'MaterialSymbols_400Regular.ttf';

/** Returns one message for each development module and each unused font in the bundle. */
export function findBundleViolations({ platform, modulePaths }: ReleaseBundle): string[] {
  // The patterns would match nothing if the source map used another path format.
  if (!modulePaths.includes(PRODUCTION_ENTRY_PATH)) {
    return [`The ${platform} source map does not list ${PRODUCTION_ENTRY_PATH}.`];
  }
  const allowedFontNames =
    platform === 'android' ? [...APP_FONT_NAMES, ANDROID_ROUTER_FONT_NAME] : APP_FONT_NAMES;
  const isUnusedFont = (modulePath: string): boolean =>
    FONT_PATTERN.test(modulePath) && !allowedFontNames.includes(path.posix.basename(modulePath));
  return modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath) || isUnusedFont(modulePath))
    .map((modulePath) => `The ${platform} bundle contains ${modulePath}.`);
}
