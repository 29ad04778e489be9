// An in-memory expo-file-system with the behaviour that the adapters depend on.

export const CONTAINER_URI = 'file:///container';

interface StoredFile {
  bytes: Uint8Array;
  /** A pipe, which an Android document provider can return. */
  isPipe?: boolean;
  maxChunkByteCount?: number;
}

export const storedFiles = new Map<string, StoredFile>();
export const statistics = { readByteCount: 0, openHandleCount: 0 };
const createdDirectoryUris = new Set<string>();

export function resetFileSystem() {
  storedFiles.clear();
  createdDirectoryUris.clear();
  Object.assign(statistics, { readByteCount: 0, openHandleCount: 0 });
}

function getStoredFile(uri: string) {
  const storedFile = storedFiles.get(uri);
  if (!storedFile) throw new Error(`${uri} does not exist.`);
  return storedFile;
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
}

export class Directory extends Entry {
  create() {
    createdDirectoryUris.add(this.uri);
  }

  list() {
    const childNames = this.getDescendantUris().map(
      (uri) => uri.slice(this.uri.length + 1).split('/')[0],
    );
    return [...new Set(childNames)].map((name) =>
      storedFiles.has(`${this.uri}/${name}`) ? new File(this, name) : new Directory(this, name),
    );
  }

  delete() {
    this.getDescendantUris().forEach((uri) => storedFiles.delete(uri));
  }

  private getDescendantUris() {
    const uris = [...storedFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    if (uris.length === 0) throw new Error(`${this.uri} does not exist.`);
    return uris;
  }
}

export class File extends Entry {
  write(bytes: Uint8Array) {
    if (!createdDirectoryUris.has(this.parentDirectory.uri)) {
      throw new Error(`The parent directory of ${this.uri} does not exist.`);
    }
    storedFiles.set(this.uri, { bytes });
  }

  async bytes() {
    const { bytes } = getStoredFile(this.uri);
    statistics.readByteCount += bytes.length;
    return bytes;
  }

  delete() {
    getStoredFile(this.uri);
    storedFiles.delete(this.uri);
  }

  open() {
    const { bytes, isPipe, maxChunkByteCount = Infinity } = getStoredFile(this.uri);
    let offset = 0;
    statistics.openHandleCount++;
    return {
      offset: isPipe ? null : 0,
      readBytes(length: number) {
        if (isPipe) throw new Error('Illegal seek');
        const chunk = bytes.slice(offset, offset + Math.min(length, maxChunkByteCount));
        offset += chunk.length;
        statistics.readByteCount += chunk.length;
        return chunk;
      },
      close() {
        statistics.openHandleCount--;
      },
    };
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  cache: new Directory(CONTAINER_URI, 'Caches'),
  document: new Directory(CONTAINER_URI, 'Documents'),
};
