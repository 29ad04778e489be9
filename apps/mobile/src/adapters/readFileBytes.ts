import { type File, type FileHandle, FileMode } from 'expo-file-system';

/** Reads from the start of `file` until its end or `maxByteCount`. */
export async function readFileBytes(
  file: File,
  maxByteCount: number,
  reportedByteCount: number | null,
): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    // `offset` is null for a pipe, which an Android document provider can return.
    if (handle.offset !== null) return readSeekableFile(handle, maxByteCount);
  } finally {
    handle.close();
  }

  // The only call that reads a pipe has no length parameter, so the reported size is its bound.
  if (reportedByteCount === null || reportedByteCount > maxByteCount) {
    throw new Error(
      `Cannot bound the read of a non-seekable file: reportedByteCount is ${reportedByteCount}, ` +
        `maxByteCount is ${maxByteCount}.`,
    );
  }
  return (await file.bytes()).subarray(0, maxByteCount);
}

/** One `readBytes` call can return fewer bytes than requested. It returns none at the end. */
function readSeekableFile(handle: FileHandle, maxByteCount: number): Uint8Array {
  const bytes = new Uint8Array(maxByteCount);
  let byteCount = 0;
  while (byteCount < maxByteCount) {
    const chunk = handle.readBytes(maxByteCount - byteCount);
    if (chunk.length === 0) break;
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  }
  return bytes.subarray(0, byteCount);
}
