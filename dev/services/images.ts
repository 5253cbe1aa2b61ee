import { isQuarterTurn } from '@/lib/rotation';
import type {
  DecodedImage,
  EncodedImage,
  ImageEncodingOptions,
  ImageService
} from '@/platform/services/images';

import { createCanvasContext, encodeCanvas } from '../canvas';
import { CACHE_DIRECTORY_URI, writeBlob } from './files';
import { getFile } from './origin-storage';

async function encodeBitmap(
  bitmap: ImageBitmap,
  { format, quality, size = bitmap, rotationDegrees = 0 }: ImageEncodingOptions
): Promise<EncodedImage> {
  const [width, height] = isQuarterTurn(rotationDegrees)
    ? [size.height, size.width]
    : [size.width, size.height];

  const context = createCanvasContext({ width, height });
  context.imageSmoothingQuality = 'medium';
  context.translate(width / 2, height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -size.width / 2, -size.height / 2, size.width, size.height);

  const uri = `${CACHE_DIRECTORY_URI}ImageManipulator/${crypto.randomUUID()}.${format}`;
  await writeBlob(uri, await encodeCanvas(context.canvas, `image/${format}`, quality));
  return { uri, width, height };
}

export function createDecodedImage(bitmap: ImageBitmap): DecodedImage {
  return {
    width: bitmap.width,
    height: bitmap.height,
    encodeToFile: options => encodeBitmap(bitmap, options),
    release: () => bitmap.close()
  };
}

export const images: ImageService = {
  decodeImage: async uri => createDecodedImage(await createImageBitmap(await getFile(uri)))
};
