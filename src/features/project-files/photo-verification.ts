import { imageMeta } from 'image-meta';

import type { ManifestPhoto } from '@/features/project-files/manifest/manifest.schema';
import { ProjectFileError } from '@/features/project-files/project-file-error';
import type { Size } from '@/lib/image-size';
import { hasJpegEndMarker } from '@/lib/jpeg';
import type { CryptoService } from '@/platform/services/crypto';

const TRANSPOSING_ORIENTATIONS = [5, 6, 7, 8];

/** Returns the size after EXIF orientation, or null when `content` is not a JPEG. */
function readJpegSize(content: Uint8Array): Size | null {
  try {
    const { type, width, height, orientation = 1 } = imageMeta(content);
    if (type !== 'jpg') {
      return null;
    }
    const isTransposed = TRANSPOSING_ORIENTATIONS.includes(orientation);
    return isTransposed ? { width: height, height: width } : { width, height };
  } catch {
    return null;
  }
}

/** Throws unless `content` has the checksum of `photo` and is a whole JPEG of its dimensions. */
export async function verifyPhoto(
  crypto: CryptoService,
  { path, sha256, width, height }: ManifestPhoto,
  content: Uint8Array<ArrayBuffer>
): Promise<void> {
  const actualSha256 = await crypto.computeSha256(content);
  if (actualSha256 !== sha256) {
    throw new ProjectFileError(
      'photo-checksum',
      `SHA-256 mismatch for ${path}: expected ${sha256}, received ${actualSha256}`
    );
  }
  const size = readJpegSize(content);
  if (size?.width !== width || size.height !== height || !hasJpegEndMarker(content)) {
    throw new ProjectFileError('photo-invalid', `${path} is not a whole ${width}×${height} JPEG`);
  }
}
