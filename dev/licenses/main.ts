import type { LicenseIndex, PackageLicense } from '@lineproof/mobile/src/licenses/loadLicenses';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readPackageLicense } from './readPackageLicense';
import { exportBundles } from '../release/exportBundles';
import { listNativeModules } from '../release/listNativeModules';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from '../release/runExpo';

const OUTPUT_PATH = path.join(MOBILE_DIRECTORY, 'src/licenses/licenses.json');

/** Matches a module path up to the end of the innermost package's name. */
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;

function listShippedPackageDirectories(): string[] {
  const bundledDirectories = exportBundles()
    .flatMap(({ modulePaths }) => modulePaths)
    .flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [])
    .map((directory) => path.join(REPOSITORY_DIRECTORY, directory));
  return [
    ...new Set([
      ...bundledDirectories,
      ...listNativeModules('ios'),
      ...listNativeModules('android'),
    ]),
  ];
}

/** Keeps one entry per package name, and each distinct text once. */
function buildLicenseIndex(licenses: PackageLicense[]): LicenseIndex {
  const licensesByName = new Map(licenses.map((license) => [license.name, license]));
  const sortedLicenses = [...licensesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const texts = [...new Set(sortedLicenses.map(({ text }) => text))];
  const packages = sortedLicenses.map(({ text, ...identity }) => ({
    ...identity,
    textIndex: texts.indexOf(text),
  }));
  return { packages, texts };
}

const licenseIndex = buildLicenseIndex(listShippedPackageDirectories().map(readPackageLicense));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseIndex, null, 2)}\n`);
console.log(`Wrote the licences of ${licenseIndex.packages.length} packages to ${OUTPUT_PATH}.`);
