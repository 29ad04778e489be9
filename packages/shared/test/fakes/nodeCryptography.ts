import { createHash, randomUUID } from 'node:crypto';

import type { Cryptography } from '../../src/adapters/Cryptography';

export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
