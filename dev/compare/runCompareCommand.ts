import { resolve } from 'node:path';

import { compareTexts } from '@lineproof/shared/diff/compareTexts';
import { getErrorCode } from '@lineproof/shared/errors/LineproofError';
import { createTranslator } from '@lineproof/shared/i18n/createTranslator';
import type { TaskScheduler } from '@lineproof/shared/scheduling/slicedTask';
import { readTextFile } from '@lineproof/shared/services/importTextFile';
import { describeLimitViolation, findLimitViolation } from '@lineproof/shared/text/limitViolations';
import { measureText } from '@lineproof/shared/text/measureText';
import type { Side } from '@lineproof/shared/types/diff';

import { openLocalFile } from './openLocalFile';
import { parseArguments, USAGE, type CompareArguments } from './parseArguments';
import { renderOutput } from './renderOutput';

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

const EXIT_CODES = { success: 0, refusal: 1, usage: 2 };

/** The input breaks one of the app's rules. `message` starts with the app's own message. */
class RefusalError extends Error {}

const { t } = createTranslator('en');

const scheduler: TaskScheduler = {
  getTimeMs: () => performance.now(),
  yieldToUi: async () => undefined,
  isCancelled: () => false,
  reportProgress: () => undefined,
};

/** Relative paths in `args` resolve against `workingDirectory`. */
export async function runCompareCommand(
  args: string[],
  workingDirectory: string,
): Promise<CommandResult> {
  let parsedArguments: CompareArguments | null;
  try {
    parsedArguments = parseArguments(args);
  } catch (error) {
    const stderr = `${(error as Error).message}\n${USAGE}\n`;
    return { exitCode: EXIT_CODES.usage, stdout: '', stderr };
  }

  try {
    const stdout = parsedArguments
      ? await compareFiles(parsedArguments, workingDirectory)
      : `${USAGE}\n`;
    return { exitCode: EXIT_CODES.success, stdout, stderr: '' };
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return { exitCode: EXIT_CODES.refusal, stdout: '', stderr: `${error.message}\n` };
  }
}

async function compareFiles(
  { paths, options, format }: CompareArguments,
  workingDirectory: string,
): Promise<string> {
  const input = {
    sourceText: await readSide('source', resolve(workingDirectory, paths.source)),
    revisedText: await readSide('revised', resolve(workingDirectory, paths.revised)),
    ...options,
  };
  const result = await compareTexts(input, scheduler);
  if (result.status !== 'completed') throw new RefusalError(t('comparison.tooLarge.title'));

  const { lines, summary } = result;
  const run = { comparisonId: '', title: t('comparison.untitled'), input, lines, summary };
  return renderOutput(run, format, t);
}

async function readSide(side: Side, path: string): Promise<string> {
  let text: string;
  try {
    text = await readTextFile(await openLocalFile(path));
  } catch (error) {
    const code = getErrorCode(error, 'fileUnreadable');
    // The app's hint for an unreadable file concerns cloud storage, not a local path.
    const hint =
      code === 'fileUnreadable' ? 'Check the path and its permissions.' : t(`errors.${code}.hint`);
    throw new RefusalError(`${t(`errors.${code}.title`)}\n${path}: ${hint}`);
  }
  const violation = findLimitViolation(side, measureText(text));
  if (violation !== null) throw new RefusalError(describeLimitViolation(violation, t));
  return text;
}
