import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import * as fc from 'fast-check';
import { beforeAll, it } from 'vitest';

import { KILL_SCENARIOS } from './killScenarios';

const KILLS_PER_SCENARIO = 50;
const MAX_KILL_DELAY_MS = 40;
const TIMEOUT_MS = 300_000;

let rootDirectory, bundlePath;
beforeAll(async () => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'lineproof-kills-'));
  bundlePath = join(rootDirectory, 'child.cjs');
  // better-sqlite3 locates its binary relative to its own files, so it cannot be bundled.
  const sqlitePath = createRequire(import.meta.url).resolve('better-sqlite3');
  await build({
    entryPoints: [join(import.meta.dirname, 'killedProcess.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    alias: { 'better-sqlite3': sqlitePath },
    external: [sqlitePath],
  });
  return () => rmSync(rootDirectory, { recursive: true, force: true });
});

/** Kills the child `delayMs` after it reports that its setup is complete. */
async function runUntilKilled(scenarioName, directory, delayMs) {
  const child = spawn(process.execPath, [bundlePath, scenarioName, directory], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs));
  const [, signal] = await once(child, 'close');
  return { signal, lastStep: Number(output.trimEnd().split('\n').pop()) };
}

it.concurrent.for(Object.keys(KILL_SCENARIOS))(
  'leaves each record wholly old or wholly new after a kill during %s',
  { timeout: TIMEOUT_MS },
  async (scenarioName, { expect }) => {
    const delaysMs = fc.sample(fc.noBias(fc.nat(MAX_KILL_DELAY_MS)), {
      seed: 6,
      numRuns: KILLS_PER_SCENARIO,
    });
    let interruptedTransactionCount = 0;
    for (const delayMs of delaysMs) {
      const directory = mkdtempSync(join(rootDirectory, 'run-'));
      const { signal, lastStep } = await runUntilKilled(scenarioName, directory, delayMs);
      expect(signal).toBe('SIGKILL');
      if (readdirSync(directory).some((name) => name.endsWith('-journal'))) {
        interruptedTransactionCount += 1;
      }
      await KILL_SCENARIOS[scenarioName].verify(directory, lastStep);
      rmSync(directory, { recursive: true });
    }
    expect(interruptedTransactionCount).toBeGreaterThan(0);
  },
);
