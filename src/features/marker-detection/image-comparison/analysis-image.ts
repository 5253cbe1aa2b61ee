import type { RgbaImage } from '@/features/video/frame-analysis/luma';

export const WIDTH = 80;
export const HEIGHT = 45;
export const PIXEL_COUNT = WIDTH * HEIGHT;

/** Three planes of `WIDTH` × `HEIGHT` values. Green stands in for luma where one plane is enough. */
export interface RgbImage {
  red: Uint8Array;
  green: Uint8Array;
  blue: Uint8Array;
}

function getSampleOffsets(sampleCount: number, edgePx: number, strideBytes: number): number[] {
  return Array.from(
    { length: sampleCount },
    (_, index) => Math.min(Math.floor((index * edgePx) / sampleCount), edgePx - 2) * strideBytes
  );
}

/**
 * Resamples `source` to `WIDTH` × `HEIGHT` with the mean of 2×2 source pixels. A portrait source
 * is transposed, so every frame is comparable with every other and costs the same.
 */
export function createAnalysisImage({ width, height, rgba }: RgbaImage): RgbImage {
  const [longEdge, shortEdge] = width >= height ? [width, height] : [height, width];
  const [xStride, yStride] = width >= height ? [4, width * 4] : [width * 4, 4];
  const columnOffsets = getSampleOffsets(WIDTH, longEdge, xStride);
  const rowOffsets = getSampleOffsets(HEIGHT, shortEdge, yStride);

  const [red, green, blue] = [0, 1, 2].map(channelOffset => {
    const plane = new Uint8Array(PIXEL_COUNT);
    for (let y = 0; y < HEIGHT; y++) {
      const rowOffset = rowOffsets[y] + channelOffset;
      for (let x = 0; x < WIDTH; x++) {
        const top = rowOffset + columnOffsets[x];
        const bottom = top + yStride;
        plane[y * WIDTH + x] =
          (rgba[top] + rgba[top + xStride] + rgba[bottom] + rgba[bottom + xStride]) >> 2;
      }
    }
    return plane;
  });
  return { red, green, blue };
}
