import {
  HEIGHT,
  WIDTH,
  type RgbImage
} from '@/features/marker-detection/image-comparison/analysis-image';

const MAX_SHIFT_PX = 3;
const SAMPLE_STRIDE_PX = 3;
const MIN_EDGE_CONTRAST = 24;
/** Relative to the contrast of the edge; equal to a motion of about 0.25 px. */
const MAX_STILL_EDGE_CHANGE = 0.12;
const MIN_STILL_EDGE_FRACTION = 0.75;

/** The offset from a pixel of the earlier image to the same content in the later image. */
export interface Shift {
  x: number;
  y: number;
}

// Gradients are compared instead of intensities, because lighting affects them less.
function calculateAlignmentError(before: Uint8Array, after: Uint8Array, shift: Shift): number {
  const shiftOffset = shift.y * WIDTH + shift.x;
  let error = 0;
  for (let y = MAX_SHIFT_PX; y < HEIGHT - MAX_SHIFT_PX - 1; y += SAMPLE_STRIDE_PX) {
    for (let x = MAX_SHIFT_PX; x < WIDTH - MAX_SHIFT_PX - 1; x += SAMPLE_STRIDE_PX) {
      const index = y * WIDTH + x;
      const shiftedIndex = index + shiftOffset;
      const difference = after[shiftedIndex] - before[index];
      error += Math.abs(after[shiftedIndex + 1] - before[index + 1] - difference);
      error += Math.abs(after[shiftedIndex + WIDTH] - before[index + WIDTH] - difference);
    }
  }
  return error;
}

/** Finds the whole-pixel translation, up to `MAX_SHIFT_PX`, that a camera bump caused. */
export function estimateShift(before: RgbImage, after: RgbImage): Shift {
  let bestShift = { x: 0, y: 0 };
  let minError = calculateAlignmentError(before.green, after.green, bestShift);
  for (let y = -MAX_SHIFT_PX; y <= MAX_SHIFT_PX; y++) {
    for (let x = -MAX_SHIFT_PX; x <= MAX_SHIFT_PX; x++) {
      const error = calculateAlignmentError(before.green, after.green, { x, y });
      if (error < minError) {
        bestShift = { x, y };
        minError = error;
      }
    }
  }
  return bestShift;
}

function shiftPlane(plane: Uint8Array, shift: Shift, fill: Uint8Array): Uint8Array {
  const shifted = fill.slice();
  const startX = Math.max(0, -shift.x);
  const endX = Math.min(WIDTH, WIDTH - shift.x);
  for (let y = Math.max(0, -shift.y); y < Math.min(HEIGHT, HEIGHT - shift.y); y++) {
    const row = plane.subarray(y * WIDTH + startX, y * WIDTH + endX);
    shifted.set(row, (y + shift.y) * WIDTH + startX + shift.x);
  }
  return shifted;
}

/** Translates `image` by `shift`. The pixels that it no longer covers are copied from `fill`. */
export function shiftImage(image: RgbImage, shift: Shift, fill: RgbImage): RgbImage {
  return {
    red: shiftPlane(image.red, shift, fill.red),
    green: shiftPlane(image.green, shift, fill.green),
    blue: shiftPlane(image.blue, shift, fill.blue)
  };
}

function calculateContrast(plane: Uint8Array, index: number): number {
  return (
    Math.abs(plane[index + 1] - plane[index - 1]) +
    Math.abs(plane[index + WIDTH] - plane[index - WIDTH])
  );
}

/**
 * True when most edges of two equally lit planes coincide. A hand moves a minority of the edges,
 * and a hand-held camera moves all of them. False when there are no edges.
 */
export function isCameraStill(before: Uint8Array, after: Uint8Array): boolean {
  let edgeCount = 0;
  let stillEdgeCount = 0;
  for (let y = 1; y < HEIGHT - 1; y++) {
    for (let x = 1 + (y % SAMPLE_STRIDE_PX); x < WIDTH - 1; x += SAMPLE_STRIDE_PX) {
      const index = y * WIDTH + x;
      const contrast = Math.min(calculateContrast(before, index), calculateContrast(after, index));
      if (contrast < MIN_EDGE_CONTRAST) continue;
      edgeCount++;
      const change = Math.abs(after[index] - before[index]);
      if (change <= contrast * MAX_STILL_EDGE_CHANGE) stillEdgeCount++;
    }
  }
  return stillEdgeCount > edgeCount * MIN_STILL_EDGE_FRACTION;
}
