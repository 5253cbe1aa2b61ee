import type { SharedRefType } from 'expo';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef
} from 'expo-image-manipulator';

import type { Size } from '@/lib/image-size';
import type {
  DecodedImage,
  EncodedImage,
  ImageEncodingOptions,
  ImageService
} from '@/platform/services/images';

type NativeBitmap = SharedRefType<'image'> & Size;

async function renderBitmap(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeBitmap(
  bitmap: NativeBitmap,
  { format, quality = 1, size, rotationDegrees }: ImageEncodingOptions
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(bitmap);
  if (size) {
    context.resize({ width: size.width, height: size.height });
  }
  if (rotationDegrees) {
    context.rotate(rotationDegrees);
  }

  const transformedBitmap = await renderBitmap(context);
  try {
    const { uri, width, height } = await transformedBitmap.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality
    });
    return { uri, width, height };
  } finally {
    transformedBitmap.release();
  }
}

export function wrapBitmap(bitmap: NativeBitmap): DecodedImage {
  return {
    width: bitmap.width,
    height: bitmap.height,
    encodeToFile: options => encodeBitmap(bitmap, options),
    release: () => bitmap.release()
  };
}

export const deviceImages: ImageService = {
  async decodeImage(uri) {
    return wrapBitmap(await renderBitmap(ImageManipulator.manipulate(uri)));
  }
};
