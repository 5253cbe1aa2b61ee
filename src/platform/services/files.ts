export interface FileInfo {
  uri: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface RandomAccessReader {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes when the range passes the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
}

export interface SequentialWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Operations that create a file also create its directory and replace an existing file. A failed
 * write may leave a partial file, and full storage has no error code.
 */
export interface FileService {
  /** Ends with a slash. Changes between launches on iOS, so store paths relative to it. */
  readonly documentDirectoryUri: string;
  /** Ends with a slash. The system may empty it while the app is not running. */
  readonly cacheDirectoryUri: string;
  /** Resolves with null when no file exists at `uri`. */
  getFileInfo(uri: string): Promise<FileInfo | null>;
  /** Lists the files directly inside `directoryUri`; empty when the directory does not exist. */
  listFiles(directoryUri: string): Promise<FileInfo[]>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Accepts files in the document or cache directory only. */
  openReader(uri: string): Promise<RandomAccessReader>;
  openWriter(uri: string): Promise<SequentialWriter>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Resolves when no file exists at `uri`. */
  deleteFile(uri: string): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
}
