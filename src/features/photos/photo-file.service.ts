import type { AppServices } from '@/db/app-services';
import { commitWithFiles } from '@/db/file-transactions';
import { MAX_PHOTO_EDGE_PX } from '@/db/schema/limits';
import type { Photo } from '@/db/schema/project-tables';
import type { Transaction } from '@/db/transaction';
import { limitLongEdge, type Size } from '@/lib/image-size';
import { assertCompleteJpeg } from '@/lib/jpeg';
import type { RotationDegrees } from '@/lib/rotation';
import { resolveDocumentUri, storeCacheFile } from '@/platform/file-locations';
import type { CryptoService } from '@/platform/services/crypto';
import type { FileService } from '@/platform/services/files';
import type { DecodedImage } from '@/platform/services/images';

export type PhotoPaths = Pick<Photo, 'path' | 'thumbnailPath'>;
/** The columns of a photo that describe its files. */
export type PhotoFile = Omit<Photo, 'id' | 'projectId' | 'createdAt'>;

interface JpegSettings {
  maxEdgePx: number;
  quality: number;
  rotationDegrees?: RotationDegrees;
}

export const THUMBNAIL_EDGE_PX = 640;
const PHOTO_SETTINGS: JpegSettings = { maxEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.9 };
const THUMBNAIL_SETTINGS: JpegSettings = { maxEdgePx: THUMBNAIL_EDGE_PX, quality: 0.8 };

export function createPhotoPaths(crypto: CryptoService): PhotoPaths {
  const fileName = `${crypto.createUuid()}.jpg`;
  return { path: `photos/${fileName}`, thumbnailPath: `thumbnails/${fileName}` };
}

export function listPhotoPaths(paths: PhotoPaths): string[] {
  return [paths.path, paths.thumbnailPath];
}

async function writeJpeg(
  files: FileService,
  image: DecodedImage,
  path: string,
  { maxEdgePx, ...options }: JpegSettings
): Promise<Size & { content: Uint8Array<ArrayBuffer> }> {
  const size = limitLongEdge(image, maxEdgePx);
  const { uri, width, height } = await image.encodeToFile({ format: 'jpeg', size, ...options });
  await storeCacheFile(files, uri, path);

  const destinationUri = resolveDocumentUri(files, path);
  const content = await files.readBytes(destinationUri);
  assertCompleteJpeg(content, destinationUri);
  return { width, height, content };
}

/** Writes the thumbnail of `image` at `thumbnailPath` and returns its size in bytes. */
export async function writeThumbnail(
  files: FileService,
  image: DecodedImage,
  thumbnailPath: string,
  rotationDegrees?: RotationDegrees
): Promise<number> {
  const settings = { ...THUMBNAIL_SETTINGS, rotationDegrees };
  const { content } = await writeJpeg(files, image, thumbnailPath, settings);
  return content.length;
}

/**
 * Writes `image` as an upright JPEG without metadata, and its thumbnail. Every photo that is not
 * from a project file enters through here. Call it within `commitWithFiles`. Releases `image`.
 */
export async function writePhotoFiles(
  { files, crypto }: Pick<AppServices, 'files' | 'crypto'>,
  image: DecodedImage,
  { path, thumbnailPath }: PhotoPaths,
  rotationDegrees?: RotationDegrees
): Promise<PhotoFile> {
  try {
    const settings = { ...PHOTO_SETTINGS, rotationDegrees };
    const { width, height, content } = await writeJpeg(files, image, path, settings);
    const thumbnailBytes = await writeThumbnail(files, image, thumbnailPath, rotationDegrees);
    const sha256 = await crypto.computeSha256(content);
    return { path, thumbnailPath, width, height, sha256, bytes: content.length, thumbnailBytes };
  } finally {
    image.release();
  }
}

interface PhotoCommit {
  /** A local image file, which is left in place. */
  sourceUri: string;
  rotationDegrees?: RotationDegrees;
  writeRows: (transaction: Transaction, file: PhotoFile) => void;
}

/** Stores one image file as a photo and commits `writeRows`, or does neither. */
export function commitWithPhoto(
  services: AppServices,
  { sourceUri, rotationDegrees, writeRows }: PhotoCommit
): Promise<void> {
  const paths = createPhotoPaths(services.crypto);
  return commitWithFiles(services, {
    paths: listPhotoPaths(paths),
    async writeFiles() {
      const image = await services.images.decodeImage(sourceUri);
      return writePhotoFiles(services, image, paths, rotationDegrees);
    },
    writeRows
  });
}
