import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import { setStroke } from '@/features/markup/drawing/paint';
import type { Circle } from '@/features/markup/geometry/primitives';

// Skia loads a typeface asynchronously. Paths need none, so a pin has its number on the first
// frame and on an offscreen surface.
const DIGIT_WIDTH = 62;
const DIGIT_HEIGHT = 100;
const DIGIT_ADVANCE = 94;
const DIGIT_STROKE_WIDTH = 23;
/** The centre lines of the digits 0 to 9. */
const DIGIT_PATHS = [
  'M31 0C9 0 0 20 0 50S9 100 31 100S62 80 62 50S53 0 31 0Z',
  'M10 20L36 0H39V100',
  'M2 24C4 9 15 0 31 0C48 0 59 10 59 26C59 54 12 68 3 100H62',
  'M3 19C7 6 18 0 31 0C47 0 57 9 57 23S45 48 27 48C48 48 61 57 61 73S48 100 31 100C16 100 5 93 1 80',
  'M48 100V0H43L-2 70V73H66',
  'M56 0H11L5 49C12 41 21 37 32 37C50 37 61 50 61 68S48 100 31 100C17 100 7 94 2 83',
  'M56 13C51 5 44 0 33 0C11 0 1 22 1 54S12 100 32 100C49 100 61 88 61 70S50 41 33 41S4 51 2 68',
  'M1 0H60C39 30 26 62 22 100',
  'M31 46C15 46 5 37 5 23S16 0 31 0S57 9 57 23S47 46 31 46C13 46 1 57 1 73S13 100 31 100S61 89 61 73S49 46 31 46Z',
  'M6 87C11 95 18 100 29 100C51 100 61 78 61 46S50 0 30 0C13 0 1 12 1 30S12 59 29 59S58 49 60 32'
];
/** Fractions of the badge's radius. */
const MAX_TEXT_HEIGHT = 0.74;
const MAX_TEXT_WIDTH = 1.1;

/** Draws the non-negative integer `value` centred in `badge`. */
export function drawNumber(
  canvas: SkCanvas,
  paint: SkPaint,
  value: number,
  badge: Circle,
  color: string
): void {
  'worklet';
  const digits = String(value).split('');
  const width = (digits.length - 1) * DIGIT_ADVANCE + DIGIT_WIDTH;
  const scale = badge.radius * Math.min(MAX_TEXT_HEIGHT / DIGIT_HEIGHT, MAX_TEXT_WIDTH / width);
  setStroke(paint, color, DIGIT_STROKE_WIDTH);

  canvas.save();
  canvas.translate(badge.x, badge.y);
  canvas.scale(scale, scale);
  canvas.translate(-width / 2, -DIGIT_HEIGHT / 2);
  for (const digit of digits) {
    const path = Skia.Path.MakeFromSVGString(DIGIT_PATHS[Number(digit)] ?? '');
    if (path) {
      canvas.drawPath(path, paint);
      path.dispose();
    }
    canvas.translate(DIGIT_ADVANCE, 0);
  }
  canvas.restore();
}
