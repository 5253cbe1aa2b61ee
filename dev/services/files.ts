import type {
  FileInfo,
  FileService,
  RandomAccessReader,
  SequentialWriter
} from '@/platform/services/files';

import { allocateSpace, getFreeSpaceBytes, releaseSpace } from './free-space';
import {
  getDirectoryHandle,
  getFile,
  getFileHandle,
  getFileName,
  STORAGE_ROOT_URI
} from './origin-storage';

declare global {
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

export const CACHE_DIRECTORY_URI = `${STORAGE_ROOT_URI}cache/`;

function ignoreNotFoundError(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

async function openWritableStream(uri: string): Promise<FileSystemWritableFileStream> {
  return (await getFileHandle(uri, { create: true })).createWritable();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  allocateSpace(blob.size);
  const stream = await openWritableStream(uri);
  await stream.write(blob);
  await stream.close();
}

async function getFileInfo(uri: string): Promise<FileInfo | null> {
  const file = await getFile(uri).catch(ignoreNotFoundError);
  return file && { uri, sizeBytes: file.size, modifiedAtMs: file.lastModified };
}

async function listFiles(directoryUri: string): Promise<FileInfo[]> {
  const directory = await getDirectoryHandle(directoryUri).catch(ignoreNotFoundError);
  const entries = directory ? await Array.fromAsync(directory.values()) : [];
  const fileInfos = await Promise.all(
    entries
      .filter(entry => entry.kind === 'file')
      .map(entry => getFileInfo(directoryUri + encodeURIComponent(entry.name)))
  );
  return fileInfos.filter(fileInfo => fileInfo !== null);
}

async function readBlob(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function openReader(uri: string): Promise<RandomAccessReader> {
  const file = await getFile(uri);
  return {
    sizeBytes: file.size,
    readRange: (offset, length) => readBlob(file.slice(offset, offset + length)),
    close: () => Promise.resolve()
  };
}

async function openWriter(uri: string): Promise<SequentialWriter> {
  const stream = await openWritableStream(uri);
  return {
    async appendBytes(bytes) {
      allocateSpace(bytes.length);
      await stream.write(bytes.slice());
    },
    close: () => stream.close()
  };
}

async function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  const fileHandle = await getFileHandle(sourceUri);
  const directory = await getDirectoryHandle(destinationUri, { create: true });
  await fileHandle.move(directory, getFileName(destinationUri));
}

async function deleteExistingFile(uri: string): Promise<void> {
  const { size } = await getFile(uri);
  await (await getDirectoryHandle(uri)).removeEntry(getFileName(uri));
  releaseSpace(size);
}

export const files: FileService = {
  documentDirectoryUri: `${STORAGE_ROOT_URI}documents/`,
  cacheDirectoryUri: CACHE_DIRECTORY_URI,
  getFileInfo,
  listFiles,
  readBytes: uri => getFile(uri).then(readBlob),
  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
  openReader,
  openWriter,
  moveFile,
  async deleteFile(uri) {
    await deleteExistingFile(uri).catch(ignoreNotFoundError);
  },
  getFreeSpaceBytes: () => Promise.resolve(getFreeSpaceBytes())
};
