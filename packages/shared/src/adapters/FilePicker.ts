export interface PickedFile {
  name: string;
  /** The size that the document provider reports. It can be absent or wrong. */
  reportedByteCount: number | null;
  /** Reads from the start of the file until its end or `maxByteCount`. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy, if there is one. Never deletes the original. */
  deleteTemporaryCopy(): Promise<void>;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. Rejects while another call is pending. */
  pickTextFile(): Promise<PickedFile | null>;
}
