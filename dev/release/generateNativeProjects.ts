import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/output/prebuild');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets'];

/**
 * Runs `expo prebuild` and returns the directory that holds `ios` and `android`. It runs on a copy,
 * because the command edits package.json and would overwrite a developer's native projects.
 */
export function generateNativeProjects(): string {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(MOBILE_DIRECTORY, input), path.join(OUTPUT_DIRECTORY, input), {
      recursive: true,
    });
  }
  runExpo('cli', ['prebuild', '--no-install'], OUTPUT_DIRECTORY);
  return OUTPUT_DIRECTORY;
}
