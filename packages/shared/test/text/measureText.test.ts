import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { concatenateMetrics, measureText } from '../../src/text/measureText';

describe('measureText', () => {
  test('counts bytes in UTF-8', () => {
    expect(measureText('aé三😊').byteCount).toBe(1 + 2 + 3 + 4);
  });

  test('counts no line after a final line break', () => {
    expect(measureText('a\r\nb\r').lineCount).toBe(2);
  });

  test('measures line length in code points', () => {
    expect(measureText('😊'.repeat(10_000)).firstLongLineNo).toBeNull();
  });

  test('reports the first of several long lines', () => {
    const longLine = 'x'.repeat(10_001);
    expect(measureText(`a\n${longLine}\n${longLine}`).firstLongLineNo).toBe(2);
  });
});

test('concatenateMetrics equals the metrics of the concatenated text', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '😊', '\n', '\r\n', 'x'.repeat(4_000)) });
  fc.assert(
    fc.property(text, text, (left, right) => {
      expect(concatenateMetrics(measureText(left), measureText(right))).toEqual(
        measureText(left + right),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
