import {
  HEIGHT,
  WIDTH,
  type RgbImage
} from '@/features/marker-detection/image-comparison/analysis-image';
import { calculateLaplacianVariance } from '@/features/video/frame-analysis/sharpness';

const MAX_SHARPNESS_RATIO = 1.6;
const MAX_BLUR_PASS_COUNT = 4;

export function calculateSharpness(image: RgbImage): number {
  return calculateLaplacianVariance({ width: WIDTH, height: HEIGHT, luma: image.green });
}

function blurPlane(plane: Uint8Array): Uint8Array {
  const blurred = plane.slice();
  for (let y = 1; y < HEIGHT - 1; y++) {
    for (let x = 1; x < WIDTH - 1; x++) {
      const index = y * WIDTH + x;
      const neighborSum =
        plane[index - 1] + plane[index + 1] + plane[index - WIDTH] + plane[index + WIDTH];
      blurred[index] = (4 * plane[index] + neighborSum + 4) >> 3;
    }
  }
  return blurred;
}

function limitSharpness(image: RgbImage, maxSharpness: number): RgbImage {
  let blurred = image;
  let passCount = 0;
  do {
    const { red, green, blue } = blurred;
    blurred = { red: blurPlane(red), green: blurPlane(green), blue: blurPlane(blue) };
    passCount++;
  } while (passCount < MAX_BLUR_PASS_COUNT && calculateSharpness(blurred) > maxSharpness);
  return blurred;
}

/** Blurs the sharper image until it matches the other, so that autofocus is not a change. */
export function equalizeFocus(before: RgbImage, after: RgbImage): [RgbImage, RgbImage] {
  const beforeSharpness = calculateSharpness(before);
  const afterSharpness = calculateSharpness(after);
  const maxSharpness = Math.min(beforeSharpness, afterSharpness) * MAX_SHARPNESS_RATIO;
  return [
    beforeSharpness > maxSharpness ? limitSharpness(before, maxSharpness) : before,
    afterSharpness > maxSharpness ? limitSharpness(after, maxSharpness) : after
  ];
}
