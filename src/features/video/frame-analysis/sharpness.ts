import type { LumaImage } from '@/features/video/frame-analysis/luma';

/**
 * Returns the variance of the 4-neighbor Laplacian over the interior pixels, or 0 when there are
 * none. Among frames of one scene, the sharpest has the highest value.
 */
export function calculateLaplacianVariance({ width, height, luma }: LumaImage): number {
  if (width < 3 || height < 3) return 0;

  let sum = 0;
  let squareSum = 0;
  for (let y = 1; y < height - 1; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width - 1;
    let left = luma[rowStart];
    let center = luma[rowStart + 1];
    for (let index = rowStart + 1; index < rowEnd; index++) {
      const right = luma[index + 1];
      const laplacian = left + right + luma[index - width] + luma[index + width] - 4 * center;
      sum += laplacian;
      squareSum += laplacian * laplacian;
      left = center;
      center = right;
    }
  }

  const pixelCount = (width - 2) * (height - 2);
  const mean = sum / pixelCount;
  return squareSum / pixelCount - mean * mean;
}
