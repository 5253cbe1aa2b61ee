import {
  PIXEL_COUNT,
  type RgbImage
} from '@/features/marker-detection/image-comparison/analysis-image';

/** In 8-bit levels. */
const MIN_OUTLIER_DIFFERENCE = 32;
const RESIDUAL_QUANTILE = 0.99;
const RESIDUAL_FACTOR = 2.5;
const MIN_OUTLIER_COUNT = 3;

/**
 * Returns the indices of the few pixels that differ far more than the rest of two aligned, equally
 * lit images, such as those of a thin part on a detailed background. A bump or a nudge raises the
 * residual difference, and with it the threshold.
 */
export function findOutlierPixels(before: RgbImage, after: RgbImage): number[] {
  const differences = after.green.map((level, index) => Math.abs(level - before.green[index]));
  const residual = differences.slice().sort()[Math.floor(PIXEL_COUNT * RESIDUAL_QUANTILE)];
  const threshold = Math.max(MIN_OUTLIER_DIFFERENCE, residual * RESIDUAL_FACTOR);
  const outlierIndices = [...differences.keys()].filter(index => differences[index] > threshold);
  // An object that only moved brightens some pixels and darkens others.
  const signs = new Set(
    outlierIndices.map(index => Math.sign(after.green[index] - before.green[index]))
  );
  return outlierIndices.length >= MIN_OUTLIER_COUNT && signs.size === 1 ? outlierIndices : [];
}
