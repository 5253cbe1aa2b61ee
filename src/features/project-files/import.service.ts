import { sumBy } from 'es-toolkit/math';

import type { AppServices } from '@/db/app-services';
import { commitWithFiles } from '@/db/file-transactions';
import { restoreGuideRun } from '@/features/guide/guide-run.repository';
import {
  createPhotoPaths,
  listPhotoPaths,
  writeThumbnail,
  type PhotoPaths
} from '@/features/photos/photo-file.service';
import { readArchive } from '@/features/project-files/archive-reader';
import type { ValidatedImport } from '@/features/project-files/import-validation.service';
import {
  insertImportedProject,
  type ImportedPhoto
} from '@/features/project-files/import.repository';
import { replaceManifestIds } from '@/features/project-files/manifest/manifest-ids';
import { mapManifestPhotos } from '@/features/project-files/manifest/manifest-photos';
import { ProjectFileError } from '@/features/project-files/project-file-error';
import type { TaskOptions } from '@/lib/long-task';
import { resolveDocumentUri } from '@/platform/file-locations';

type ImportServices = Pick<AppServices, 'crypto' | 'files' | 'images' | 'store'>;

/** Stores `content` unchanged, adds its thumbnail and returns the thumbnail's size in bytes. */
async function storePhoto(
  { files, images }: ImportServices,
  content: Uint8Array,
  { path, thumbnailPath }: PhotoPaths
): Promise<number> {
  const uri = resolveDocumentUri(files, path);
  await files.writeBytes(uri, content);
  const image = await images.decodeImage(uri).catch((cause: unknown) => {
    throw new ProjectFileError('photo-invalid', `Cannot decode ${path}`, { cause });
  });
  try {
    return await writeThumbnail(files, image, thumbnailPath);
  } finally {
    image.release();
  }
}

/** Decoding is the only check that validation omits; any other can fail only on a changed file. */
function throwImportError(error: unknown): never {
  if (error instanceof ProjectFileError && error.code !== 'photo-invalid') {
    throw new ProjectFileError('file-changed', 'The archive changed after validation', {
      cause: error
    });
  }
  throw error;
}

/** Adds the whole project under new ids, or nothing. Returns the id of the new project. */
export async function importProject(
  services: ImportServices,
  validatedImport: ValidatedImport,
  { keepsProgress, ...options }: TaskOptions & { keepsProgress: boolean }
): Promise<string> {
  const { crypto } = services;
  const manifest = replaceManifestIds(validatedImport.manifest, () => crypto.createUuid());
  const projectId = manifest.project.id;
  const photoPaths = manifest.photos.map(() => createPhotoPaths(crypto));

  function extractPhotos(): Promise<ImportedPhoto[]> {
    const source = { uri: validatedImport.archiveUri, signal: options.signal };
    return readArchive(services, source, archive =>
      mapManifestPhotos(
        manifest,
        async (photo, index) => {
          const paths = photoPaths[index];
          const thumbnailBytes = await storePhoto(services, await archive.readPhoto(photo), paths);
          return { ...photo, ...paths, thumbnailBytes };
        },
        options
      )
    );
  }

  await commitWithFiles(services, {
    paths: photoPaths.flatMap(listPhotoPaths),
    requiredBytes: sumBy(manifest.photos, photo => photo.bytes),
    writeFiles: () => extractPhotos().catch(throwImportError),
    writeRows(transaction, importedPhotos) {
      insertImportedProject(transaction, manifest, importedPhotos);
      if (keepsProgress && manifest.guideRun) {
        const guideRun = { ...manifest.guideRun, id: crypto.createUuid(), projectId };
        restoreGuideRun(transaction, guideRun);
      }
    }
  });
  return projectId;
}
