import type { AppServices } from '@/db/app-services';
import { encodeJpeg, type EncodedJpeg } from '@/features/photos/jpeg-encoding.service';
import type { Size } from '@/lib/image-size';

const JPEG_QUALITY = 0.85;
/** Aims below the limit, so that the first attempt usually fits. */
const SCALE_MARGIN = 0.95;

/** Returns a copy of the photo at `uri`, scaled down from `sizeBytes` to at most `maxSizeBytes`. */
export async function reducePhoto(
  { files, images }: Pick<AppServices, 'files' | 'images'>,
  { uri, sizeBytes }: { uri: string; sizeBytes: number },
  maxSizeBytes: number
): Promise<EncodedJpeg> {
  // The size of a JPEG is roughly proportional to its pixel count.
  const estimateEdgePx = ({ width, height }: Size, currentSizeBytes: number): number =>
    Math.floor(Math.max(width, height) * Math.sqrt(maxSizeBytes / currentSizeBytes) * SCALE_MARGIN);

  const image = await images.decodeImage(uri);
  try {
    let edgePx = estimateEdgePx(image, sizeBytes);
    while (edgePx >= 1) {
      const photo = await encodeJpeg(files, image, { maxEdgePx: edgePx, quality: JPEG_QUALITY });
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
