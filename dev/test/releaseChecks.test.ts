import { describe, expect, test } from 'vitest';

import { findAndroidViolations } from '../release/findAndroidViolations';
import { findBundleViolations } from '../release/findBundleViolations';
import { findIosViolations } from '../release/findIosViolations';

describe('findBundleViolations', () => {
  function checkModule(modulePath) {
    const modulePaths = ['/apps/mobile/index.tsx', modulePath];
    return findBundleViolations({ platform: 'ios', modulePaths });
  }

  test.each([
    '/dev/fakes/browserDialogs.ts',
    '/apps/mobile/test/setup.ts',
    '/packages/shared/test/fakes/repositories.ts',
    '/node_modules/@expo/vector-icons/Fonts/Feather.ttf',
  ])('reports %s', (modulePath) => {
    expect(checkModule(modulePath)).toEqual([`The ios bundle contains ${modulePath}.`]);
  });

  test.each(['/node_modules/library/dev/index.js', '/node_modules/icons/Ionicons.ttf'])(
    'accepts %s',
    (modulePath) => {
      expect(checkModule(modulePath)).toEqual([]);
    },
  );

  test('reports a source map without the production entry', () => {
    expect(findBundleViolations({ platform: 'ios', modulePaths: [] })).toHaveLength(1);
  });
});

describe('findAndroidViolations', () => {
  const REQUEST = '<uses-permission android:name="android.permission.INTERNET"/>';
  const REMOVAL = REQUEST.replace('/>', ' tools:node="remove"/>');

  test('reports a permission that the app requests', () => {
    expect(findAndroidViolations(REQUEST, [])).toEqual([expect.stringContaining('INTERNET')]);
  });

  test('reports a permission that only a module requests', () => {
    expect(findAndroidViolations('', [REQUEST])).toEqual([expect.stringContaining('INTERNET')]);
  });

  test('accepts a permission that the app removes', () => {
    expect(findAndroidViolations(REMOVAL, [REQUEST])).toEqual([]);
  });
});

describe('findIosViolations', () => {
  const VALID_FILES = {
    infoPlist: '<key>CFBundleName</key>',
    privacyManifest: `<key>NSPrivacyTracking</key> <false/>
      <key>NSPrivacyTrackingDomains</key> <array/>
      <key>NSPrivacyCollectedDataTypes</key> <array/>
      <string>CA92.1</string>`,
    modulePrivacyManifests: ['<string>CA92.1</string>'],
  };

  test('accepts complete declarations', () => {
    expect(findIosViolations(VALID_FILES)).toEqual([]);
  });

  test('reports tracking', () => {
    const privacyManifest = VALID_FILES.privacyManifest.replace('<false/>', '<true/>');

    expect(findIosViolations({ ...VALID_FILES, privacyManifest })).toEqual([
      expect.stringContaining('NSPrivacyTracking'),
    ]);
  });

  test('reports a reason that only a module declares', () => {
    const modulePrivacyManifests = ['<string>35F9.1</string>'];

    expect(findIosViolations({ ...VALID_FILES, modulePrivacyManifests })).toEqual([
      expect.stringContaining('35F9.1'),
    ]);
  });

  test('reports a usage description', () => {
    const infoPlist = '<key>NSLocalNetworkUsageDescription</key>';

    expect(findIosViolations({ ...VALID_FILES, infoPlist })).toEqual([
      'Info.plist contains NSLocalNetworkUsageDescription.',
    ]);
  });
});
