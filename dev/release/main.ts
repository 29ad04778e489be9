import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { exportBundles } from './exportBundles';
import { findAndroidViolations } from './findAndroidViolations';
import { findBundleViolations } from './findBundleViolations';
import { findIosViolations } from './findIosViolations';
import { generateNativeProjects } from './generateNativeProjects';
import { listNativeModules } from './listNativeModules';

const ANDROID_MANIFEST_PATH = path.join('src', 'main', 'AndroidManifest.xml');
const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

function readModuleFiles(platform: 'ios' | 'android', pathSuffix: string): string[] {
  return listNativeModules(platform).flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => relativePath.endsWith(pathSuffix))
      .map((relativePath) => readFileSync(path.join(directory, relativePath), 'utf8')),
  );
}

function findNativeProjectViolations(): string[] {
  const projectDirectory = generateNativeProjects();
  const readProjectFile = (...segments: string[]): string =>
    readFileSync(path.join(projectDirectory, ...segments), 'utf8');
  const violations = [
    ...findAndroidViolations(
      readProjectFile('android/app', ANDROID_MANIFEST_PATH),
      readModuleFiles('android', ANDROID_MANIFEST_PATH),
    ),
    ...findIosViolations({
      infoPlist: readProjectFile('ios/Lineproof/Info.plist'),
      privacyManifest: readProjectFile('ios/Lineproof', PRIVACY_MANIFEST_NAME),
      modulePrivacyManifests: readModuleFiles('ios', PRIVACY_MANIFEST_NAME),
    }),
  ];
  rmSync(projectDirectory, { recursive: true });
  return violations;
}

const violations = [
  ...exportBundles().flatMap(findBundleViolations),
  ...findNativeProjectViolations(),
];
if (violations.length === 0) {
  console.log('The iOS and Android bundles and native projects pass the release checks.');
} else {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
