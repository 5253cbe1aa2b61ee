import {
  HEIGHT,
  PIXEL_COUNT,
  WIDTH,
  type RgbImage
} from '@/features/marker-detection/image-comparison/analysis-image';

interface Tolerance {
  /** In 8-bit levels; covers noise and compression. */
  absolute: number;
  /** A fraction of the value; covers the error of the lighting correction. */
  relative: number;
}

const INTENSITY_TOLERANCE: Tolerance = { absolute: 8, relative: 0.08 };
const COLOR_TOLERANCE: Tolerance = { absolute: 9, relative: 0.1 };
/** A fraction of the local range; covers the aliasing of lines thinner than a pixel. */
const RANGE_TOLERANCE = 0.1;

type Plane = Uint8Array | Int16Array;

function subtractPlanes(minuend: Uint8Array, subtrahend: Uint8Array): Int16Array {
  const difference = new Int16Array(PIXEL_COUNT);
  for (let index = 0; index < PIXEL_COUNT; index++) {
    difference[index] = minuend[index] - subtrahend[index];
  }
  return difference;
}

/** Returns how far `value` lies outside the range of the 3×3 neighborhood of `index`. */
function calculateRangeDistance(value: number, plane: Plane, index: number): number {
  let min = plane[index];
  let max = min;
  for (let rowIndex = index - WIDTH; rowIndex <= index + WIDTH; rowIndex += WIDTH) {
    for (let neighborIndex = rowIndex - 1; neighborIndex <= rowIndex + 1; neighborIndex++) {
      const neighbor = plane[neighborIndex];
      if (neighbor < min) min = neighbor;
      if (neighbor > max) max = neighbor;
    }
  }
  return Math.max(value - max, min - value) - RANGE_TOLERANCE * (max - min);
}

// A pixel is compared with a neighborhood, so content that moved by one pixel is unchanged.
function markChangedPixels(
  mask: Uint8Array,
  before: Plane,
  after: Plane,
  { absolute, relative }: Tolerance
): void {
  for (let y = 1; y < HEIGHT - 1; y++) {
    const rowEnd = (y + 1) * WIDTH - 1;
    for (let index = y * WIDTH + 1; index < rowEnd; index++) {
      const beforeValue = before[index];
      const afterValue = after[index];
      if (Math.abs(afterValue - beforeValue) <= absolute || mask[index]) continue;
      const tolerance = absolute + relative * Math.max(Math.abs(beforeValue), Math.abs(afterValue));
      if (
        calculateRangeDistance(afterValue, before, index) > tolerance ||
        calculateRangeDistance(beforeValue, after, index) > tolerance
      ) {
        mask[index] = 1;
      }
    }
  }
}

/**
 * Compares two aligned, equally lit images and returns the top-left index of each 2×2 block of
 * changed pixels. Thinner changes are noise or aliasing.
 */
export function findChangedPixels(before: RgbImage, after: RgbImage): number[] {
  const mask = new Uint8Array(PIXEL_COUNT);
  markChangedPixels(mask, before.green, after.green, INTENSITY_TOLERANCE);
  for (const channel of ['red', 'blue'] as const) {
    const beforeColor = subtractPlanes(before[channel], before.green);
    const afterColor = subtractPlanes(after[channel], after.green);
    markChangedPixels(mask, beforeColor, afterColor, COLOR_TOLERANCE);
  }

  const changedIndices: number[] = [];
  for (let index = 0; index < PIXEL_COUNT; index++) {
    if (mask[index] && mask[index + 1] && mask[index + WIDTH] && mask[index + WIDTH + 1]) {
      changedIndices.push(index);
    }
  }
  return changedIndices;
}
