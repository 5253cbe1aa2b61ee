import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import type {
  FileInfo,
  FileService,
  RandomAccessReader,
  SequentialWriter
} from '@/platform/services/files';

function readFileInfo(file: File): FileInfo {
  return { uri: file.uri, sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 };
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

async function openReader(uri: string): Promise<RandomAccessReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async readRange(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close()
  };
}

async function openWriter(uri: string): Promise<SequentialWriter> {
  const file = new File(uri);
  // iOS cannot open a missing file for writing.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: async bytes => handle.writeBytes(bytes),
    close: async () => handle.close()
  };
}

export const deviceFiles: FileService = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,
  openReader,
  openWriter,
  // `Paths.availableDiskSpace` counts reserved blocks on Android and omits purgeable space on iOS.
  getFreeSpaceBytes: getFreeDiskStorageAsync,

  async getFileInfo(uri) {
    const file = new File(uri);
    return file.exists ? readFileInfo(file) : null;
  },

  async listFiles(directoryUri) {
    const directory = new Directory(directoryUri);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter(entry => entry instanceof File).map(readFileInfo);
  },

  async readBytes(uri) {
    return new File(uri).bytes();
  },

  // Android's `File.write` ignores a short write on full storage; a handle reports it.
  async writeBytes(uri, bytes) {
    const writer = await openWriter(uri);
    try {
      await writer.appendBytes(bytes);
    } finally {
      await writer.close();
    }
  },

  async moveFile(sourceUri, destinationUri) {
    const source = new File(sourceUri);
    const destination = new File(destinationUri);
    // `overwrite` deletes the destination first, so a repeated move would delete the only copy.
    if (!source.exists) {
      throw new Error(`Cannot move ${sourceUri}: the file does not exist`);
    }
    createParentDirectory(destination);
    await source.move(destination, { overwrite: true });
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  }
};
