export interface PackageLicense {
  name: string;
  version: string;
  /** An SPDX expression. */
  license: string;
  text: string;
}

/** The content of `licenses.json`, which `npm run generate:licenses` writes. */
export interface LicenseIndex {
  packages: (Omit<PackageLicense, 'text'> & { textIndex: number })[];
  texts: string[];
}

/** Returns the licences of the third-party software in the app, sorted by name. */
export function loadLicenses(): PackageLicense[] {
  // Required on first use, so that the licence texts are not evaluated at start-up.
  const { packages, texts }: LicenseIndex = require('./licenses.json');
  return packages.map(({ textIndex, ...identity }) => ({ ...identity, text: texts[textIndex] }));
}
