import { expect, it } from 'vitest';

import { encodeHashedContent } from '../../src/services/encodeHashedContent';
import { buildSnapshotRecord } from '../database/records';

it('joins the UTF-8 texts, options and diff with NUL bytes', () => {
  const snapshot = buildSnapshotRecord({
    sourceText: '\ufeffé\r\n',
    revisedText: '',
    diffJson: '[]',
  });
  expect(Buffer.from(encodeHashedContent(snapshot)).toString('latin1')).toBe(
    '\xef\xbb\xbf\xc3\xa9\r\n\0\0{"caseMode":"insensitive","whitespaceMode":"trimBoth"}\0[]',
  );
});
