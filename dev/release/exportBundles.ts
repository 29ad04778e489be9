import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY, runExpo } from './runExpo';

export interface ReleaseBundle {
  platform: string;
  /** Relative to the repository, with a leading slash. Includes the modules that wrap assets. */
  modulePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const EXPORT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

/** Exports the production entry for iOS and Android and reads each bundle's source map. */
export function exportBundles(): ReleaseBundle[] {
  // The Hermes compiler has no Linux binary for Arm, and bytecode does not change the module list.
  runExpo('cli', ['export', '--source-maps', '--no-bytecode', '--output-dir', EXPORT_DIRECTORY]);
  const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    modulePaths: readExportedJson<{ sources: string[] }>(`${bundle}.map`).sources,
  }));
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}
