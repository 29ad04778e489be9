import type { PackageLicense } from '@lineproof/mobile/src/licenses/loadLicenses';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createMitLicenseText } from './createMitLicenseText';

interface PackageManifest {
  name: string;
  version: string;
  license: string;
}

/** Also matches the `LICENSE_FONT` file of a font package. */
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Notices for third-party assets that a package contains without their licence. */
const ASSET_NOTICES: Record<string, string[]> = {
  '@expo/vector-icons': [`Ionicons font\n\n${createMitLicenseText('2015-present Ionic')}`],
};

export function readPackageLicense(packageDirectory: string): PackageLicense {
  const readPackageFile = (fileName: string): string =>
    readFileSync(path.join(packageDirectory, fileName), 'utf8').replaceAll('\r\n', '\n').trim();
  const manifest: PackageManifest = JSON.parse(readPackageFile('package.json'));
  const { name, version, license } = manifest;
  const fileTexts = readdirSync(packageDirectory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(readPackageFile);
  const texts = fileTexts.length > 0 ? fileTexts : [createDeclaredLicenseText(manifest)];
  return { name, version, license, text: [...texts, ...(ASSET_NOTICES[name] ?? [])].join('\n\n') };
}

function createDeclaredLicenseText({ name, license }: PackageManifest): string {
  if (license !== 'MIT') {
    throw new Error(`The package ${name} declares the licence ${license} but has no licence file.`);
  }
  return createMitLicenseText(`the authors of ${name}`);
}
