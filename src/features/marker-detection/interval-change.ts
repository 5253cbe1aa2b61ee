import { HEIGHT, WIDTH } from '@/features/marker-detection/image-comparison/analysis-image';
import {
  estimateShift,
  shiftImage,
  type Shift
} from '@/features/marker-detection/image-comparison/camera-motion';
import { findChangedPixels } from '@/features/marker-detection/image-comparison/changed-pixels';
import { equalizeFocus } from '@/features/marker-detection/image-comparison/focus';
import { equalizeLighting } from '@/features/marker-detection/image-comparison/lighting';
import { findOutlierPixels } from '@/features/marker-detection/image-comparison/outlier-pixels';
import type { StableInterval } from '@/features/marker-detection/stable-intervals';

const BORDER_WIDTH_PX = 3;

export interface IntervalChange {
  changedIndices: Set<number>;
  /** The changed pixels at the border of the picture, which the arm of a visible hand crosses. */
  borderIndices: number[];
}

/** `shift` widens the border by the strip that only one of the two images covers. */
function isBorderPixel(index: number, shift: Shift): boolean {
  const x = index % WIDTH;
  const y = Math.floor(index / WIDTH);
  // `index` is the top-left pixel of a 2×2 block.
  const distanceX = Math.min(x, WIDTH - 2 - x) - Math.abs(shift.x);
  const distanceY = Math.min(y, HEIGHT - 2 - y) - Math.abs(shift.y);
  return Math.min(distanceX, distanceY) < BORDER_WIDTH_PX;
}

export function hasMotionBetween(
  earlier: StableInterval,
  later: StableInterval,
  pixelIndex: number
): boolean {
  return later.motionTimesMs[pixelIndex] > earlier.endMs;
}

export function compareIntervals(earlier: StableInterval, later: StableInterval): IntervalChange {
  const before = earlier.sharpestSample.image;
  const after = later.sharpestSample.image;
  const shift = estimateShift(before, after);
  const equalizedImages = equalizeFocus(
    ...equalizeLighting(shiftImage(before, shift, after), after)
  );
  // A difference where nothing moved between the intervals is a gradual change of lighting.
  const changedIndices = [
    ...findChangedPixels(...equalizedImages),
    ...findOutlierPixels(...equalizedImages)
  ].filter(index => hasMotionBetween(earlier, later, index));
  // A large part can distort the shift and lighting estimates, which then alter an equal border.
  const uncorrectedIndices = new Set(findChangedPixels(before, after));
  return {
    changedIndices: new Set(changedIndices),
    borderIndices: changedIndices.filter(
      index => isBorderPixel(index, shift) && uncorrectedIndices.has(index)
    )
  };
}
