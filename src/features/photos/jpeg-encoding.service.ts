import { limitLongEdge, type Size } from '@/lib/image-size';
import { assertCompleteJpeg } from '@/lib/jpeg';
import { discardCacheFile } from '@/platform/file-locations';
import type { FileService } from '@/platform/services/files';
import type { DecodedImage } from '@/platform/services/images';

export interface EncodedJpeg extends Size {
  content: Uint8Array<ArrayBuffer>;
}

/** Returns a JPEG copy of `image` in memory and leaves no file. */
export async function encodeJpeg(
  files: FileService,
  image: DecodedImage,
  { maxEdgePx, quality }: { maxEdgePx: number; quality: number }
): Promise<EncodedJpeg> {
  const size = limitLongEdge(image, maxEdgePx);
  const { uri, width, height } = await image.encodeToFile({ format: 'jpeg', quality, size });
  const content = await files.readBytes(uri).finally(() => discardCacheFile(files, uri));
  assertCompleteJpeg(content, uri);
  return { width, height, content };
}
