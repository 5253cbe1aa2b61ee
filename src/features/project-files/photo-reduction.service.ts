import type { AppServices } from '@/db/app-services';
import { hasJpegEndMarker } from '@/features/project-files/photo-verification';
import { limitLongEdge, type Size } from '@/lib/image-size';
import { discardCacheFile } from '@/platform/file-locations';
import type { FileService } from '@/platform/services/files';
import type { DecodedImage } from '@/platform/services/images';

const JPEG_QUALITY = 0.85;
/** Aims below the limit, so that the first attempt usually fits. */
const SCALE_MARGIN = 0.95;

interface ReducedPhoto extends Size {
  content: Uint8Array<ArrayBuffer>;
}

async function encodeJpeg(
  files: FileService,
  image: DecodedImage,
  size: Size
): Promise<ReducedPhoto> {
  const { uri, width, height } = await image.encodeToFile({
    format: 'jpeg',
    quality: JPEG_QUALITY,
    size
  });
  try {
    const content = await files.readBytes(uri);
    if (!hasJpegEndMarker(content)) {
      throw new Error(`${uri} has no JPEG end marker after ${content.length} bytes`);
    }
    return { width, height, content };
  } finally {
    await discardCacheFile(files, uri);
  }
}

/** Returns a copy of the photo at `uri`, scaled down from `sizeBytes` to at most `maxSizeBytes`. */
export async function reducePhoto(
  { files, images }: Pick<AppServices, 'files' | 'images'>,
  { uri, sizeBytes }: { uri: string; sizeBytes: number },
  maxSizeBytes: number
): Promise<ReducedPhoto> {
  // The size of a JPEG is roughly proportional to its pixel count.
  const estimateEdgePx = ({ width, height }: Size, currentSizeBytes: number): number =>
    Math.floor(Math.max(width, height) * Math.sqrt(maxSizeBytes / currentSizeBytes) * SCALE_MARGIN);

  const image = await images.decodeImage(uri);
  try {
    let edgePx = estimateEdgePx(image, sizeBytes);
    while (edgePx >= 1) {
      const photo = await encodeJpeg(files, image, limitLongEdge(image, edgePx));
      if (photo.content.length <= maxSizeBytes) {
        return photo;
      }
      edgePx = estimateEdgePx(photo, photo.content.length);
    }
    throw new Error(`${uri} does not fit in ${maxSizeBytes} bytes at any scale`);
  } finally {
    image.release();
  }
}
