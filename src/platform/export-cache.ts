import { createSafeFileName } from '@/lib/file-name';
import { discardCacheFile } from '@/platform/file-locations';
import type { FileService } from '@/platform/services/files';

/** The recipient of a shared file may read it long after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

function getExportDirectoryUri(files: FileService): string {
  return `${files.cacheDirectoryUri}exports/`;
}

/** Returns the cache URI from which to share a file named after `title`. */
export function getExportUri(files: FileService, title: string, extension: string): string {
  return getExportDirectoryUri(files) + encodeURIComponent(createSafeFileName(title, extension));
}

export async function deleteExpiredExports({ files }: { files: FileService }): Promise<void> {
  for (const { uri, modifiedAtMs } of await files.listFiles(getExportDirectoryUri(files))) {
    if (Date.now() - modifiedAtMs > EXPORT_RETENTION_MS) {
      await discardCacheFile(files, uri);
    }
  }
}
