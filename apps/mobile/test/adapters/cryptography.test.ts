import { createHash as mockCreateHash } from 'node:crypto';

import { cryptography } from '../../src/adapters/cryptography';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(mockCreateHash(algorithm).update(bytes).digest()).buffer,
}));

test('returns the FIPS 180 example digest of "abc", whose bytes need zero padding', async () => {
  expect(await cryptography.computeSha256(Uint8Array.of(97, 98, 99))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('hashes the bytes after a NUL', async () => {
  const firstHash = await cryptography.computeSha256(Uint8Array.of(97, 0, 98));
  const secondHash = await cryptography.computeSha256(Uint8Array.of(97, 0, 99));

  expect(firstHash).not.toBe(secondHash);
});
