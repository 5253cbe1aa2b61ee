import { buf as computeCrc32 } from 'crc-32';

import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_SIZE_BYTES } from '@/db/schema/limits';
import { indexArchiveEntries, type ArchiveEntries } from '@/features/project-files/archive-entries';
import { decodeManifest } from '@/features/project-files/manifest/manifest-codec';
import { runPhotoTask } from '@/features/project-files/manifest/manifest-photos';
import type { Manifest, ManifestPhoto } from '@/features/project-files/manifest/manifest.schema';
import { verifyPhoto } from '@/features/project-files/photo-verification';
import { assertWithinLimit, ProjectFileError } from '@/features/project-files/project-file-error';
import {
  MAX_FILE_SIZE_BYTES,
  MAX_MANIFEST_SIZE_BYTES
} from '@/features/project-files/project-file-format';
import { readZipDirectory, type ZipEntry } from '@/features/project-files/zip/zip-directory';
import { readZipEntry } from '@/features/project-files/zip/zip-entry-reader';
import type { PlatformServices } from '@/platform/platform-services';
import type { RandomAccessReader } from '@/platform/services/files';

export interface ArchiveReader {
  sizeBytes: number;
  /** Also checks that every listed photo is present and within the limits. */
  readManifest(): Promise<Manifest>;
  /** Resolves only with content that passes `verifyPhoto`. */
  readPhoto(photo: ManifestPhoto): Promise<Uint8Array<ArrayBuffer>>;
}

function getPhotoEntry(entries: ArchiveEntries, photo: ManifestPhoto): ZipEntry {
  const entry = entries.findEntry(photo.path);
  if (entry === undefined) {
    throw new ProjectFileError('photo-missing', `No entry has the path ${photo.path}`);
  }
  assertWithinLimit(
    'photo-too-large',
    Math.max(photo.bytes, entry.sizeBytes),
    MAX_PHOTO_SIZE_BYTES
  );
  assertWithinLimit('photo-too-large', Math.max(photo.width, photo.height), MAX_PHOTO_EDGE_PX);
  return entry;
}

async function readManifest(
  reader: RandomAccessReader,
  entries: ArchiveEntries,
  signal?: AbortSignal
): Promise<Manifest> {
  const { manifestEntry } = entries;
  assertWithinLimit('manifest-too-large', manifestEntry.sizeBytes, MAX_MANIFEST_SIZE_BYTES);
  const content = await readZipEntry(reader, manifestEntry, signal);
  const crc32 = computeCrc32(content);
  if (crc32 !== manifestEntry.crc32) {
    throw new ProjectFileError(
      'manifest-checksum',
      `CRC-32 mismatch for the manifest: expected ${manifestEntry.crc32}, received ${crc32}`
    );
  }

  const manifest = decodeManifest(content);
  for (const photo of manifest.photos) {
    await runPhotoTask(manifest, photo, () => getPhotoEntry(entries, photo));
  }
  return manifest;
}

/** Opens the project file at `uri`, validates its directory and keeps it open during `task`. */
export async function readArchive<TResult>(
  { files, crypto }: Pick<PlatformServices, 'files' | 'crypto'>,
  { uri, signal }: { uri: string; signal?: AbortSignal },
  task: (archive: ArchiveReader) => Promise<TResult>
): Promise<TResult> {
  const reader = await files.openReader(uri).catch((cause: unknown) => {
    throw new ProjectFileError('unreadable-file', `Cannot open ${uri}`, { cause });
  });
  try {
    assertWithinLimit('file-too-large', reader.sizeBytes, MAX_FILE_SIZE_BYTES);
    const entries = indexArchiveEntries(await readZipDirectory(reader));
    return await task({
      sizeBytes: reader.sizeBytes,
      readManifest: () => readManifest(reader, entries, signal),
      async readPhoto(photo) {
        const content = await readZipEntry(reader, getPhotoEntry(entries, photo), signal);
        await verifyPhoto(crypto, photo, content);
        if (content.length !== photo.bytes) {
          throw new ProjectFileError(
            'photo-invalid',
            `Size mismatch for ${photo.path}: expected ${photo.bytes}, received ${content.length}`
          );
        }
        return content;
      }
    });
  } finally {
    await reader.close();
  }
}
