import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import {
  convertToLuma,
  type LumaFrame,
  type RgbaImage
} from '@/features/video/frame-analysis/luma';
import type { FileService } from '@/platform/services/files';
import type { DecodedImage, ImageSize } from '@/platform/services/images';
import type { VideoFrame } from '@/platform/services/video';

function decodePng(bytes: Uint8Array, { width, height }: ImageSize): RgbaImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    const rgba = image?.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul
    });
    if (!rgba) throw new Error(`Cannot decode a ${width}×${height} PNG of ${bytes.length} bytes`);
    return { width, height, rgba: new Uint8Array(rgba.buffer, rgba.byteOffset, rgba.byteLength) };
  } finally {
    image?.dispose();
    data.dispose();
  }
}

/** A decoded image has no pixel access, so its pixels pass through a temporary PNG file. */
async function readRgbaPixels(files: FileService, image: DecodedImage): Promise<RgbaImage> {
  const png = await image.encodeToFile({ format: 'png' });
  try {
    return decodePng(await files.readBytes(png.uri), png);
  } finally {
    await files.deleteFile(png.uri);
  }
}

/** Reads the grayscale pixels of `frame`, which the caller still has to release. */
export async function readLumaFrame(files: FileService, frame: VideoFrame): Promise<LumaFrame> {
  return { ...convertToLuma(await readRgbaPixels(files, frame)), timeMs: frame.requestedTimeMs };
}
