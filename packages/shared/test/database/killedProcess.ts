import { writeSync } from 'node:fs';

import { KILL_SCENARIOS } from './killScenarios';

// The entry point of the child process in processKills.test.ts. It prints each completed step.

const STANDARD_OUTPUT = 1;
const MAX_STEP_COUNT = 10_000;

async function runSteps([scenarioName, directory]) {
  const runStep = await KILL_SCENARIOS[scenarioName].start(directory);
  writeSync(STANDARD_OUTPUT, '0\n');
  for (let step = 1; step <= MAX_STEP_COUNT; step++) {
    await runStep(step);
    writeSync(STANDARD_OUTPUT, `${step}\n`);
  }
}

runSteps(process.argv.slice(2));
