import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');

/** Runs an offline Expo command with the release configuration and returns its standard output. */
export function runExpo(
  program: 'cli' | 'autolinking',
  commandArguments: string[],
  projectDirectory: string = MOBILE_DIRECTORY,
): string {
  const programPath = require.resolve(`expo/bin/${program}`);
  return execFileSync(process.execPath, [programPath, ...commandArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', LINEPROOF_DEVELOPMENT: '0' },
  });
}
