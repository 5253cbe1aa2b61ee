import type { FileService } from '@/platform/services/files';

import type { FakeStorage, StoredFile } from './fake-storage';

function readFileRange(file: StoredFile, offset: number, length: number) {
  if (offset < 0 || length < 0) {
    throw new RangeError(`Invalid range: offset ${offset}, length ${length}`);
  }
  const range = new Uint8Array(Math.max(0, Math.min(length, file.sizeBytes - offset)));
  range.set(file.bytes.subarray(offset, offset + length));

  return range;
}

export function createFakeFiles(storage: FakeStorage) {
  function beginCall(operation: string, uri: string) {
    storage.reportFileCall(operation, uri);
    const directoryUris = [storage.documentDirectoryUri, storage.cacheDirectoryUri];
    if (!directoryUris.some(directoryUri => uri.startsWith(directoryUri))) {
      throw new Error(`${operation}: ${uri} is outside the document and cache directories`);
    }
  }

  function describeFile(uri: string) {
    const { sizeBytes, modifiedAtMs } = storage.getFile(uri);

    return { uri, sizeBytes, modifiedAtMs };
  }

  const files: FileService & { openHandleCount: number } = {
    documentDirectoryUri: storage.documentDirectoryUri,
    cacheDirectoryUri: storage.cacheDirectoryUri,
    openHandleCount: 0,

    async getFileInfo(uri) {
      beginCall('getFileInfo', uri);

      return storage.filesByUri.has(uri) ? describeFile(uri) : null;
    },

    async listFiles(directoryUri) {
      const prefix = directoryUri.replace(/\/?$/, '/');
      beginCall('listFiles', prefix);

      return storage
        .listPaths(prefix)
        .filter(path => !path.includes('/'))
        .map(name => describeFile(prefix + name));
    },

    async readBytes(uri) {
      beginCall('readBytes', uri);

      return readFileRange(storage.getFile(uri), 0, Infinity);
    },

    async writeBytes(uri, bytes) {
      beginCall('writeBytes', uri);
      storage.writeFile(uri, bytes);
    },

    async openReader(uri) {
      beginCall('openReader', uri);
      const file = storage.getFile(uri);
      files.openHandleCount += 1;

      return {
        sizeBytes: file.sizeBytes,
        async readRange(offset, length) {
          beginCall('readRange', uri);

          return readFileRange(file, offset, length);
        },
        close: closeHandle
      };
    },

    async openWriter(uri) {
      beginCall('openWriter', uri);
      storage.writeFile(uri, new Uint8Array());
      files.openHandleCount += 1;

      return {
        async appendBytes(bytes) {
          beginCall('appendBytes', uri);
          storage.writeFile(uri, Buffer.concat([storage.getFile(uri).bytes, bytes]));
        },
        close: closeHandle
      };
    },

    async moveFile(sourceUri, destinationUri) {
      beginCall('moveFile', destinationUri);
      storage.renameFile(sourceUri, destinationUri);
    },

    async deleteFile(uri) {
      beginCall('deleteFile', uri);
      storage.removeFile(uri);
    },

    async getFreeSpaceBytes() {
      beginCall('getFreeSpaceBytes', storage.documentDirectoryUri);

      return storage.freeBytes;
    }
  };

  async function closeHandle() {
    files.openHandleCount -= 1;
  }

  return files;
}
