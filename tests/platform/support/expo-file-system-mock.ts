// An in-memory expo-file-system with the failure modes of its Kotlin and Swift modules.
import { Platform } from 'react-native';

const { join, basename, dirname, extname } = jest.requireActual('expo-file-system').Paths;

export const MODIFIED_AT_MS = 1_800_000_000_000;

export const disk = {
  files: new Map<string, number[]>(),
  directories: new Set<string>(),
  /** Provider files whose descriptor reports length 0. */
  pipeUris: new Set<string>(),
  /** A write is truncated at this size. */
  maxFileBytes: Infinity,
  openHandleCount: 0
};

export function resetDisk() {
  disk.files.clear();
  disk.directories = new Set([Paths.document.uri, Paths.cache.uri]);
  disk.pipeUris.clear();
  disk.maxFileBytes = Infinity;
  disk.openHandleCount = 0;
}

export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

function readFile(uri: string) {
  const bytes = disk.files.get(uri);
  if (!bytes) {
    throw new Error(`${uri} does not exist`);
  }
  return bytes;
}

function writeFile(uri: string, bytes: number[]) {
  disk.files.set(uri, bytes.slice(0, disk.maxFileBytes));
  if (bytes.length > disk.maxFileBytes) {
    throw new Error('No space left on device');
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  uri: string;

  constructor(...segments: (string | Directory)[]) {
    this.uri = join(...segments).replace(/\/?$/, '/');
  }

  get exists() {
    return disk.directories.has(this.uri);
  }

  create({ idempotent = false }) {
    if (this.exists && !idempotent) {
      throw new Error(`${this.uri} already exists`);
    }
    disk.directories.add(this.uri);
  }

  list() {
    const isChild = (uri: string) => `${dirname(uri)}/` === this.uri;
    return [
      ...[...disk.directories].filter(isChild).map(uri => new Directory(uri)),
      ...[...disk.files.keys()].filter(isChild).map(uri => new File(uri))
    ];
  }
}

export class File {
  uri: string;
  lastModified = MODIFIED_AT_MS;

  constructor(...segments: (string | Directory)[]) {
    this.uri = join(...segments);
  }

  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? null;
  }
  get name() {
    return basename(this.uri);
  }
  get extension() {
    return extname(this.uri);
  }
  get parentDirectory() {
    return new Directory(dirname(this.uri));
  }

  create({ intermediates = false, overwrite = false }) {
    if (intermediates) {
      disk.directories.add(this.parentDirectory.uri);
    }
    this.prepareAsDestination(overwrite);
    writeFile(this.uri, []);
  }

  async bytes() {
    return Uint8Array.from(readFile(this.uri));
  }

  open(mode: string) {
    if (Platform.OS === 'android' && mode !== FileMode.ReadOnly && !this.exists) {
      this.create({});
    }
    readFile(this.uri);
    disk.openHandleCount += 1;
    const handle = {
      offset: 0,
      readBytes: (length: number) =>
        Uint8Array.from(readFile(this.uri).slice(handle.offset, (handle.offset += length))),
      writeBytes: (bytes: Uint8Array) => writeFile(this.uri, [...readFile(this.uri), ...bytes]),
      close: () => void (disk.openHandleCount -= 1)
    };
    return handle;
  }

  delete() {
    readFile(this.uri);
    disk.files.delete(this.uri);
  }

  async copy(destination: File | Directory, { overwrite = false } = {}) {
    const target = destination instanceof File ? destination : new File(destination, this.name);
    target.prepareAsDestination(overwrite);
    writeFile(target.uri, disk.pipeUris.has(this.uri) ? [] : readFile(this.uri));
  }

  async move(destination: File, { overwrite = false } = {}) {
    destination.prepareAsDestination(overwrite);
    this.changeUri(destination.uri);
  }

  rename(name: string) {
    this.changeUri(join(this.parentDirectory, name));
  }

  private changeUri(uri: string) {
    disk.files.set(uri, readFile(this.uri));
    disk.files.delete(this.uri);
    this.uri = uri;
  }

  /** Both platforms delete the destination before they read the source. */
  private prepareAsDestination(overwrite: boolean) {
    if (!this.parentDirectory.exists) {
      throw createCodedError('ERR_DESTINATION_DOES_NOT_EXIST');
    }
    if (this.exists && !overwrite) {
      throw createCodedError('ERR_DESTINATION_ALREADY_EXISTS');
    }
    disk.files.delete(this.uri);
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  document: new Directory('file:///app/documents'),
  cache: new Directory('file:///app/cache')
};

/** From expo-file-system/legacy, which reads a provider's stream to its end. */
export async function copyAsync({ from, to }: { from: string; to: string }) {
  writeFile(to, readFile(from));
}

/** From expo-file-system/legacy. */
export async function getInfoAsync(uri) {
  const bytes = disk.files.get(uri);
  return bytes ? { exists: true, size: bytes.length } : { exists: false };
}
