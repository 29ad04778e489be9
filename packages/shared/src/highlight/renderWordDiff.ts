import { createHighlighter } from './createHighlighter';
import { findChangeBlocks } from './findChangeBlocks';
import { runToCompletion } from '../scheduling/slicedTask';
import type { ComparisonOptions, DiffLine } from '../types/diff';

const NOTATIONS = {
  delete: { prefix: '- ', open: '[-', close: '-]' },
  insert: { prefix: '+ ', open: '{+', close: '+}' },
  equal: { prefix: '  ', open: '', close: '' },
};

/** Returns the lines of the text report's body, with each span in `[-…-]` or `{+…+}`. */
export function renderWordDiff(lines: readonly DiffLine[], options: ComparisonOptions): string[] {
  const highlighter = createHighlighter(lines, findChangeBlocks(lines), options);
  return lines.map(({ type, text }, lineIndex) => {
    const { prefix, open, close } = NOTATIONS[type];
    let output = prefix;
    let offset = 0;
    for (const { start, end } of runToCompletion(highlighter.computeHighlight(lineIndex)).spans) {
      output += text.slice(offset, start) + open + text.slice(start, end) + close;
      offset = end;
    }
    return output + text.slice(offset);
  });
}
