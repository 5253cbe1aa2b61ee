export interface StoredFile {
  bytes: Uint8Array<ArrayBuffer>;
  /** May exceed `bytes.length`, so that a large file needs no memory. The rest reads as zeros. */
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface StorageCall {
  kind: 'file' | 'database';
  /** A method name such as `writeBytes`, or the lowercase first word of a SQL statement. */
  operation: string;
  /** The file's URI or the SQL text. */
  target: string;
}

export const STORAGE_RESERVE_PATH = 'storage-reserve.bin';

/** The disk that every fake shares: its files, its capacity and a hook on each access. */
export class FakeStorage {
  readonly cacheDirectoryUri = 'file:///cache/';
  documentDirectoryUri = 'file:///documents/';
  filesByUri = new Map<string, StoredFile>();
  private capacityBytes = 64_000_000_000;
  private usedBytes = 0;
  private readonly callListeners = new Set<(call: StorageCall) => void>();

  get freeBytes() {
    return Math.max(0, this.capacityBytes - this.usedBytes);
  }

  /** Deleting a file afterwards frees its size. At 0, commits that add data fail too. */
  setFreeSpace(freeBytes: number) {
    this.capacityBytes = this.usedBytes + freeBytes;
  }

  /** Calls `listener` before each file or database call. An error that it throws fails the call. */
  addCallListener(listener: (call: StorageCall) => void) {
    this.callListeners.add(listener);

    return () => void this.callListeners.delete(listener);
  }

  /** Sets the free space to 0 just before the first call that satisfies `predicate`. */
  fillBeforeCall(predicate: (call: StorageCall) => boolean) {
    const removeListener = this.addCallListener(call => {
      if (predicate(call)) {
        removeListener();
        this.setFreeSpace(0);
      }
    });
  }

  reportCall(call: StorageCall) {
    this.callListeners.forEach(listener => listener(call));
  }

  reportFileCall(operation: string, uri: string) {
    this.reportCall({ kind: 'file', operation, target: uri });
  }

  getFile(uri: string) {
    const file = this.filesByUri.get(uri);
    if (!file) {
      throw new Error(`No such file: ${uri}`);
    }

    return file;
  }

  /** Writes as much of the file as fits. Returns false when it was truncated. */
  writeAvailableBytes(uri: string, bytes: Uint8Array, sizeBytes = bytes.length) {
    this.removeFile(uri);
    const writtenBytes = Math.min(sizeBytes, this.freeBytes);
    // Every launch writes the reserve's 16 MiB of zeros. Copies of it would bloat a Jest worker.
    const contentLength = uri.endsWith(STORAGE_RESERVE_PATH) ? 0 : writtenBytes;
    this.usedBytes += writtenBytes;
    this.filesByUri.set(uri, {
      bytes: new Uint8Array(bytes.subarray(0, contentLength)),
      sizeBytes: writtenBytes,
      modifiedAtMs: Date.now()
    });

    return writtenBytes === sizeBytes;
  }

  /** As on a phone, a write that does not fit leaves a partial file and has no error code. */
  writeFile(uri: string, bytes: Uint8Array, sizeBytes = bytes.length) {
    if (!this.writeAvailableBytes(uri, bytes, sizeBytes)) {
      throw new Error(`Unable to write ${uri}`);
    }
  }

  renameFile(sourceUri: string, destinationUri: string) {
    const file = this.getFile(sourceUri);
    this.filesByUri.delete(sourceUri);
    this.removeFile(destinationUri);
    this.filesByUri.set(destinationUri, file);
  }

  removeFile(uri: string) {
    this.usedBytes -= this.filesByUri.get(uri)?.sizeBytes ?? 0;
    this.filesByUri.delete(uri);
  }

  /** Returns sorted paths relative to the document directory. */
  listDocumentPaths() {
    return this.listPaths(this.documentDirectoryUri);
  }

  /** Returns sorted paths relative to the cache directory. */
  listCachePaths() {
    return this.listPaths(this.cacheDirectoryUri);
  }

  listPaths(directoryUri: string) {
    return [...this.filesByUri.keys()]
      .filter(uri => uri.startsWith(directoryUri))
      .map(uri => uri.slice(directoryUri.length))
      .sort();
  }

  moveDocumentDirectory() {
    const movedUri = this.documentDirectoryUri.replace('file:///', 'file:///moved/');
    for (const path of this.listDocumentPaths()) {
      this.renameFile(this.documentDirectoryUri + path, movedUri + path);
    }
    this.documentDirectoryUri = movedUri;
  }

  /** Copies the files and the capacity, but not the listeners. */
  createCopy() {
    const copy = new FakeStorage();
    copy.documentDirectoryUri = this.documentDirectoryUri;
    copy.filesByUri = new Map(this.filesByUri);
    copy.capacityBytes = this.capacityBytes;
    copy.usedBytes = this.usedBytes;

    return copy;
  }
}
