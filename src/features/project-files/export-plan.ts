import { sumBy } from 'es-toolkit/math';

import { MAX_PHOTO_SIZE_BYTES } from '@/db/schema/limits';
import {
  getProjectSnapshot,
  type ProjectSnapshot
} from '@/features/project-files/export.repository';
import { encodeManifest } from '@/features/project-files/manifest/manifest-codec';
import { assertWithinLimit } from '@/features/project-files/project-file-error';
import {
  MANIFEST_PATH,
  MAX_ENTRY_COUNT,
  MAX_FILE_SIZE_BYTES
} from '@/features/project-files/project-file-format';
import { calculateZipSizeBytes } from '@/features/project-files/zip/zip-writer';
import type { Database } from '@/platform/services/database';

export interface ExportPlan extends ProjectSnapshot {
  /** The size of the file; an upper bound when `reducesPhotos` is true. */
  sizeBytes: number;
  /** What the file size limit leaves for all photos together. */
  photoBudgetBytes: number;
  /** True when the stored photos exceed a limit, so that the export holds smaller copies. */
  reducesPhotos: boolean;
}

/** Reads the project and throws when it exceeds a limit that smaller photos cannot meet. */
export function createExportPlan(database: Database, projectId: string): ExportPlan {
  const snapshot = getProjectSnapshot(database, projectId);
  const { photos } = snapshot.manifest;
  // A smaller photo never has a longer manifest record.
  const manifestEntry = { path: MANIFEST_PATH, bytes: encodeManifest(snapshot.manifest).length };
  const entries = [...photos, manifestEntry];
  assertWithinLimit('too-many-entries', entries.length, MAX_ENTRY_COUNT);

  const fullSizeBytes = calculateZipSizeBytes(entries);
  const overheadBytes = fullSizeBytes - sumBy(photos, photo => photo.bytes);
  const hasOversizedPhoto = photos.some(photo => photo.bytes > MAX_PHOTO_SIZE_BYTES);
  return {
    ...snapshot,
    sizeBytes: Math.min(fullSizeBytes, MAX_FILE_SIZE_BYTES),
    photoBudgetBytes: MAX_FILE_SIZE_BYTES - overheadBytes,
    reducesPhotos: fullSizeBytes > MAX_FILE_SIZE_BYTES || hasOversizedPhoto
  };
}
