import type { AppServices } from '@/db/app-services';
import { PhotoChangedError } from '@/features/photos/photo-changed-error';
import { createStateFromPhoto } from '@/features/states/state-photo.service';
import { mapSequentially, type TaskOptions } from '@/lib/long-task';
import { StorageFullError } from '@/lib/storage-full-error';
import { createTemporaryUri, discardCacheFile } from '@/platform/file-locations';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { ExternalFile } from '@/platform/services/file-exchange';

/**
 * Passes a local copy of `file` to `savePhoto`. Resolves with false when the file is not a readable
 * image; rejects only with `StorageFullError` or `PhotoChangedError`.
 */
export async function importPhotoFile(
  services: AppServices,
  file: ExternalFile,
  savePhoto: (sourceUri: string) => Promise<unknown>
): Promise<boolean> {
  const { files, filePicker } = services;
  const sourceUri = createTemporaryUri(services, 'jpg');
  try {
    const transferFile = (): Promise<void> => filePicker.transferFile(file, sourceUri);
    await runWithFreeSpaceCheck(files, transferFile, file.sizeBytes ?? 0);
    await savePhoto(sourceUri);
    return true;
  } catch (error) {
    if (error instanceof StorageFullError || error instanceof PhotoChangedError) {
      throw error;
    }
    return false;
  } finally {
    await discardCacheFile(files, sourceUri);
  }
}

interface PhotoImportOptions extends TaskOptions {
  onFileSettled: (file: ExternalFile, isAdded: boolean) => void;
}

/** Appends one state per image, in natural file-name order. Each state is committed by itself. */
export async function appendStatesFromFiles(
  services: AppServices,
  projectId: string,
  pickedFiles: ExternalFile[],
  { onFileSettled, ...taskOptions }: PhotoImportOptions
): Promise<void> {
  const collator = new Intl.Collator(undefined, { numeric: true });
  const sortedFiles = [...pickedFiles].sort((first, second) =>
    collator.compare(removeExtension(first.name), removeExtension(second.name))
  );

  async function appendState(file: ExternalFile): Promise<void> {
    const isAdded = await importPhotoFile(services, file, sourceUri =>
      createStateFromPhoto(services, { projectId, sourceUri })
    );
    onFileSettled(file, isAdded);
  }

  try {
    await mapSequentially(sortedFiles, appendState, taskOptions);
  } finally {
    await Promise.allSettled(pickedFiles.map(file => services.filePicker.releaseFile(file)));
  }
}

// Without its extension, "photo.jpg" sorts before "photo (2).jpg".
function removeExtension(fileName: string): string {
  return fileName.replace(/\.[^.]+$/, '');
}
