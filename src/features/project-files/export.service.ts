import type { AppServices } from '@/db/app-services';
import { MAX_PHOTO_SIZE_BYTES } from '@/db/schema/limits';
import type { ExportPlan } from '@/features/project-files/export-plan';
import { encodeManifest } from '@/features/project-files/manifest/manifest-codec';
import { mapManifestPhotos } from '@/features/project-files/manifest/manifest-photos';
import type { ManifestPhoto } from '@/features/project-files/manifest/manifest.schema';
import { reducePhoto } from '@/features/project-files/photo-reduction.service';
import { verifyPhoto } from '@/features/project-files/photo-verification';
import { ProjectFileError } from '@/features/project-files/project-file-error';
import {
  MANIFEST_PATH,
  PROJECT_FILE_EXTENSION
} from '@/features/project-files/project-file-format';
import { createZipWriter, type ZipWriter } from '@/features/project-files/zip/zip-writer';
import { getProjectExportUri } from '@/features/projects/project-export-uri';
import { markProjectExported } from '@/features/projects/project.repository';
import type { TaskOptions } from '@/lib/long-task';
import {
  createTemporaryUri,
  discardCacheFile,
  resolveDocumentUri
} from '@/platform/file-locations';
import { runWithFreeSpaceCheck } from '@/platform/free-space';

type ExportServices = Pick<AppServices, 'crypto' | 'files' | 'images' | 'store'>;

/** Reads and verifies a stored photo. One above `maxSizeBytes` is returned as a smaller copy. */
async function readPhotoForExport(
  services: ExportServices,
  { photo, uri }: { photo: ManifestPhoto; uri: string },
  maxSizeBytes: number
): Promise<ManifestPhoto & { content: Uint8Array<ArrayBuffer> }> {
  const content = await services.files.readBytes(uri).catch((cause: unknown) => {
    throw new ProjectFileError('photo-missing', `Cannot read ${uri}`, { cause });
  });
  await verifyPhoto(services.crypto, photo, content);
  if (content.length <= maxSizeBytes) {
    return { ...photo, content, bytes: content.length };
  }

  const copy = await reducePhoto(services, { uri, sizeBytes: content.length }, maxSizeBytes);
  const sha256 = await services.crypto.computeSha256(copy.content);
  return { ...photo, ...copy, sha256, bytes: copy.content.length };
}

async function writeEntries(
  services: ExportServices,
  zip: ZipWriter,
  { manifest, storedPathsByPhotoId, photoBudgetBytes }: ExportPlan,
  options?: TaskOptions
): Promise<void> {
  let remainingBytes = photoBudgetBytes;

  // Each photo may use an equal share of the remaining budget. The smallest come first, so what
  // they leave unused goes to the larger ones, and no photo is reduced when all of them fit.
  async function writePhoto(photo: ManifestPhoto, index: number): Promise<ManifestPhoto> {
    const shareBytes = remainingBytes / (manifest.photos.length - index);
    const uri = resolveDocumentUri(services.files, storedPathsByPhotoId[photo.id]);
    const { content, ...writtenPhoto } = await readPhotoForExport(
      services,
      { photo, uri },
      Math.min(shareBytes, MAX_PHOTO_SIZE_BYTES)
    );
    await zip.addEntry(photo.path, content);
    remainingBytes -= content.length;
    return writtenPhoto;
  }

  const photos = await mapManifestPhotos(manifest, writePhoto, options);
  // The manifest comes last because it holds the checksums of the reduced photos.
  await zip.addEntry(MANIFEST_PATH, encodeManifest({ ...manifest, photos }));
  await zip.writeDirectory();
}

/** Writes the project file to the export cache, one photo at a time, and returns its URI. */
export async function exportProject(
  services: ExportServices,
  plan: ExportPlan,
  options?: TaskOptions
): Promise<string> {
  const { files, store } = services;
  const { project } = plan.manifest;
  const temporaryUri = createTemporaryUri(services, PROJECT_FILE_EXTENSION);
  const exportUri = getProjectExportUri(services, project, PROJECT_FILE_EXTENSION);

  async function writeArchive(): Promise<void> {
    const output = await files.openWriter(temporaryUri);
    try {
      await writeEntries(services, createZipWriter(output), plan, options);
    } finally {
      await output.close();
    }
    await files.moveFile(temporaryUri, exportUri);
  }

  // The previous export would otherwise count against the free space.
  await discardCacheFile(files, exportUri);
  try {
    await runWithFreeSpaceCheck(files, writeArchive, plan.sizeBytes);
    store.runTransaction(transaction => markProjectExported(transaction, project.id));
  } catch (error) {
    await Promise.all([discardCacheFile(files, temporaryUri), discardCacheFile(files, exportUri)]);
    throw error;
  }
  return exportUri;
}
