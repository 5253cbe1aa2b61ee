import { imageSize } from 'image-size';

import type { ManifestPhoto } from '@/features/project-files/manifest/manifest.schema';
import { ProjectFileError } from '@/features/project-files/project-file-error';
import type { Size } from '@/lib/image-size';
import { hasJpegEndMarker } from '@/lib/jpeg';
import type { CryptoService } from '@/platform/services/crypto';

const TRANSPOSING_ORIENTATIONS = [5, 6, 7, 8];
const START_MARKER_LENGTH = 2;
const EMPTY_COMMENT_SEGMENT = [0xff, 0xfe, 0x00, 0x02];

/** image-size 2.1 never reads the first segment as the frame header, although it can be. */
function insertLeadingComment(content: Uint8Array): Uint8Array {
  const result = new Uint8Array(content.length + EMPTY_COMMENT_SEGMENT.length);
  result.set(content, EMPTY_COMMENT_SEGMENT.length);
  result.set([...content.subarray(0, START_MARKER_LENGTH), ...EMPTY_COMMENT_SEGMENT]);
  return result;
}

/** Returns the size after EXIF orientation, or null when `content` is not a JPEG. */
function readJpegSize(content: Uint8Array): Size | null {
  try {
    const { type, width, height, orientation = 1 } = imageSize(insertLeadingComment(content));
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
