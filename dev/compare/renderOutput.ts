import { renderWordDiff } from '@lineproof/shared/highlight/renderWordDiff';
import { renderHtmlReport } from '@lineproof/shared/reports/renderHtmlReport';
import { renderTextReport } from '@lineproof/shared/reports/renderTextReport';
import { runToCompletion } from '@lineproof/shared/scheduling/slicedTask';
import { loadReportContent } from '@lineproof/shared/services/exportSnapshot';
import { buildSnapshot } from '@lineproof/shared/services/freezeSnapshot';
import { nodeCryptography } from '@lineproof/shared/test/fakes/nodeCryptography';
import type { ComparisonRun } from '@lineproof/shared/types/diff';
import type { TFunction } from 'i18next';

import type { OutputFormat } from './parseArguments';

export async function renderOutput(
  run: ComparisonRun,
  format: OutputFormat,
  t: TFunction,
): Promise<string> {
  const { input, lines, summary } = run;
  if (format === 'json') return `${JSON.stringify({ summary, lines })}\n`;
  if (format === 'words') {
    return renderWordDiff(lines, input)
      .map((line) => `${line}\n`)
      .join('');
  }

  const snapshot = await buildSnapshot(nodeCryptography, run, '', Date.now());
  const content = await loadReportContent(nodeCryptography, snapshot);
  return runToCompletion(
    format === 'txt'
      ? renderTextReport(content, t)
      : renderHtmlReport(content, { palette: 'greenRed', isAbridged: false }, t),
  );
}
