import { AlphaType, ColorType, Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '@/features/markup/geometry/primitives';
import type { Size } from '@/lib/image-size';

export const BACKGROUND_COLOR = '#808080';

/** Runs `draw` on a real Skia surface and returns a function that reads a pixel as `#rrggbb`. */
export function renderPixels({ width, height }: Size, draw: (canvas: SkCanvas) => void) {
  const surface = Skia.Surface.Make(width, height)!;
  surface.getCanvas().clear(Skia.Color(BACKGROUND_COLOR));
  draw(surface.getCanvas());
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = Buffer.from(surface.makeImageSnapshot().readPixels(0, 0, format) as Uint8Array);

  return ({ x, y }: Point) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;

    return `#${pixels.toString('hex', offset, offset + 3)}`;
  };
}
