import type { Size } from '@/lib/image-size';

export interface RgbaImage extends Size {
  /** Four bytes per pixel, in row-major order without padding. */
  rgba: Uint8Array;
}

export interface RgbaFrame extends RgbaImage {
  timeMs: number;
}

export interface LumaImage extends Size {
  /** One byte per pixel, in row-major order without padding. */
  luma: Uint8Array;
}

/** Converts to grayscale with the BT.601 weights, scaled to integers that sum to 256. */
export function convertToLuma({ width, height, rgba }: RgbaImage): LumaImage {
  const pixelCount = width * height;
  // Element access dominates on Hermes, so each pixel is read as one little-endian word.
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, pixelCount);
  const luma = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const pixel = pixels[index];
    const red = pixel & 0xff;
    const green = (pixel >> 8) & 0xff;
    const blue = (pixel >> 16) & 0xff;
    luma[index] = (77 * red + 150 * green + 29 * blue) >> 8;
  }
  return { width, height, luma };
}
