export interface Cryptography {
  createUuid(): string;
  /** Resolves with 64 lowercase hexadecimal digits. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
