import type { Image } from 'canvaskit-wasm';
import { randomUUID } from 'node:crypto';

import { isQuarterTurn } from '@/lib/rotation';
import type { DecodedImage, ImageEncodingOptions } from '@/platform/services/images';
import {
  canvasKit,
  decodeImageBytes,
  drawImage,
  encodeAndDeleteImage
} from '@tests/support/canvas-kit';

import type { FakeStorage } from './fake-storage';

function transformImage(image: Image, { size, rotationDegrees = 0 }: ImageEncodingOptions) {
  const { width, height } = size ?? { width: image.width(), height: image.height() };
  const outputSize = isQuarterTurn(rotationDegrees)
    ? { width: height, height: width }
    : { width, height };

  return drawImage(outputSize, canvas => {
    canvas.translate(outputSize.width / 2, outputSize.height / 2);
    canvas.rotate(rotationDegrees, 0, 0);
    canvas.translate(-width / 2, -height / 2);
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, 0, 0, canvasKit.FilterMode.Linear, canvasKit.MipmapMode.None);
  });
}

export type FakeImages = ReturnType<typeof createFakeImages>;

export function createFakeImages(storage: FakeStorage) {
  const images = {
    decodedUris: [] as string[],
    /** Images and video frames that were decoded and not yet released. */
    unreleasedCount: 0,
    peakUnreleasedCount: 0,

    async decodeImage(uri: string) {
      storage.reportFileCall('decodeImage', uri);
      images.decodedUris.push(uri);

      return images.wrapImage(decodeImageBytes(storage.getFile(uri).bytes));
    },

    /** Takes ownership of `image`. */
    wrapImage(image: Image): DecodedImage {
      images.unreleasedCount += 1;
      images.peakUnreleasedCount = Math.max(images.peakUnreleasedCount, images.unreleasedCount);

      return {
        width: image.width(),
        height: image.height(),
        async encodeToFile(options) {
          if (image.isDeleted()) {
            throw new Error('encodeToFile was called on a released image');
          }
          const extension = options.format === 'jpeg' ? 'jpg' : 'png';
          const uri = `${storage.cacheDirectoryUri}ImageManipulator/${randomUUID()}.${extension}`;
          storage.reportFileCall('encodeToFile', uri);
          const output = transformImage(image, options);
          const result = { uri, width: output.width(), height: output.height() };
          const bytes = encodeAndDeleteImage(output, options.format, options.quality);
          // Android's encoder reports success after a truncated write.
          storage.writeAvailableBytes(uri, bytes);

          return result;
        },
        release() {
          if (!image.isDeleted()) {
            image.delete();
            images.unreleasedCount -= 1;
          }
        }
      };
    }
  };

  return images;
}
