import type { ComparisonInput } from '../types/diff';

export type HashedContent = ComparisonInput & { diffJson: string };

/** Returns the UTF-8 bytes of: source, NUL, revised, NUL, options JSON, NUL, diff JSON. */
export function encodeHashedContent(snapshot: HashedContent): Uint8Array<ArrayBuffer> {
  const { sourceText, revisedText, caseMode, whitespaceMode, diffJson } = snapshot;
  const optionsJson = JSON.stringify({ caseMode, whitespaceMode });
  return new TextEncoder().encode([sourceText, revisedText, optionsJson, diffJson].join('\0'));
}
