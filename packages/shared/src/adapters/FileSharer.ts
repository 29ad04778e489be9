export type SharedFileType = 'txt' | 'pdf' | 'bin';

export interface SharedFile {
  /** Ends with `.${type}`. */
  name: string;
  type: SharedFileType;
  bytes: Uint8Array;
}

export interface FileSharer {
  /**
   * Writes `file` to the cache and opens the share sheet. Resolves in the same way whether the
   * user shares or cancels.
   */
  shareFile(file: SharedFile): Promise<void>;
}
