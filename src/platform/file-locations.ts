import type { PlatformServices } from '@/platform/platform-services';
import type { FileService } from '@/platform/services/files';

/** Returns the URI of a stored `path`, which is relative to the document directory. */
export function resolveDocumentUri(files: FileService, path: string): string {
  return files.documentDirectoryUri + path;
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Never rejects: the system reclaims a cache file that cannot be deleted now. */
export async function discardCacheFile(files: FileService, uri: string): Promise<void> {
  await Promise.allSettled([files.deleteFile(uri)]);
}

/** Moves the cache file at `uri` to the stored `path`, or discards it after a failure. */
export async function storeCacheFile(files: FileService, uri: string, path: string): Promise<void> {
  try {
    await files.moveFile(uri, resolveDocumentUri(files, path));
  } catch (error) {
    await discardCacheFile(files, uri);
    throw error;
  }
}

function getTemporaryDirectoryUri(files: FileService): string {
  return `${files.cacheDirectoryUri}temporary/`;
}

/** The name starts with the current time, because a moved file keeps its modification time. */
export function createTemporaryUri(
  { files, crypto }: Pick<PlatformServices, 'files' | 'crypto'>,
  extension: string
): string {
  return `${getTemporaryDirectoryUri(files)}${Date.now()}-${crypto.createUuid()}.${extension}`;
}

export async function deleteTemporaryFiles(
  files: FileService,
  createdBeforeMs: number
): Promise<void> {
  for (const { uri } of await files.listFiles(getTemporaryDirectoryUri(files))) {
    const createdAtMs = Number.parseInt(getFileName(uri), 10);
    if (createdAtMs < createdBeforeMs) {
      await discardCacheFile(files, uri);
    }
  }
}
