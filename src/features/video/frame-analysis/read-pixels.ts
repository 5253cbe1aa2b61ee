import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import type { RgbaFrame, RgbaImage } from '@/features/video/frame-analysis/luma';
import type { Size } from '@/lib/image-size';
import { discardCacheFile } from '@/platform/file-locations';
import type { FileService } from '@/platform/services/files';
import type { VideoFrame } from '@/platform/services/video';

function decodePng(bytes: Uint8Array, { width, height }: Size): RgbaImage {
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

/**
 * Reads the pixels of `frame` through a temporary PNG file, because a native bitmap has no pixel
 * access. The caller still has to release `frame`.
 */
export async function readRgbaFrame(files: FileService, frame: VideoFrame): Promise<RgbaFrame> {
  const png = await frame.encodeToFile({ format: 'png' });
  try {
    return { ...decodePng(await files.readBytes(png.uri), png), timeMs: frame.requestedTimeMs };
  } finally {
    await discardCacheFile(files, png.uri);
  }
}
