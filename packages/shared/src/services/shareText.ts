import type { FileSharer } from '../adapters/FileSharer';
import { LineproofError } from '../errors/LineproofError';
import { buildFileName } from '../reports/buildReportFileName';
import type { Side } from '../types/diff';

/** Shares one side of a draft as `<title>-<side>.txt`. Rejects with the `shareFailed` error. */
export async function shareText(
  fileSharer: FileSharer,
  { title, side, text }: { title: string; side: Side; text: string },
): Promise<void> {
  try {
    await fileSharer.shareFile({
      name: buildFileName(title, `-${side}.txt`),
      type: 'txt',
      bytes: new TextEncoder().encode(text),
    });
  } catch (error) {
    throw new LineproofError('shareFailed', `shareFile failed for side ${side}`, error);
  }
}
