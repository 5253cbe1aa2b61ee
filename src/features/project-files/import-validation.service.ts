import type { AppServices } from '@/db/app-services';
import { readArchive } from '@/features/project-files/archive-reader';
import { mapManifestPhotos } from '@/features/project-files/manifest/manifest-photos';
import type { Manifest, ManifestPhoto } from '@/features/project-files/manifest/manifest.schema';
import { assertWithinLimit, ProjectFileError } from '@/features/project-files/project-file-error';
import {
  MAX_FILE_SIZE_BYTES,
  PROJECT_FILE_EXTENSION
} from '@/features/project-files/project-file-format';
import { throwIfAborted, type TaskOptions } from '@/lib/long-task';
import { createTemporaryUri, discardCacheFile } from '@/platform/file-locations';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { ExternalFile } from '@/platform/services/file-exchange';
import type { FileService } from '@/platform/services/files';

type ValidationServices = Pick<AppServices, 'crypto' | 'filePicker' | 'files'>;

interface ImportCacheFiles {
  /** A private copy, which no other app can change. */
  archiveUri: string;
  /** No file exists here when the project has no photos. */
  coverUri: string;
}

export interface ValidatedImport extends ImportCacheFiles {
  manifest: Manifest;
  sizeBytes: number;
}

function findManifestCover({ project, states, photos }: Manifest): ManifestPhoto | undefined {
  const defaultPosition = project.direction === 'teardown' ? 0 : states.length - 1;
  const defaultState = states.find(state => state.position === defaultPosition);
  const coverPhotoId = project.coverPhotoId ?? defaultState?.primaryPhotoId;
  return photos.find(photo => photo.id === coverPhotoId);
}

export async function discardImportFiles(
  files: FileService,
  { archiveUri, coverUri }: ImportCacheFiles
): Promise<void> {
  await Promise.all([discardCacheFile(files, archiveUri), discardCacheFile(files, coverUri)]);
}

function validateArchive(
  services: ValidationServices,
  { archiveUri, coverUri }: ImportCacheFiles,
  options: TaskOptions
): Promise<ValidatedImport> {
  return readArchive(services, { uri: archiveUri, signal: options.signal }, async archive => {
    const manifest = await archive.readManifest();
    await mapManifestPhotos(
      manifest,
      async photo => {
        // Returning the content would keep every photo in memory.
        await archive.readPhoto(photo);
      },
      options
    );
    const coverPhoto = findManifestCover(manifest);
    if (coverPhoto) {
      await services.files.writeBytes(coverUri, await archive.readPhoto(coverPhoto));
    }
    return { archiveUri, coverUri, manifest, sizeBytes: archive.sizeBytes };
  });
}

/**
 * Copies `file` to the cache and runs every check on the copy. It writes nothing outside the
 * cache. The caller passes the result to `discardImportFiles` when it is no longer needed.
 */
export async function validateProjectFile(
  services: ValidationServices,
  file: ExternalFile,
  options: TaskOptions = {}
): Promise<ValidatedImport> {
  const { files, filePicker } = services;
  const reportedSizeBytes = file.sizeBytes ?? 0;
  const cacheFiles = {
    archiveUri: createTemporaryUri(services, PROJECT_FILE_EXTENSION),
    coverUri: createTemporaryUri(services, 'jpg')
  };

  function copyToCache(): Promise<void> {
    return filePicker.transferFile(file, cacheFiles.archiveUri).catch((cause: unknown) => {
      throw new ProjectFileError('unreadable-file', `Cannot copy ${file.uri}`, { cause });
    });
  }

  try {
    assertWithinLimit('file-too-large', reportedSizeBytes, MAX_FILE_SIZE_BYTES);
    const validatedImport = await runWithFreeSpaceCheck(
      files,
      () => copyToCache().then(() => validateArchive(services, cacheFiles, options)),
      reportedSizeBytes
    );
    throwIfAborted(options.signal);
    return validatedImport;
  } catch (error) {
    await Promise.allSettled([filePicker.releaseFile(file), discardImportFiles(files, cacheFiles)]);
    throw error;
  }
}
