import { parseArgs } from 'node:util';

import {
  CASE_MODES,
  WHITESPACE_MODES,
  type ComparisonOptions,
  type Side,
} from '@lineproof/shared/types/diff';

const OUTPUT_FORMATS = ['json', 'txt', 'html', 'words'] as const;
export type OutputFormat = (typeof OUTPUT_FORMATS)[number];

export interface CompareArguments {
  paths: Record<Side, string>;
  options: ComparisonOptions;
  format: OutputFormat;
}

export const USAGE = `Usage: npm run -s compare -- <source file> <revised file> [--case ${CASE_MODES.join('|')}]
    [--whitespace ${WHITESPACE_MODES.join('|')}] [--format ${OUTPUT_FORMATS.join('|')}]`;

/** Returns null for `--help`. Throws an error whose message names the invalid argument. */
export function parseArguments(args: string[]): CompareArguments | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      case: { type: 'string', default: 'sensitive' },
      whitespace: { type: 'string', default: 'exact' },
      format: { type: 'string', default: 'json' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return null;
  if (positionals.length !== 2) {
    throw new Error(`Expected 2 file paths, received ${positionals.length}`);
  }
  return {
    paths: { source: positionals[0], revised: positionals[1] },
    options: {
      caseMode: parseChoice('case', values.case, CASE_MODES),
      whitespaceMode: parseChoice('whitespace', values.whitespace, WHITESPACE_MODES),
    },
    format: parseChoice('format', values.format, OUTPUT_FORMATS),
  };
}

function parseChoice<Choice extends string>(
  optionName: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice === undefined) {
    throw new Error(`--${optionName} must be one of ${choices.join(', ')}; received "${value}"`);
  }
  return choice;
}
