import { discardCacheFile } from '@/platform/file-locations';
import type { FileService } from '@/platform/services/files';

/** The recipient of a shared file may read it long after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

function getExportDirectoryUri(files: FileService): string {
  return `${files.cacheDirectoryUri}exports/`;
}

/** Returns the cache URI from which to share the file `fileName`. */
export function getExportUri(files: FileService, fileName: string): string {
  return getExportDirectoryUri(files) + encodeURIComponent(fileName);
}

export async function deleteExpiredExports({ files }: { files: FileService }): Promise<void> {
  for (const { uri, modifiedAtMs } of await files.listFiles(getExportDirectoryUri(files))) {
    if (Date.now() - modifiedAtMs > EXPORT_RETENTION_MS) {
      await discardCacheFile(files, uri);
    }
  }
}
